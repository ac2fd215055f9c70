import { StyleSheet } from "react-native";
import { alpha, colors, radius, shadows, sizes, spacing } from "@/assets/themes/theme";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Text from "./Text";
import Touchable from "./Touchable";

const INK = {
    filled: "onPrimary",
    floating: "onPrimary",
    tonal: "onPrimaryContainer",
    outlined: "text",
    dashed: "text",
    text: "primary",
    danger: "lost",
};

/** A pill. `variant` is filled, floating, tonal, outlined, dashed, text or danger. */
export default function Button({
    label,
    icon,
    variant = "filled",
    compact = false,
    loading = false,
    disabled = false,
    style,
    ...props
}) {
    const tone = disabled ? "outline" : INK[variant];
    return (
        <Touchable
            disabled={disabled || loading}
            aria-busy={loading}
            style={[
                styles.pill,
                compact && styles.compact,
                styles[variant],
                disabled && variant !== "text" && styles.disabled,
                style,
            ]}
            {...props}
        >
            {loading && <Spinner aria-hidden tone={tone} />}
            {icon && !loading ? <Icon name={icon} size={compact ? 18 : 20} tone={tone} /> : null}
            <Text variant={compact ? "label" : "strong"} tone={tone} align="center" style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        minHeight: sizes.button,
        paddingHorizontal: spacing.xl - spacing.xs,
        paddingVertical: spacing.xs,
        borderRadius: radius.pill,
    },
    compact: { minHeight: sizes.target, paddingHorizontal: spacing.lg },
    label: { flexShrink: 1 },
    filled: { backgroundColor: colors.primary },
    floating: { backgroundColor: colors.primary, ...shadows.floating },
    tonal: { backgroundColor: colors.primaryContainer },
    outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.glass },
    dashed: { borderWidth: 1, borderColor: colors.outline, borderStyle: "dashed" },
    text: { minHeight: sizes.target, paddingHorizontal: spacing.md },
    danger: { backgroundColor: alpha(colors.lost, 0.14) },
    disabled: { backgroundColor: colors.surfaceContainerHigh },
});
