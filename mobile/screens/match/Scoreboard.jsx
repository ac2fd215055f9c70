import { hasStarted } from "@novanta/rules/match/clock.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Row, Text, Touchable } from "@/components/base";
import FormStrip from "@/components/entities/FormStrip";
import Monogram from "@/components/entities/Monogram";
import MatchMinute from "@/components/match/MatchMinute";
import PenaltyBadge from "@/components/match/PenaltyBadge";
import { useFormat } from "@/hooks/useFormat";
import { useGo } from "@/hooks/useGo";
import { localDay } from "@/utils/format";
import { scoreText } from "./words";

const BADGE = 52;

function Club({ team, form }) {
    const go = useGo();
    return (
        <Touchable onPress={() => go("Team", { teamId: team.id })} style={styles.club}>
            <Monogram id={team.id} name={team.name} size={BADGE} />
            <Text variant="strong" align="center" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.name}>
                {team.name}
            </Text>
            {form ? <FormStrip form={form} size={20} /> : null}
        </Touchable>
    );
}

function Centre({ match }) {
    const format = useFormat();
    if (match.status !== "scheduled") {
        return (
            <>
                {hasStarted(match) && (
                    <Text variant="title" maxFontSizeMultiplier={1.2}>{`${match.scoreH} – ${match.scoreA}`}</Text>
                )}
                <MatchMinute inFull match={match} maxFontSizeMultiplier={1.2} />
            </>
        );
    }
    if (match.dateOnly) return <Text variant="strong">{format.day(match.day, "short")}</Text>;
    return (
        <>
            <MatchMinute match={match} variant="value" tone="text" maxFontSizeMultiplier={1.2} />
            <Text variant="small" tone="muted">
                {format.day(localDay(match.kickoff), "short")}
            </Text>
        </>
    );
}

function Footnote({ match: { penalty, status, halfTimeScore, regularScore } }) {
    const { t } = useTranslation("match");
    if (penalty !== "none") return <PenaltyBadge penalty={penalty} />;
    const scores = [
        halfTimeScore && status !== "ht" && t("breaks.1", { score: scoreText(halfTimeScore) }),
        regularScore && t("breaks.2", { score: scoreText(regularScore) }),
    ];
    return (
        <Text variant="caption" tone="muted">
            {scores.filter(Boolean).join(" · ")}
        </Text>
    );
}

export default function Scoreboard({ match, style }) {
    const started = hasStarted(match);
    const form = started ? null : match.form;
    return (
        <View style={style}>
            <Row align="stretch" gap="xs">
                <Club team={match.home} form={form?.home} />
                <View style={styles.centre}>
                    <Centre match={match} />
                </View>
                <Club team={match.away} form={form?.away} />
            </Row>
            {started && (
                <View style={styles.footnote}>
                    <Footnote match={match} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    club: { flex: 1, alignItems: "center", gap: spacing.xs },
    name: { flexGrow: 1, maxWidth: "100%" },
    // It lies between the badges only, which leaves each name half of the width.
    centre: {
        position: "absolute",
        width: "100%",
        height: BADGE,
        alignItems: "center",
        justifyContent: "center",
        pointerEvents: "none",
    },
    // Its room is kept, so that a penalty moves nothing below it.
    footnote: {
        minHeight: 22,
        marginTop: spacing.xxs,
        alignItems: "center",
        justifyContent: "center",
        marginBottom: -spacing.sm,
    },
});
