import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import { colors } from "@/assets/themes/theme";
import { PanelSlice } from "@/components/base";
import MatchRow from "@/components/match/MatchRow";
import { usePageInsets } from "@/hooks/usePageInsets";
import Credits from "./Credits";
import { listItems } from "./dayList";
import LeagueHeading from "./LeagueHeading";

const keyOf = ({ key }) => key;
const typeOf = ({ match }) => (match ? "match" : "league");

/** Only the rows in view exist, so each league's panel is drawn a slice at a time. */
export default function MatchList({ matches, slipCounts, collapsedIds, onToggleLeague, onRefresh, empty, style }) {
    const { content } = usePageInsets();
    const list = useRef(null);
    const [refreshing, setRefreshing] = useState(false);
    useScrollToTop(list);

    async function refresh() {
        setRefreshing(true);
        await onRefresh();
        setRefreshing(false);
    }

    const renderItem = ({ item: { match, last, league, collapsed, total, inPlay } }) => (
        <PanelSlice first={!match} last={last || collapsed}>
            {match ? (
                <MatchRow match={match} slipCount={slipCounts.get(match.id)} style={styles.row} />
            ) : (
                <LeagueHeading {...league} {...{ collapsed, total, inPlay }} onToggle={onToggleLeague} />
            )}
        </PanelSlice>
    );

    return (
        <FlashList
            ref={list}
            data={listItems(matches, collapsedIds)}
            renderItem={renderItem}
            keyExtractor={keyOf}
            getItemType={typeOf}
            ListEmptyComponent={empty}
            ListFooterComponent={matches.length > 0 ? Credits : null}
            refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.primary} />}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={content}
            style={style}
        />
    );
}

const styles = StyleSheet.create({
    row: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
