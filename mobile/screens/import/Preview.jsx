import { selectionLabel } from "@novanta/rules/markets/labels.js";
import { UNNAMED_EVENT } from "@novanta/rules/slips/input.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/assets/themes/theme";
import { Callout, NumberTile, Panel, Row, Text } from "@/components/base";
import { profitTone, rangeText } from "@/components/history/describe";
import StatusBadge from "@/components/slip/StatusBadge";
import { useClock } from "@/context/clock";
import { useFormat } from "@/hooks/useFormat";
import Problems from "./Problems";

function ProfitRow({ title, badge, details, profit, currency }) {
    const format = useFormat();
    return (
        <View style={styles.row}>
            <Row align="flex-start">
                <Row wrap style={styles.heading}>
                    <Text variant="strong" numberOfLines={2} style={styles.title}>
                        {title}
                    </Text>
                    {badge}
                </Row>
                <Text variant="strong" tone={profitTone(profit)}>
                    {format.money(profit, currency, { signed: true })}
                </Text>
            </Row>
            {details.filter(Boolean).map((text) => (
                <Text key={text} variant="small" tone="muted" numberOfLines={2}>
                    {text}
                </Text>
            ))}
        </View>
    );
}

function SampledSlip({ slip }) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const { day, type, stake, currency, totalOdds, profit, selections } = slip;
    const eventNames = selections.map(({ eventName }) => eventName).filter((name) => name && name !== UNNAMED_EVENT);
    const details = [
        [...new Set(eventNames)].join(", "),
        `${format.date(day, "year")} · ${t("card.terms", { stake: format.money(stake, currency), odds: format.odds(totalOdds) })}`,
    ];
    const title = selections.length === 1 ? selectionLabel(selections[0], format.language) : t(`types.${type}`);
    return <ProfitRow badge={<StatusBadge slip={slip} />} {...{ title, details, profit, currency }} />;
}

/** The result of a dry-run import. Lists the first parsed slips, so that a wrong date or amount is seen before saving. */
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
                        <Text variant="label" tone="muted" align="center" style={styles.row}>
                            {t("import.more", { count: added - sample.length })}
                        </Text>
                    )}
                    {totals.map(({ currency, staked, profit }) => (
                        <ProfitRow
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

const styles = StyleSheet.create({
    preview: { gap: spacing.md },
    row: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
    heading: { flex: 1 },
    title: { flexShrink: 1 },
});
