import { useMemo } from "react";
import { FlatList, View } from "react-native";
import { space } from "../../theme";
import { page } from "./page";

/** Rows are spaced by separators: when its window's edge falls in a container's `gap`, a list draws every row. */
export function useListProps(gap = space.md) {
    return useMemo(
        () => ({
            contentContainerStyle: page.list,
            ItemSeparatorComponent: () => <View style={{ height: gap }} />,
            ListHeaderComponentStyle: { paddingBottom: gap },
            ListFooterComponentStyle: { paddingTop: gap },
            keyboardShouldPersistTaps: "handled",
            keyExtractor: (item) => item.key ?? item.id,
            windowSize: 3,
        }),
        [gap],
    );
}

/** A virtualised list. While `data` is undefined it is still loading, and `empty` isn't shown. */
export default function List({ data, empty, gap, ...props }) {
    return (
        <FlatList {...useListProps(gap)} data={data ?? []} ListEmptyComponent={data && empty} {...props} />
    );
}
