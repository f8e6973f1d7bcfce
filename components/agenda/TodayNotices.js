import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatMoney } from "../../core/money";
import { countOf } from "../../core/text";
import { offerRenewal } from "../../store/agenda/series";
import { radius, space, tones } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";
import { inRow } from "../layout/Row";
import Tappable from "../Tappable";
import { ROW_GAP } from "./measures";

const { ink, ground } = tones.warning;

const Line = ({ icon, children, onPress }) => (
    <Tappable style={styles.notice} onPress={onPress}>
        <Icon name={icon} size={20} color={ink} />
        <AppText variant="label" color={ink} style={inRow.fill}>
            {children}
        </AppText>
        <Icon name="chevron-forward" size={20} color={ink} />
    </Tappable>
);

/** What waits for her above today's list: past visits that were `leftOpen`, and series that are `ending`. */
export default function TodayNotices({ leftOpen, ending }) {
    const navigation = useNavigation();
    return (
        <>
            {leftOpen?.count > 0 && (
                <Line icon="alert-circle-outline" onPress={() => navigation.navigate("OpenVisits")}>
                    {countOf(leftOpen.count, "horário")} para concluir · {formatMoney(leftOpen.totalCents)}
                </Line>
            )}
            {ending.length > 0 && (
                <Line icon="repeat" onPress={offerRenewal}>
                    {countOf(ending.length, "horário fixo", "horários fixos")} para renovar
                </Line>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        marginBottom: ROW_GAP,
        paddingHorizontal: space.sm,
        borderRadius: radius.card,
        backgroundColor: ground,
    },
});
