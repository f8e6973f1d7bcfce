import { StyleSheet, View } from "react-native";
import { useSync } from "../../store/sync";
import { space } from "../../theme";
import Notice from "../Notice";
import { page } from "./page";

export default function OfflineBanner({ text = "Sem conexão. Tudo fica salvo neste aparelho." }) {
    const isOffline = useSync((state) => state.isOffline);
    if (!isOffline) return null;
    return (
        <View style={[page.column, styles.banner]}>
            <Notice text={text} />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { paddingTop: space.sm },
});
