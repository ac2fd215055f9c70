import { StyleSheet, View } from "react-native";
import { alpha, colors, radius, spacing } from "@/assets/themes/theme";
import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";

/** Says why there is nothing to show, and what to do next. `action` holds a Button's props. */
export default function EmptyState({ icon, tone = "primary", title, message, action, children, style }) {
    return (
        <View style={[styles.state, style]}>
            <View
                style={[
                    styles.halo,
                    { backgroundColor: alpha(colors[tone], 0.1), borderColor: alpha(colors[tone], 0.3) },
                ]}
            >
                <Icon name={icon} size={34} tone={tone} />
            </View>
            <Text role="heading" aria-level={2} variant="figure" align="center">
                {title}
            </Text>
            {message ? (
                <Text tone="muted" align="center" style={styles.message}>
                    {message}
                </Text>
            ) : null}
            {action ? <Button style={styles.action} {...action} /> : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    state: {
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.xxl,
    },
    halo: {
        width: 76,
        height: 76,
        marginBottom: spacing.sm,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        borderWidth: 1,
    },
    message: { maxWidth: 320 },
    action: { minWidth: 200, marginTop: spacing.md },
});
