import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { colors, spacing } from "@/assets/themes/theme";
import { Panel, Row, Text } from "@/components/base";
import Monogram from "@/components/entities/Monogram";
import PitchPlayer from "./PitchPlayer";

const STRIPES = Array.from({ length: 12 }, (_, index) => index);
const CHALK = { fill: "none", stroke: colors.border, strokeWidth: 1.5 };

function PenaltyArea({ style }) {
    return (
        <View style={style}>
            <Svg width={190} height={100}>
                <G {...CHALK}>
                    <Rect x={1} y={-2} width={188} height={76} />
                    <Rect x={52} y={-2} width={86} height={28} />
                    <Path d="M60 74 A44 44 0 0 0 130 74" />
                </G>
            </Svg>
        </View>
    );
}

function Turf() {
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            {STRIPES.map((stripe) => (
                <View key={stripe} style={[styles.fill, stripe % 2 === 1 && styles.mown]} />
            ))}
            <View style={styles.halfway} />
            <View style={[StyleSheet.absoluteFill, styles.markings]}>
                <PenaltyArea />
                <Svg width={92} height={92}>
                    <Circle cx={46} cy={46} r={44} {...CHALK} />
                </Svg>
                <PenaltyArea style={styles.turned} />
            </View>
        </View>
    );
}

/** The side at the top attacks downwards, and the other is `turned` to face it. */
function Half({ lines, height, turned = false }) {
    return (
        <View style={[styles.half, { height }, turned && styles.upwards]}>
            {lines.map((line) => (
                <View key={line[0].id} style={[styles.line, turned && styles.backwards]}>
                    {line.map((player) => (
                        <PitchPlayer key={player.id} player={player} />
                    ))}
                </View>
            ))}
        </View>
    );
}

function Caption({ team, note }) {
    return (
        <Row style={styles.caption}>
            <Monogram id={team.id} name={team.name} />
            <Text role="heading" aria-level={2} variant="strong" style={styles.fill}>
                {team.name}
            </Text>
            <Text variant="caption" tone="muted">
                {note}
            </Text>
        </Row>
    );
}

const LINE_HEIGHT = 76;

export default function Pitch({ match, formations: { home, away }, style }) {
    const { t } = useTranslation("match");
    const height = Math.max(home.length, away.length) * LINE_HEIGHT;
    return (
        <Panel style={[styles.panel, style]}>
            <Caption team={match.home} note={t("lineups.byRole")} />
            <View style={styles.grass}>
                <Turf />
                <Half lines={home} height={height} />
                <Half lines={away} height={height} turned />
            </View>
            <Caption team={match.away} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: 0, gap: 0 },
    caption: { padding: spacing.md },
    fill: { flex: 1 },
    grass: { backgroundColor: colors.turf, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
    mown: { backgroundColor: colors.glass, opacity: 0.6 },
    halfway: { position: "absolute", top: "50%", width: "100%", height: 1.5, backgroundColor: colors.border },
    markings: { alignItems: "center", justifyContent: "space-between" },
    turned: { transform: [{ rotate: "180deg" }] },
    half: { justifyContent: "space-around", paddingTop: spacing.sm },
    upwards: { flexDirection: "column-reverse" },
    line: { flexDirection: "row", justifyContent: "space-evenly" },
    backwards: { flexDirection: "row-reverse" },
});
