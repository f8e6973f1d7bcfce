import { useFocusEffect } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { forgetLastHandled, takeBack, useLastHandled } from "../../store/send";
import { shadow, space } from "../../theme";
import Button from "../Button";
import Card from "../Card";
import { page } from "../layout/page";
import { inRow } from "../layout/Row";
import Note from "../Note";

/** Her last send or skip. It lies over the list's foot, so that no row moves when it comes or goes. */
export default function UndoBar() {
    const last = useLastHandled();
    useFocusEffect(forgetLastHandled);
    if (!last) return null;
    return (
        <View style={[page.column, styles.place]}>
            <Card style={styles.bar} role="status">
                <Note numberOfLines={2} style={inRow.fill}>
                    {last.words}
                </Note>
                <Button title="Desfazer" icon="arrow-undo-outline" small onPress={() => takeBack(last)} />
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    place: { position: "absolute", bottom: space.sm },
    bar: { flexDirection: "row", alignItems: "center", paddingVertical: space.xs, ...shadow.raised },
});
