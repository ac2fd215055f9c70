import { useState } from "react";
import { RefreshControl } from "react-native";
import { colors } from "@/assets/themes/theme";

/** A list's `refreshControl`, which spins until `reread()` has ended. */
export function usePullToRefresh(reread) {
    const [refreshing, setRefreshing] = useState(false);

    async function refresh() {
        setRefreshing(true);
        await reread();
        setRefreshing(false);
    }

    return (
        <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surfaceContainerHigh}
        />
    );
}
