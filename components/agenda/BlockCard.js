import { useNavigation } from "@react-navigation/native";
import { blockTitle, blockWords, isWholeDays } from "../../core/blocks";
import { hourWords } from "../../core/dateWords";
import { capitalize } from "../../core/text";
import { useZone } from "../../store/runtime/book";
import AgendaRow from "./AgendaRow";

/** `dayStart` is where a block that began on an earlier day begins on this one. */
export default function BlockCard({ block, dayStart }) {
    const navigation = useNavigation();
    const zone = useZone();
    return (
        <AgendaRow
            from={
                isWholeDays(block, zone)
                    ? "Dia"
                    : hourWords(zone, block.start < dayStart ? dayStart : block.start)
            }
            title={blockTitle(block)}
            detail={capitalize(blockWords(block, zone))}
            tone="neutral"
            onPress={() => navigation.navigate("BlockForm", { block })}
        />
    );
}
