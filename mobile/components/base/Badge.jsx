import { StyleSheet, View } from "react-native";
import { alpha, colors, radius, spacing } from "@/assets/themes/theme";
import Icon from "./Icon";
import Text from "./Text";

/** A state in a word. `tone` is won, lost, attention, info, primary or muted. */
export default function Badge({ label, icon, tone = "info", style, ...props }) {
    return (
        <View style={[styles.badge, { backgroundColor: alpha(colors[tone], 0.16) }, style]} {...props}>
            {icon ? <Icon name={icon} size={icon === "circle" ? 10 : 14} tone={tone} /> : null}
            <Text variant="badge" tone={tone} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        maxWidth: "100%",
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
        borderRadius: radius.tile,
    },
    label: { flexShrink: 1 },
});
