import { selectionLabel } from "@novanta/rules/markets/labels.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Callout, Divider, NumberTile, Panel, Row, Text } from "@/components/base";
import { profitTone, rangeText } from "@/components/history/describe";
import { useClock } from "@/context/clock";
import { useFormat } from "@/hooks/useFormat";
import Problems from "./Problems";

function Line({ title, details, profit, currency, state }) {
    const format = useFormat();
    return (
        <Row align="flex-start">
            <View style={styles.fill}>
                <Text variant="strong" numberOfLines={2}>
                    {title}
                </Text>
                {details.map((text, index) => (
                    <Text key={index} variant="small" tone="muted" numberOfLines={2}>
                        {text}
                    </Text>
                ))}
            </View>
            <View>
                <Text variant="strong" tone={profitTone(profit)} align="right">
                    {format.money(profit, currency, { signed: true })}
                </Text>
                <Text variant="small" tone="muted" align="right">
                    {state}
                </Text>
            </View>
        </Row>
    );
}

function SampledSlip({ slip: { day, type, status, stake, currency, totalOdds, profit, selections } }) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const isSingle = selections.length === 1;
    const details = [
        [...new Set(selections.flatMap(({ eventName }) => eventName ?? []))].join(", "),
        `${format.date(day, "year")} · ${t("card.terms", { stake: format.money(stake, currency), odds: format.odds(totalOdds) })}`,
    ];
    const title = isSingle ? selectionLabel(selections[0], format.language) : t(`types.${type}`);
    return <Line {...{ title, details, profit, currency }} state={t(`status.${status}`)} />;
}

/** What a file would add. Its first slips are shown as read, so that a wrong date or amount is seen before saving. */
export default function Preview({ preview, style }) {
    const { t } = useTranslation("performance");
    const format = useFormat();
    const { today } = useClock();
    const { added, duplicates, skipped, open, problems, totals, sample } = preview;

    return (
        <View style={[styles.preview, style]}>
            <Row align="stretch">
                <NumberTile variant="heading" value={format.number(added)} label={t("import.counts.added")} />
                <NumberTile
                    variant="heading"
                    value={format.number(duplicates)}
                    label={t("import.counts.duplicates")}
                    tone="muted"
                />
                <NumberTile
                    variant="heading"
                    value={format.number(skipped)}
                    label={t("import.counts.skipped")}
                    tone={skipped > 0 ? "attention" : "muted"}
                />
            </Row>
            {added === 0 && <Callout text={t("import.nothingNew")} />}
            {open > 0 && <Callout icon="clock-outline" text={t("import.open", { count: open })} />}
            <Problems {...{ problems, skipped }} />
            {added > 0 && (
                <Panel title={t("import.asRead")} note={rangeText(preview, { format, today })}>
                    {sample.map((slip, index) => (
                        <SampledSlip key={index} slip={slip} />
                    ))}
                    {added > sample.length && (
                        <Text variant="label" tone="muted">
                            {t("import.more", { count: added - sample.length })}
                        </Text>
                    )}
                    {totals.length > 0 && <Divider />}
                    {totals.map(({ currency, staked, profit }) => (
                        <Line
                            key={currency}
                            title={t("import.total")}
                            details={[t("import.staked", { staked: format.money(staked, currency) })]}
                            {...{ profit, currency }}
                        />
                    ))}
                </Panel>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ preview: { gap: spacing.md }, fill: { flex: 1 } });
