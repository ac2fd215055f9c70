import { capitalised } from "@novanta/rules/text.js";
import { progressOf, selectionLabel } from "@novanta/rules/markets/labels.js";
import { needLabel } from "@novanta/rules/markets/needs.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { alpha, colors, radius, sizes, spacing } from "@/assets/themes/theme";
import { Badge, Bar, Icon, Row, Text, Touchable } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { STATE_LOOKS, isPlaying } from "./describe";
import MatchLine from "./MatchLine";
import { useWinMoment } from "./useWinMoment";

const ICON_SIZE = 22;

const tint = (tone) => ({ borderColor: alpha(colors[tone], 0.45), backgroundColor: alpha(colors[tone], 0.08) });

function noteOf(selection, framed, { t, language }) {
    const { result, manualResult, state } = selection;
    const parts = [
        framed && t("row.deciding"),
        (state === "void" || result === "half_won") && t(`states.${result ?? state}`),
        manualResult && t("row.manual"),
        needLabel(selection, language),
    ];
    return capitalised(parts.filter(Boolean).join(" · "));
}

/**
 * A selection with its state, its live count or else its odds, and what it still needs. One that decides the slip now
 * is framed. `withOdds` keeps the odds under the count.
 */
export default function SelectionRow({ selection, showMatch = true, withOdds = false, onPress, style }) {
    const { t, i18n } = useTranslation("slips");
    const format = useFormat();
    const { language } = i18n;
    const { state = "pending", deciding, banker, odds } = selection;
    const { glow, pop } = useWinMoment(state === "won");
    const framed = Boolean(deciding) && isPlaying(selection);
    const standing = selection.waiting === "unverified" ? "unverified" : state;
    const look = STATE_LOOKS[standing];
    const chasing = framed && state !== "live_winning";
    const tone = chasing ? "attention" : look.tone;
    const progress = progressOf(selection, language);
    const price = odds == null ? null : format.odds(odds);
    const note = noteOf(selection, framed, { t, language });
    const Container = onPress ? Touchable : View;

    return (
        <Container
            onPress={onPress && (() => onPress(selection))}
            style={[styles.row, onPress && styles.target, framed && [styles.framed, tint(tone)], style]}
        >
            <Animated.View style={[StyleSheet.absoluteFill, styles.glow, glow]} />
            <Row align="flex-start">
                <Animated.View style={pop}>
                    <Icon
                        name={chasing ? "lightning-bolt" : look.icon}
                        size={ICON_SIZE}
                        tone={tone}
                        label={t(`states.${standing}`)}
                    />
                </Animated.View>
                <View style={styles.fill}>
                    <Row align="flex-start">
                        <Row wrap gap="xs" style={styles.fill}>
                            <Text variant="strong" tone={state === "void" ? "muted" : "text"} style={styles.shrink}>
                                {selectionLabel(selection, language)}
                            </Text>
                            {banker ? <Badge icon="pin" tone="primary" label={t("row.banker")} /> : null}
                            {deciding && !framed ? <Badge tone="attention" label={t("row.deciding")} /> : null}
                        </Row>
                        <Text variant="mono" tone={tone}>
                            {progress?.text ?? price}
                        </Text>
                    </Row>
                    <Row align="flex-start">
                        <View style={styles.fill}>
                            {showMatch && <MatchLine selection={selection} />}
                            {note && !framed ? (
                                <Text variant="label" tone={selection.waiting ? "info" : tone}>
                                    {note}
                                </Text>
                            ) : null}
                        </View>
                        {withOdds && progress && price ? (
                            <Text variant="monoSmall" tone="muted">
                                {price}
                            </Text>
                        ) : null}
                    </Row>
                </View>
            </Row>
            {framed && progress?.share != null && <Bar value={progress.share} max={1} tone={tone} />}
            {framed && (
                <Text variant="label" tone={tone}>
                    {note}
                </Text>
            )}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        justifyContent: "center",
        gap: spacing.xs + spacing.xxs,
        marginHorizontal: -spacing.xs,
        padding: spacing.xs,
        borderRadius: radius.tile,
    },
    target: { minHeight: sizes.target },
    framed: {
        marginHorizontal: 0,
        marginVertical: spacing.xxs,
        padding: spacing.sm,
        borderWidth: 1,
    },
    glow: { borderRadius: radius.tile, backgroundColor: alpha(colors.won, 0.22), pointerEvents: "none" },
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
});
