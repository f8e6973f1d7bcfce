import { StyleSheet, View } from "react-native";
import { useSync } from "../../store/account/sync";
import { troubleWords } from "../../store/runtime/errors";
import { space } from "../../theme";
import Notice from "../Notice";
import { page } from "./page";

const WORDS = {
    offline: "Sem conexão. Tudo fica salvo neste aparelho.",
    server: "O servidor falhou. Tudo fica salvo neste aparelho.",
    phone: troubleWords("phone"),
};

/** Says why the book isn't syncing. `words` replaces the usual sentence for some of the troubles. */
export default function OfflineBanner({ words }) {
    const trouble = useSync((state) => state.trouble);
    if (!trouble) return null;
    return (
        <View style={[page.column, styles.banner]}>
            <Notice text={words?.[trouble] ?? WORDS[trouble]} />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { paddingVertical: space.xs },
});
