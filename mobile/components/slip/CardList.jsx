import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { QueryView, SkeletonPanel, Spinner } from "@/components/base";
import { usePageInsets } from "@/hooks/usePageInsets";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

const SKELETON = [3, 2].map((rowCount) => <SkeletonPanel key={rowCount} rowCount={rowCount} headerIconSize={50} />);

// A slip added at the top comes into view, unless the user has scrolled away. Only phones have that threshold.
const ANCHOR = { autoscrollToTopThreshold: spacing.xxl, disabled: Platform.OS === "web" };

const keyOf = ({ id }) => id;

/** The `slips` of an infinite query, fetched page by page. `renderCard(slip, style)` renders each. */
export default function CardList({ query, slips, renderCard, header, empty, floating = false, style }) {
    const { content } = usePageInsets({ floating });
    const listRef = useRef(null);
    const refreshControl = usePullToRefresh(query.refetch);
    useScrollToTop(listRef);

    return (
        <QueryView inset query={query} skeleton={SKELETON}>
            {() => (
                <FlashList
                    ref={listRef}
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
