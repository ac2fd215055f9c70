import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { NumberTile, Row, Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";

export default function Allowances({ usage, style }) {
    const { t } = useTranslation("account");
    const time = useFormat().time(usage.resetsAt);
    const leftOf = ({ left, limit }) => (limit === null ? t("billing:compare.all") : `${left}/${limit}`);

    return (
        <View style={[styles.allowances, style]}>
            <Row spread wrap style={styles.heading}>
                <Text role="heading" aria-level={2} variant="strong">
                    {t("allowances.title")}
                </Text>
                <Text variant="small" tone="muted">
                    {t("allowances.resets", { time })}
                </Text>
            </Row>
            <Row>
                {["matches", "questions"].map((name) => (
                    <NumberTile
                        key={name}
                        variant="value"
                        value={leftOf(usage[name])}
                        label={t(`allowances.${name}.label`)}
                        explanation={t(`allowances.${name}.explanation`)}
                    />
                ))}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({ allowances: { gap: spacing.sm }, heading: { paddingHorizontal: spacing.xs } });
