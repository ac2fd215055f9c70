import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { alpha, colors, gradients, radius, spacing } from "@/assets/themes/theme";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

/** A frosted card. `tone` outlines and tints it, `highlight` fills it with the gradient, `note` faces the title. */
export default function Panel({ title, icon, note, tone, highlight = false, onPress, children, style, ...props }) {
    const Container = onPress ? Touchable : View;
    const titleTone = highlight ? "onPrimaryContainer" : "text";

    return (
        <Container onPress={onPress} style={[styles.panel, tone && { borderColor: colors[tone] }, style]} {...props}>
            {highlight && (
                <LinearGradient
                    colors={gradients.highlight}
                    start={[0, 0]}
                    end={[1, 1]}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {tone ? <View style={[StyleSheet.absoluteFill, { backgroundColor: alpha(colors[tone], 0.08) }]} /> : null}
            {title ? (
                <Row spread wrap gap="xs">
                    <Row gap="xs" style={styles.shrink}>
                        {icon ? <Icon name={icon} size={18} tone={titleTone} /> : null}
                        <Text role="heading" aria-level={2} variant="strong" tone={titleTone} style={styles.shrink}>
                            {title}
                        </Text>
                    </Row>
                    {typeof note === "string" ? (
                        <Text variant="small" tone="muted">
                            {note}
                        </Text>
                    ) : (
                        note
                    )}
                </Row>
            ) : null}
            {children}
        </Container>
    );
}

const styles = StyleSheet.create({
    panel: {
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radius.panel,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.panel,
        overflow: "hidden",
    },
    shrink: { flexShrink: 1 },
});
