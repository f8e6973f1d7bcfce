import { StyleSheet, View } from "react-native";
import { bookedTotals } from "../../core/agenda";
import { formatMoney } from "../../core/money";
import { countOf } from "../../core/text";
import { size, space } from "../../theme";
import Button from "../Button";
import Row from "../layout/Row";
import SectionTitle from "../layout/SectionTitle";
import Note from "../Note";

/** Names a day or a week, with its count and total. Without `onToday`, today is already in view. */
export default function AgendaHeading({ title, visits, waiting, onToday, children }) {
    const { count, totalCents } = bookedTotals(visits);
    return (
        <Row spread wrap style={styles.heading}>
            <View style={styles.words}>
                <SectionTitle>{title}</SectionTitle>
                {count > 0 && (
                    <Note>
                        {countOf(count, "horário")} · {formatMoney(totalCents)}
                        {waiting > 0 && ` · ${waiting} na espera`}
                    </Note>
                )}
            </View>
            {onToday && <Button title="Ir para hoje" kind="plain" small onPress={onToday} />}
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    heading: { minHeight: size.touch, alignContent: "center", rowGap: 0, paddingLeft: space.sm },
    words: { maxWidth: "100%" },
});
