import { View } from "react-native";
import { useNeedsUpdate } from "../../store/salon/setup";
import Notice from "../Notice";
import { page } from "./page";

export default function UpdateBanner() {
    if (!useNeedsUpdate()) return null;
    return (
        <View style={page.heading}>
            <Notice text="Atualize o aplicativo: há dados de uma versão mais nova, guardados até lá." />
        </View>
    );
}
