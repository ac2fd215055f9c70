import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { Bar, Button, Icon, Panel, Row, Text } from "@/components/base";
import { SIDE_TONES } from "@/utils/sides";

const BARS = [
    [62, 48],
    [88, 70],
    [54, 84],
    [72, 58],
];

function SealedBars({ icon }) {
    return (
        <View aria-hidden style={styles.picture}>
            {BARS.map(([home, away]) => (
                <Row key={home} gap="xs" style={styles.faint}>
                    <Bar mirrored value={home} tone={SIDE_TONES.home} style={styles.fill} />
                    <Bar value={away} tone={SIDE_TONES.away} style={styles.fill} />
                </Row>
            ))}
            <View style={styles.seal}>
                <Icon name={icon} size={26} tone="attention" />
            </View>
        </View>
    );
}

/** Stands in for a locked `subject`: what it holds, and the `action` that opens it, over a `note`. */
export default function Teaser({ subject, action, note, picture, icon = "lock", style }) {
    const { t } = useTranslation("analysis");
    const { title, points } = t(`teasers.${subject}`, { returnObjects: true });

    return (
        <Panel highlight style={[styles.panel, style]}>
            {picture ?? <SealedBars icon={icon} />}
            <Text role="heading" aria-level={2} variant="heading" align="center">
                {title}
            </Text>
            <View style={styles.points}>
                {points.map((point) => (
                    <Row key={point} align="flex-start">
                        <Icon name="check" tone="onPrimaryContainer" />
                        <Text style={styles.fill}>{point}</Text>
                    </Row>
                ))}
            </View>
            <Button {...action} />
            <Text variant="small" tone="muted" align="center">
                {note}
            </Text>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: spacing.md, padding: spacing.lg },
    picture: { gap: spacing.sm, justifyContent: "center", marginVertical: spacing.xs },
    faint: { opacity: 0.5 },
    fill: { flex: 1 },
    seal: {
        position: "absolute",
        alignSelf: "center",
        width: 56,
        height: 56,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    points: { gap: spacing.sm, marginBottom: spacing.xs },
});
