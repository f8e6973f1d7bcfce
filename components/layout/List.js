import { FlatList } from "react-native";
import { page } from "./page";

export const listProps = {
    contentContainerStyle: page.list,
    keyboardShouldPersistTaps: "handled",
    keyExtractor: (item) => item.key ?? item.id,
    windowSize: 5,
};

/** A virtualised list. While `data` is undefined it is still loading, and `empty` isn't shown. */
export default function List({ data, empty, ...props }) {
    return <FlatList {...listProps} data={data ?? []} ListEmptyComponent={data && empty} {...props} />;
}
