import { monthlyPrice } from "@novanta/rules/products.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { Badge, Row, Text, Touchable } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";

export default function PlanCard({ plan, saving, selected, style, ...props }) {
    const { t } = useTranslation("billing");
    const { money } = useFormat();

    return (
        <Touchable
            role="radio"
            aria-checked={selected}
            style={[styles.card, selected && styles.selected, style]}
            {...props}
        >
            <Row spread wrap gap="xxs" style={styles.top}>
                <Text variant="label" tone={selected ? "text" : "muted"}>
                    {t(`plans.${plan.period}.name`)}
                </Text>
                {saving > 0 && <Badge tone="won" label={`−${saving}%`} />}
            </Row>
            <Text variant="value" tone={selected ? "primary" : "text"} numberOfLines={1} adjustsFontSizeToFit>
                {money(plan.price, plan.currency)}
            </Text>
            <Text variant="small" tone="muted">
                {t(`plans.${plan.period}.detail`, { price: money(monthlyPrice(plan), plan.currency) })}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        flex: 1,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radius.field,
        borderWidth: 2,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
    top: { minHeight: 24 },
});
