import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import SideKey from "@/components/analysis/SideKey";
import { Divider, Panel, Row, Text } from "@/components/base";
import { SIDE_TONES } from "@/utils/sides";
import IncidentMark from "../IncidentMark";
import SideEntry from "../SideEntry";
import { momentText, scoreText, surnameOf } from "../words";

const PERIODS = [1, 2, 3, 4];
const ICON_ONLY_TYPES = ["goal", "yellow", "substitution"];

function Incident({ incident }) {
    const { t } = useTranslation("match");
    const { type, side, player, assist, off, penalty, score } = incident;
    const typeLabel = t(`incidents.${type}`);
    const notes = [
        player && !ICON_ONLY_TYPES.includes(type) && typeLabel,
        type === "goal" && penalty && t("timeline.fromPenalty"),
        assist && t("timeline.assist", { name: surnameOf(assist.name) }),
        off && t("timeline.replaces", { name: surnameOf(off.name) }),
    ];

    return (
        <Row style={[styles.incident, side === "away" && styles.away, score && styles.goal]}>
            <Text
                variant="monoSmall"
                tone={SIDE_TONES[side]}
                align={side === "away" ? "right" : "left"}
                style={styles.minute}
            >
                {momentText(incident)}
            </Text>
            <SideEntry
                mark={<IncidentMark type={type} />}
                {...{ player, notes }}
                title={player?.name ?? typeLabel}
                mirrored={side === "away"}
                style={styles.fill}
            />
            {score && <Text variant="figure">{scoreText(score)}</Text>}
        </Row>
    );
}

/** The match's incidents in chronological order: home incidents are left-aligned, away incidents right-aligned. */
export default function Timeline({ match: { home, away, timeline, halfTimeScore, regularScore }, style }) {
    const { t } = useTranslation("match");
    const scoreAfter = { 1: halfTimeScore, 2: regularScore };

    return (
        <Panel title={t("timeline.title")} style={style}>
            <SideKey home={home.name} away={away.name} />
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
    incident: { paddingHorizontal: spacing.sm, borderRadius: radius.tile },
    away: { flexDirection: "row-reverse" },
    goal: { marginVertical: spacing.xxs, backgroundColor: colors.surface },
    minute: { minWidth: 40 },
    interval: { paddingVertical: spacing.sm },
});
