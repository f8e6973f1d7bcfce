import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { undoLastAction } from "../../store/runtime/book";
import { forgetLastAction, useLastAction } from "../../store/runtime/lastAction";
import { shadow, space } from "../../theme";
import Button from "../Button";
import Card from "../Card";
import IconButton from "../IconButton";
import Note from "../Note";
import { page } from "./page";
import { inRow } from "./Row";

/** Names her last action, and takes it back. */
function UndoCard() {
    const last = useLastAction();
    if (!last) return null;
    return (
        <Card style={styles.bar} role="status">
            <Note style={inRow.fill}>{last.words}</Note>
            <Button title="Desfazer" small onPress={undoLastAction} />
            <IconButton icon="close" label="Fechar aviso" onPress={forgetLastAction} />
        </Card>
    );
}

/** For what she does in a sheet, which covers the bar. */
export function SheetUndo() {
    const last = useLastAction();
    const [beforeSheet] = useState(last);
    return last !== beforeSheet && <UndoCard />;
}

/** At the foot of every screen, for what she did on it. It is below the content, so that no row moves when it comes. */
export default function UndoBar() {
    const navigation = useNavigation();
    const isShown = useLastAction((last) => Boolean(last) && navigation.isFocused());
    useFocusEffect(forgetLastAction);
    return (
        isShown && (
            <View style={[page.column, styles.place]}>
                <UndoCard />
            </View>
        )
    );
}

const styles = StyleSheet.create({
    place: { paddingVertical: space.xs },
    bar: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingVertical: space.xs,
        paddingRight: 0,
        ...shadow.raised,
    },
});
