import { hasStarted, isInPlay } from "@novanta/rules/match/clock.js";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Badge, Icon, Row, Text, Touchable } from "@/components/base";
import Monogram from "@/components/entities/Monogram";
import { useFormat } from "@/hooks/useFormat";
import { useGo } from "@/hooks/useGo";
import { localDay } from "@/utils/format";
import { matchClock } from "@/utils/matchClock";
import MatchMinute from "./MatchMinute";
import PenaltyBadge from "./PenaltyBadge";

const hasPenalty = ({ penalty }) => Boolean(penalty) && penalty !== "none";
const channelOf = ({ status, tv }) => (status === "scheduled" ? tv?.[0] : undefined);

function describe(match, slipCount, { t, format }) {
    const { home, away, scoreH, scoreA } = match;
    const parts = [
        hasStarted(match) ? `${home.name} ${scoreH}, ${away.name} ${scoreA}` : `${home.name}, ${away.name}`,
        matchClock(match, { t, format, inFull: true }),
        hasPenalty(match) && t(`penaltyBadge.${match.penalty}`),
        slipCount > 0 && t("matchRow.slips", { count: slipCount }),
        channelOf(match),
    ];
    return parts.filter(Boolean).join(", ");
}

function When({ match, withDate }) {
    const format = useFormat();
    const timed = match.status === "scheduled" && !match.dateOnly;
    // Abroad, a kick-off may fall on another date than the Rome day that it is listed under.
    const dated = (withDate && !isInPlay(match)) || (timed && localDay(match.kickoff) !== match.day);

    return (
        <View style={styles.when}>
            <MatchMinute match={match} maxFontSizeMultiplier={1.2} />
            {dated && (
                <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
                    {format.date(timed ? match.kickoff : match.day)}
                </Text>
            )}
        </View>
    );
}

function Extras({ match, slipCount }) {
    const channel = channelOf(match);
    if (!channel && !hasPenalty(match) && !slipCount) return null;
    return (
        <Row wrap gap="xs" style={styles.extras}>
            {channel ? (
                <Row gap="xs" style={styles.channel}>
                    <Icon name="television" size={14} tone="muted" />
                    <Text variant="caption" tone="muted" numberOfLines={1} style={styles.shrink}>
                        {channel}
                    </Text>
                </Row>
            ) : null}
            <PenaltyBadge penalty={match.penalty} />
            {slipCount > 0 && <Badge icon="receipt-text" label={slipCount} />}
        </Row>
    );
}

/** A match in a list. A tap opens it, unless `onPress(match)` is given. `withDate` suits lists that span days. */
function MatchRow({ match, slipCount = 0, withDate = false, onPress, style }) {
    const { t } = useTranslation();
    const format = useFormat();
    const go = useGo();
    const sides = [
        { ...match.home, goals: match.scoreH, beaten: match.scoreH < match.scoreA },
        { ...match.away, goals: match.scoreA, beaten: match.scoreA < match.scoreH },
    ];
    const toneOf = ({ beaten }) => (beaten && match.status === "ft" ? "muted" : "text");
    // A phone's screen reader says a row as one sentence; a browser's reads its content.
    const label = Platform.OS === "web" ? undefined : describe(match, slipCount, { t, format });
    const open = () => (onPress ? onPress(match) : go("Match", { matchId: match.id }));

    return (
        <Touchable aria-label={label} onPress={open} style={[styles.row, style]}>
            <When match={match} withDate={withDate} />
            <View style={styles.middle}>
                <View style={styles.teams}>
                    {sides.map((side, index) => (
                        <Row key={index} style={styles.line}>
                            <Monogram id={side.id} name={side.name} />
                            <Text
                                variant={toneOf(side) === "muted" ? "body" : "strong"}
                                tone={toneOf(side)}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.35}
                                style={styles.shrink}
                            >
                                {side.name}
                            </Text>
                        </Row>
                    ))}
                </View>
                <Extras match={match} slipCount={slipCount} />
            </View>
            {hasStarted(match) && (
                <View style={styles.score}>
                    {sides.map((side, index) => (
                        <Row key={index} style={styles.line}>
                            <Text variant="figure" tone={toneOf(side)} maxFontSizeMultiplier={1.2}>
                                {side.goals}
                            </Text>
                        </Row>
                    ))}
                </View>
            )}
        </Touchable>
    );
}

export default memo(MatchRow);

const LINE_HEIGHT = 29;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "flex-start", paddingVertical: spacing.sm },
    when: { minWidth: 64, height: LINE_HEIGHT * 2, justifyContent: "center", paddingRight: spacing.xs },
    // Badges drop below the names rather than cut them short.
    middle: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
    teams: { flexGrow: 1, maxWidth: "100%" },
    line: { height: LINE_HEIGHT },
    extras: { maxWidth: "100%", paddingVertical: spacing.xs },
    channel: { maxWidth: 128, marginRight: spacing.xxs },
    score: { minWidth: 26, alignItems: "flex-end" },
    shrink: { flexShrink: 1 },
});
