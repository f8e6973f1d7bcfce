import { StyleSheet, View } from "react-native";
import { colors, space } from "../../theme";
import Button from "../Button";
import { page } from "../layout/page";
import Row, { inRow } from "../layout/Row";
import { agenda } from "./measures";

/** Under the list and not over it, so that it never covers a row's action. */
export default function AgendaActions({ onFreeTimes, onBlock, onAdd }) {
    const quiet = { kind: "plain", small: true, style: agenda.stacked };
    return (
        <View style={styles.bar}>
            <Row wrap style={[page.column, styles.actions]}>
                <Button title="Horários livres" icon="logo-whatsapp" {...quiet} onPress={onFreeTimes} />
                <Button
                    title="Bloquear"
                    label="Bloquear horário"
                    icon="lock-closed-outline"
                    {...quiet}
                    onPress={onBlock}
                />
                <Button title="Agendar" kind="primary" icon="add" small style={inRow.grow} onPress={onAdd} />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1, borderTopColor: colors.line },
    actions: {
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        justifyContent: "space-around",
    },
});
