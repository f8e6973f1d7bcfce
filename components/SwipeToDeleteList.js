import { useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { SwipeListView } from "react-native-swipe-list-view";
import { attempt } from "../store/runtime/errors";
import { colors, radius, space } from "../theme";
import AppText from "./AppText";
import { useListProps } from "./layout/List";

const ACTION_WIDTH = 88;

/** `renderRow(item, open)` draws a row. The swipe is a shortcut: the item's own screen can delete it too. */
export default function SwipeToDeleteList({ renderRow, onOpen, onDelete, ...props }) {
    const isSwiping = useRef(false);
    // With a mouse, the end of a swipe also presses the row.
    const open = (item) => !isSwiping.current && onOpen(item);

    function remove(item, row) {
        row.closeRow();
        attempt(() => onDelete(item));
    }

    return (
        <SwipeListView
            {...useListProps()}
            disableRightSwipe
            closeOnRowPress={false}
            recalculateHiddenLayout
            rightOpenValue={-ACTION_WIDTH}
            swipeGestureBegan={() => (isSwiping.current = true)}
            swipeGestureEnded={() => setTimeout(() => (isSwiping.current = false))}
            renderItem={({ item }) => <View>{renderRow(item, () => open(item))}</View>}
            renderHiddenItem={({ item }, rows) => (
                <View style={styles.behind} aria-hidden>
                    <Pressable
                        style={styles.action}
                        tabIndex={-1}
                        onPress={() => remove(item, rows[item.id])}
                    >
                        <AppText variant="label" color={colors.surface} centered>
                            Excluir
                        </AppText>
                    </Pressable>
                </View>
            )}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    behind: { flex: 1, alignItems: "flex-end", padding: 1 },
    action: {
        flex: 1,
        width: ACTION_WIDTH - space.sm,
        justifyContent: "center",
        borderRadius: radius.card,
        backgroundColor: colors.danger,
    },
});
