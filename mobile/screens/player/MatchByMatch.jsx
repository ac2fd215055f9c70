import { PLAYER_METRICS } from "@novanta/rules/stats/player-metrics.js";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { alpha, colors, spacing } from "@/assets/themes/theme";
import { ChipRow, Choices, Panel, Row, Text } from "@/components/base";
import Monogram from "@/components/entities/Monogram";
import { useFigures } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";

const TALLEST = 96;
const BADGE = 22;

function Column({ appearance: { kickoff, atHome, home, away }, text, height, strong }) {
    const format = useFormat();
    const opponent = atHome ? away : home;
    return (
        <View
            accessible
            role="img"
            aria-label={`${format.date(kickoff)}, ${opponent.name}: ${text}`}
            style={styles.column}
        >
            <Text variant="tiny" allowFontScaling={false} style={styles.value}>
                {text}
            </Text>
            <View style={[styles.bar, strong && styles.strong, { height }]} />
            <Monogram id={opponent.id} name={opponent.name} size={BADGE} />
        </View>
    );
}

/** One metric in each match, the latest last, with the role's norm as a line. */
export default function MatchByMatch({ stats: { figures, lastMatches, from, to }, keys, style }) {
    const { t } = useTranslation("analysis");
    const format = useFormat();
    const { label } = useFigures();
    const scroller = useRef(null);
    const [chosen, setChosen] = useState(null);
    const key = keys.includes(chosen) ? chosen : keys[0];
    const { norm } = figures[key];
    const most = Math.max(1, norm, ...lastMatches.map(({ values }) => values[key] ?? 0));
    const heightOf = (amount = 0) => (TALLEST * amount) / most;
    const write = (amount) => format.number(amount, key === "rating" ? 1 : undefined);

    return (
        <Panel title={t("player.byMatch")} note={`${format.date(from)} – ${format.date(to)}`} style={style}>
            <ChipRow>
                <Choices
                    options={keys}
                    value={key}
                    labelOf={(name) => label(PLAYER_METRICS[name])}
                    onChange={setChosen}
                />
            </ChipRow>
            <View>
                {norm != null && (
                    <View style={[styles.line, styles.norm, { bottom: BADGE + spacing.xs + heightOf(norm) }]} />
                )}
                <ScrollView
                    ref={scroller}
                    horizontal
                    tabIndex={0}
                    onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
                    contentContainerStyle={styles.columns}
                >
                    {[...lastMatches].reverse().map(({ values: { [key]: amount }, ...appearance }) => (
                        <Column
                            key={appearance.matchId}
                            appearance={appearance}
                            text={write(amount)}
                            height={heightOf(amount)}
                            strong={amount > norm}
                        />
                    ))}
                </ScrollView>
            </View>
            {norm != null && (
                <Row>
                    <View style={[styles.line, styles.key]} />
                    <Text variant="small" tone="muted">
                        {t("player.normLine", { value: write(norm) })}
                    </Text>
                </Row>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    columns: { flexGrow: 1, alignItems: "flex-end", height: TALLEST + BADGE + spacing.xl },
    column: { flexGrow: 1, width: 26, alignItems: "center", gap: spacing.xs },
    value: { backgroundColor: colors.panel, paddingHorizontal: spacing.xxs },
    bar: { width: "62%", maxWidth: 28, minHeight: 2, borderRadius: 4, backgroundColor: alpha(colors.primary, 0.45) },
    strong: { backgroundColor: colors.primary },
    line: { height: 1.5, backgroundColor: colors.info },
    norm: { position: "absolute", width: "100%" },
    key: { width: spacing.lg },
});
