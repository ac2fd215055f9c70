import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { Divider, Panel, Row, Text } from "@/components/base";
import IncidentMark from "../IncidentMark";
import SideEntry from "../SideEntry";
import { momentText, scoreText, surnameOf } from "../words";

const PERIODS = [1, 2, 3, 4];
const PLAIN_FROM_THE_MARK = ["goal", "yellow", "substitution"];

function Incident({ incident }) {
    const { t } = useTranslation("match");
    const { type, side, player, assist, off, penalty, score } = incident;
    const name = t(`incidents.${type}`);
    const notes = [
        player && !PLAIN_FROM_THE_MARK.includes(type) && name,
        type === "goal" && penalty && t("timeline.fromPenalty"),
        assist && t("timeline.assist", { name: surnameOf(assist.name) }),
        off && t("timeline.replaces", { name: surnameOf(off.name) }),
    ];

    return (
        <Row style={side === "away" && styles.away}>
            <SideEntry
                mark={<IncidentMark type={type} />}
                {...{ player, notes }}
                title={player ? surnameOf(player.name) : name}
                mirrored={side === "home"}
                style={styles.entry}
            />
            <View style={styles.spine}>
                <View style={styles.thread} />
                <View style={[styles.moment, score && styles.goal]}>
                    <Text variant="monoSmall" tone={score ? "onPrimaryContainer" : "muted"} maxFontSizeMultiplier={1}>
                        {momentText(incident)}
                    </Text>
                    {score && (
                        <Text variant="strong" tone="onPrimaryContainer" maxFontSizeMultiplier={1.2}>
                            {scoreText(score)}
                        </Text>
                    )}
                </View>
                <View style={styles.thread} />
            </View>
            <View style={styles.fill} />
        </Row>
    );
}

/** What happened, in order: the home side's to the left of the minutes, the away side's to the right. */
export default function Timeline({ match: { timeline, halfTimeScore, regularScore }, style }) {
    const { t } = useTranslation("match");
    const scoreAfter = { 1: halfTimeScore, 2: regularScore };

    return (
        <Panel title={t("timeline.title")} style={style}>
            <View>
                {PERIODS.map((period) => (
                    <Fragment key={period}>
                        {timeline
                            .filter((incident) => incident.period === period)
                            .map((incident) => (
                                <Incident key={incident.key} incident={incident} />
                            ))}
                        {scoreAfter[period] && (
                            <Row style={styles.interval}>
                                <Divider style={styles.fill} />
                                <Text variant="label" tone="muted">
                                    {t(`breaks.${period}`, { score: scoreText(scoreAfter[period]) })}
                                </Text>
                                <Divider style={styles.fill} />
                            </Row>
                        )}
                    </Fragment>
                ))}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    entry: { flex: 1, paddingVertical: spacing.xs },
    away: { flexDirection: "row-reverse" },
    spine: { width: 48, alignSelf: "stretch", alignItems: "center" },
    thread: { flex: 1, minHeight: spacing.xs, width: 1, backgroundColor: colors.border },
    moment: { alignSelf: "stretch", alignItems: "center", paddingVertical: spacing.xxs, borderRadius: radius.tile },
    goal: { backgroundColor: colors.primaryContainer },
    interval: { paddingVertical: spacing.sm },
});
