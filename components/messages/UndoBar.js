import { useFocusEffect } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { forgetLastAction, undoLastAction, useLastAction } from "../../store/runtime/lastAction";
import { shadow, space } from "../../theme";
import Button from "../Button";
import Card from "../Card";
import IconButton from "../IconButton";
import { page } from "../layout/page";
import { inRow } from "../layout/Row";
import Note from "../Note";

/** What she last did to a row. It lies over the list's foot, so that no row moves when it comes or goes. */
export default function UndoBar() {
    const last = useLastAction();
    useFocusEffect(forgetLastAction);
    if (!last) return null;
    return (
        <View style={[page.column, styles.place]}>
            <Card style={styles.bar} role="status">
                <Note numberOfLines={3} style={inRow.fill}>
                    {last.words}
                </Note>
                <Button title="Desfazer" small onPress={undoLastAction} />
                <IconButton icon="close" label="Fechar aviso" onPress={forgetLastAction} />
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    place: { position: "absolute", bottom: space.sm },
    bar: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingVertical: space.xs,
        paddingRight: 0,
        ...shadow.raised,
    },
});
