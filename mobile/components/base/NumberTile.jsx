import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { useDialog } from "@/context/dialog";
import { useCompactLayout } from "@/hooks/useCompactLayout";
import Text from "./Text";
import Touchable from "./Touchable";

/** The one size at which all these values fit their tiles. */
export function variantFor(...values) {
    const length = Math.max(...values.map((value) => String(value).length));
    if (length <= 4) return "value";
    return length <= 6 ? "heading" : "subheading";
}

/** A big number over its label. A tap shows its `explanation`. Tiles in a Row share its width. */
export default function NumberTile({
    value,
    label,
    explanation,
    tone = "primary",
    variant = variantFor(value),
    style,
}) {
    const { inform } = useDialog();
    const isCompact = useCompactLayout();
    // "100%" at the "value" size overflows a third of a compact panel.
    const valueVariant = isCompact && variant === "value" ? "heading" : variant;
    const Container = explanation ? Touchable : View;
    const showExplanation = () => inform({ title: `${label}: ${value}`, message: explanation });

    return (
        <Container onPress={explanation ? showExplanation : undefined} style={[styles.tile, style]}>
            <Text variant={valueVariant} tone={tone} numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
                {value}
            </Text>
            <Text variant="label" tone="muted">
                {label}
            </Text>
        </Container>
    );
}

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignSelf: "stretch",
        gap: spacing.xxs,
        paddingVertical: spacing.md,
        paddingLeft: spacing.md,
        paddingRight: spacing.xs,
        borderRadius: radius.tile,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    value: { lineHeight: 30 },
});
