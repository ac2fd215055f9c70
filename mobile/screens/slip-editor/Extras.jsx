import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Chip, Divider, Icon, ListRow, Panel, Row, SwitchRow, Text } from "@/components/base";
import NumberField from "@/components/editor/NumberField";
import { useFormat } from "@/hooks/useFormat";

const USUAL_CURRENCIES = ["EUR", "GBP", "USD"];

/** What few slips need, folded behind one line that says which of it is in use. */
export default function Extras({ draft, review, currency, onChange, style }) {
    const { t } = useTranslation("editor");
    const format = useFormat();
    const [open, setOpen] = useState(false);
    const { bonus, bonusKind, freeBet } = draft;
    const takesBonus = draft.type === "multiple";
    const units = { percent: "%", amount: format.currency(currency) };
    const bonusWords = bonusKind === "percent" ? `${bonus}%` : `${units.amount} ${bonus}`;
    const inUse = [takesBonus && bonus && `${t("extras.bonus")} ${bonusWords}`, freeBet && t("extras.freeBet")];

    return (
        <Panel style={[styles.panel, style]}>
            <ListRow
                icon="tune-variant"
                title={t("extras.title")}
                subtitle={inUse.filter(Boolean).join(" · ") || t("extras.summary")}
                aria-expanded={open}
                trailing={<Icon name={open ? "chevron-up" : "chevron-down"} tone="muted" />}
                onPress={() => setOpen(!open)}
            />
            {(open || review.hasBadBonus) && (
                <>
                    <Divider />
                    <Row wrap>
                        <Text variant="strong" style={styles.wide}>
                            {t("extras.currency")}
                        </Text>
                        {[...new Set([...USUAL_CURRENCIES, currency])].map((code) => (
                            <Chip
                                key={code}
                                label={code}
                                selected={code === currency}
                                onPress={() => onChange({ currency: code })}
                            />
                        ))}
                    </Row>
                    {takesBonus ? (
                        <Row wrap>
                            <NumberField
                                kind={bonusKind}
                                label={t("extras.bonus")}
                                value={bonus}
                                invalid={review.hasBadBonus}
                                onFocus={() => setOpen(true)}
                                onChangeText={(text) => onChange({ bonus: text })}
                                style={styles.wide}
                            />
                            {Object.keys(units).map((kind) => (
                                <Chip
                                    key={kind}
                                    label={units[kind]}
                                    selected={kind === bonusKind}
                                    onPress={() => onChange({ bonusKind: kind })}
                                />
                            ))}
                        </Row>
                    ) : (
                        <ListRow title={t("extras.bonus")} subtitle={t("extras.bonusHint")} />
                    )}
                    <SwitchRow
                        title={t("extras.freeBet")}
                        subtitle={t("extras.freeBetHint")}
                        value={freeBet}
                        onValueChange={(value) => onChange({ freeBet: value })}
                    />
                </>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({ panel: { paddingVertical: spacing.xs }, wide: { flexGrow: 1, flexBasis: 76 } });
