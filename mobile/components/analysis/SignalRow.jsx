import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import { Bar, IconButton, Row, Text, Touchable } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";

/** A market with its rate. A tap shows the lines of its `explanation`, and `onAdd` adds it to a slip. */
export default function SignalRow({ title, badge, note, percent, baseline, tone, explanation, onAdd, style }) {
    const { t } = useTranslation("analysis");
    const format = useFormat();
    const { explain } = useFigures();

    return (
        <Row gap="md" style={style}>
            <Touchable onPress={() => explain(title, explanation, onAdd)} style={styles.body}>
                <View>
                    <Row>
                        <Row style={styles.heading}>
                            <Text variant="strong" style={styles.title}>
                                {title}
                            </Text>
                            {badge}
                        </Row>
                        <Text variant="figure">{format.percent(percent)}</Text>
                    </Row>
                    <Text variant="small" tone="muted">
                        {note}
                    </Text>
                </View>
                <Bar value={percent} baseline={baseline} tone={tone} />
            </Touchable>
            {onAdd ? (
                <IconButton icon="plus" tone="primary" label={`${t("addToSlip")}: ${title}`} onPress={onAdd} />
            ) : null}
        </Row>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, minHeight: sizes.target, gap: spacing.xs, paddingVertical: spacing.xs },
    title: { flexShrink: 1 },
    heading: { flex: 1 },
});
