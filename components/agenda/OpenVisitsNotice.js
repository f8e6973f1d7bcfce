import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatMoney } from "../../core/money";
import { countOf } from "../../core/text";
import { radius, space, tones } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";
import { inRow } from "../layout/Row";
import Tappable from "../Tappable";

const { ink, ground } = tones.warning;

export default function OpenVisitsNotice({ count, totalCents }) {
    const navigation = useNavigation();
    if (!count) return null;
    return (
        <Tappable style={styles.notice} onPress={() => navigation.navigate("OpenVisits")}>
            <Icon name="alert-circle-outline" size={20} color={ink} />
            <AppText variant="label" color={ink} style={inRow.fill}>
                {countOf(count, "horário")} em aberto · {formatMoney(totalCents)}
            </AppText>
            <Icon name="chevron-forward" size={20} color={ink} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.sm,
        borderRadius: radius.card,
        backgroundColor: ground,
    },
});
