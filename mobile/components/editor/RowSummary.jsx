import { selectionLabel } from "@novanta/rules/markets/labels.js";
import { isAutomatic } from "@novanta/rules/markets/selection.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Badge, Icon, Panel, Row, Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { betOf, oddsText, selectionOf } from "./form/rows";
import { hasNormalTimeOffer } from "./form/suggestions";
import { eventWords } from "./matchWords";

/** A complete row, folded to two lines. */
export default function RowSummary({ row, slipType, onPress, style }) {
    const { t } = useTranslation("editor");
    const format = useFormat();
    const selection = selectionOf(row);
    const isBanker = slipType === "system" && row.banker;
    const isOwn = !isAutomatic(selection);

    return (
        <Panel onPress={onPress} style={style}>
            <Row>
                <Icon name="check-circle-outline" size={22} tone="won" />
                <View style={styles.words}>
                    <Row align="flex-start">
                        <Text variant="strong" style={styles.words}>
                            {selectionLabel(betOf(row), format.language)}
                        </Text>
                        {slipType !== "builder" && (
                            <Text variant="mono">{oddsText(selection.odds, format.language)}</Text>
                        )}
                        <Icon name="pencil-outline" tone="muted" label={t("actions.edit")} />
                    </Row>
                    <Text variant="small" tone="muted">
                        {eventWords(row, format) ?? t("row.noMatch")}
                    </Text>
                    {(isBanker || isOwn) && (
                        <Row wrap gap="xs" style={styles.badges}>
                            {isBanker && <Badge icon="pin" tone="primary" label={t("row.banker")} />}
                            {isOwn && <Badge icon="gesture-tap" label={t("own.badge")} />}
                            {row.match && hasNormalTimeOffer(row) && (
                                <Badge icon="auto-fix" tone="primary" label={t("offers.normalTimeBadge")} />
                            )}
                        </Row>
                    )}
                </View>
            </Row>
        </Panel>
    );
}

const styles = StyleSheet.create({ words: { flex: 1 }, badges: { marginTop: spacing.xs } });
