import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { hourWords } from "../../core/dateWords";
import { useZone } from "../../store/book";
import { colors } from "../../theme";
import Chip from "../inputs/Chip";
import Row from "../layout/Row";

export default function FreeSlots({ slots }) {
    const navigation = useNavigation();
    const zone = useZone();
    return (
        <Row wrap>
            {slots.map((start) => {
                const hour = hourWords(zone, start);
                return (
                    <Chip
                        key={start}
                        title={hour}
                        label={`Agendar às ${hour}`}
                        icon="add"
                        style={styles.slot}
                        onPress={() => navigation.navigate("AppointmentForm", { start })}
                    />
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    slot: {
        minWidth: 83,
        paddingHorizontal: 6,
        borderStyle: "dashed",
        borderColor: colors.primaryDeep,
        backgroundColor: "transparent",
    },
});
