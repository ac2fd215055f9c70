import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { QueryView, Skeleton, Spinner } from "@/components/base";
import { usePageInsets } from "@/hooks/usePageInsets";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

const CARDS = [230, 130, 180].map((height) => <Skeleton key={height} height={height} />);

// A slip added at the top comes into view, unless the user has scrolled away. Only phones have that threshold.
const ANCHOR = { autoscrollToTopThreshold: spacing.xxl, disabled: Platform.OS === "web" };

const keyOf = ({ id }) => id;

/** The `slips` of an infinite query, read a page at a time. `renderCard(slip, style)` draws each. */
export default function CardList({ query, slips, renderCard, header, empty, floating = false, style }) {
    const { content } = usePageInsets({ floating });
    const list = useRef(null);
    const refreshControl = usePullToRefresh(query.refetch);
    useScrollToTop(list);

    return (
        <QueryView inset query={query} skeleton={CARDS}>
            {() => (
                <FlashList
                    ref={list}
                    data={slips}
                    keyExtractor={keyOf}
                    renderItem={({ item }) => renderCard(item, styles.card)}
                    onEndReached={() => query.hasNextPage && query.fetchNextPage()}
                    maintainVisibleContentPosition={ANCHOR}
                    ListHeaderComponent={header}
                    ListEmptyComponent={empty}
                    ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
                    refreshControl={refreshControl}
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
