import { Pressable, StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "@/assets/themes/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

function outlineOf({ error, flagged, focused }) {
    if (error) return colors.lost;
    if (flagged) return colors.attention;
    return focused ? colors.primary : null;
}

/** The box, label and error that Field and PickerField share. */
export default function FieldFrame({ label, error, hint, flagged, focused, children, style, ...pressable }) {
    useAnnouncement(error);
    const outline = outlineOf({ error, flagged, focused });
    const outlined = outline && { borderColor: outline, boxShadow: `inset 0 0 0 1px ${outline}` };

    return (
        <View style={[styles.field, style]}>
            <Pressable style={({ pressed }) => [styles.box, outlined, pressed && styles.pressed]} {...pressable}>
                <Text variant="caption" tone="muted" numberOfLines={1}>
                    {label}
                </Text>
                <Row gap="xs">{children}</Row>
            </Pressable>
            {error ? (
                <Row role="alert" gap="xs" align="flex-start">
                    <Icon name="alert-circle" size={16} tone="lost" />
                    <Text variant="caption" tone="lost" style={styles.message}>
                        {error}
                    </Text>
                </Row>
            ) : null}
            {hint && !error ? (
                <Text variant="caption" tone="muted">
                    {hint}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    box: {
        minHeight: sizes.button,
        justifyContent: "center",
        paddingHorizontal: spacing.md,
        paddingVertical: 6,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    pressed: { backgroundColor: colors.surfaceContainer },
    message: { flex: 1 },
});
