import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import { colors } from "@/assets/themes/theme";
import { PanelSlice } from "@/components/base";
import MatchRow from "@/components/match/MatchRow";
import { useDeferredMount } from "@/hooks/useDeferredMount";
import { usePageInsets } from "@/hooks/usePageInsets";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import Credits from "./Credits";
import { listItems } from "./dayList";
import LeagueHeading from "./LeagueHeading";
import PartHeading from "./PartHeading";

const DRAW_DISTANCE = 250;
// Enough to fill a tablet with the shortest items.
const INITIAL_ITEM_COUNT = 30;

const keyOf = ({ key }) => key;
const typeOf = ({ type }) => type;

/** Only the rows in view exist, so each league's panel is drawn a slice at a time. */
export default function MatchList({ matches, slipCounts, collapsedKeys, onToggleLeague, onRefresh, empty, style }) {
    const { content } = usePageInsets();
    const list = useRef(null);
    const refreshControl = usePullToRefresh(onRefresh);
    const items = useMemo(() => listItems(matches, collapsedKeys), [matches, collapsedKeys]);
    // FlashList would otherwise lay out every item, and render offscreen rows, before the first frame.
    const includesOffscreenItems = useDeferredMount();
    useScrollToTop(list);

    function renderItem({ item: { type, key, match, last, league, collapsed, total } }) {
        if (type === "part") return <PartHeading part={key} />;
        return (
            <PanelSlice first={!match} last={last || collapsed}>
                {match ? (
                    <MatchRow match={match} slipCount={slipCounts.get(match.id)} style={styles.row} />
                ) : (
                    <LeagueHeading {...league} {...{ collapsed, total }} groupKey={key} onToggle={onToggleLeague} />
                )}
            </PanelSlice>
        );
    }

    return (
        <FlashList
            ref={list}
            data={includesOffscreenItems ? items : items.slice(0, INITIAL_ITEM_COUNT)}
            renderItem={renderItem}
            keyExtractor={keyOf}
            // Anchored to a match, the list would follow it down the day at the final whistle.
            maintainVisibleContentPosition={{ disabled: true }}
            getItemType={typeOf}
            drawDistance={includesOffscreenItems ? DRAW_DISTANCE : 0}
            ListEmptyComponent={empty}
            ListFooterComponent={matches.length > 0 ? Credits : null}
            refreshControl={refreshControl}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={content}
            style={style}
        />
    );
}

const styles = StyleSheet.create({
    row: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
