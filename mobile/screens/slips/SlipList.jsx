import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useRef, useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import { colors, spacing } from "@/assets/themes/theme";
import { QueryView, Skeleton, Spinner } from "@/components/base";
import { isLive } from "@/components/slip/describe";
import SlipCard from "@/components/slip/SlipCard";
import { useGo } from "@/hooks/useGo";
import { usePageInsets } from "@/hooks/usePageInsets";
import { useSlipRooms } from "@/hooks/useSlipRooms";
import { slipsIn } from "@/utils/slipCache";

const CARDS = [230, 130, 180].map((height) => <Skeleton key={height} height={height} />);

// A slip added at the top comes into view, unless the user has scrolled away.
const ANCHOR = { autoscrollToTopThreshold: spacing.xxl };

const keyOf = ({ id }) => id;

/** The cards of an infinite query of slips, read a page at a time. Those in play come first. */
export default function SlipList({ query, header, empty, style }) {
    const go = useGo();
    const { content } = usePageInsets({ floating: true });
    const list = useRef(null);
    const [refreshing, setRefreshing] = useState(false);
    const slips = [...slipsIn(query.data)].sort((a, b) => isLive(b) - isLive(a));
    const open = useCallback(({ id }) => go("SlipDetail", { slipId: id }), [go]);
    useScrollToTop(list);
    useSlipRooms(slips);

    async function refresh() {
        setRefreshing(true);
        await query.refetch();
        setRefreshing(false);
    }

    return (
        <QueryView inset query={query} skeleton={CARDS}>
            {() => (
                <FlashList
                    ref={list}
                    data={slips}
                    keyExtractor={keyOf}
                    renderItem={({ item }) => <SlipCard slip={item} onPress={open} style={styles.card} />}
                    onEndReached={() => query.hasNextPage && query.fetchNextPage()}
                    maintainVisibleContentPosition={ANCHOR}
                    ListHeaderComponent={header}
                    ListEmptyComponent={empty}
                    ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
                    refreshControl={
                        <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.primary} />
                    }
                    keyboardShouldPersistTaps="handled"
                    showsVerticalScrollIndicator={false}
                    contentContainerStyle={content}
                    style={style}
                />
            )}
        </QueryView>
    );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
