import { useState } from "react";
import { syncNow } from "../../store/account/sync";

/** The props that make a list sync when it is pulled down. */
export function usePullToSync() {
    const [refreshing, setRefreshing] = useState(false);
    function onRefresh() {
        setRefreshing(true);
        return syncNow().finally(() => setRefreshing(false));
    }
    return { refreshing, onRefresh };
}
