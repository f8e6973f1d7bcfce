import { useNavigation } from "@react-navigation/native";
import { blockTitle, blockWords } from "../../core/blocks";
import { capitalize } from "../../core/text";
import { useZone } from "../../store/book";
import { tones } from "../../theme";
import ItemCard from "../ItemCard";

export default function BlockCard({ block }) {
    const navigation = useNavigation();
    const zone = useZone();
    return (
        <ItemCard
            icon="lock-closed-outline"
            title={blockTitle(block)}
            detail={capitalize(blockWords(block, zone))}
            tone={tones.neutral}
            onPress={() => navigation.navigate("BlockForm", { block })}
        />
    );
}
