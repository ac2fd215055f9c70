import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { alpha, colors, radius, sizes, spacing } from "@/assets/themes/theme";
import { Button, Glass, Icon, IconButton, Text } from "@/components/base";

const ICONS = { won: "check-circle", lost: "alert-circle", attention: "alert" };
const READ_MS = 4500;
const ACT_MS = 10_000;

export default function NoticeBanner({ notice, onDismiss, style }) {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    const { text, tone = "info", icon = ICONS[tone] ?? "information", action } = notice;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(notice.text);
        const timer = setTimeout(onDismiss, notice.action ? ACT_MS : READ_MS);
        return () => clearTimeout(timer);
    }, [notice, onDismiss]);

    function act() {
        onDismiss();
        action.onPress();
    }

    return (
        <Animated.View
            entering={FadeInUp.duration(200)}
            style={[styles.dock, { top: Math.max(top, spacing.md) }, style]}
        >
            <Glass role="alert" style={[styles.banner, { borderColor: alpha(colors[tone], 0.55) }]}>
                <Icon name={icon} size={22} tone={tone} />
                <View style={styles.body}>
                    <Text variant="label" style={styles.text}>
                        {text}
                    </Text>
                    {action && (
                        <Button compact variant="text" label={action.label} onPress={act} style={styles.action} />
                    )}
                </View>
                <IconButton
                    icon="close"
                    variant="plain"
                    tone="muted"
                    label={t("actions.dismiss")}
                    onPress={onDismiss}
                />
            </Glass>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    dock: {
        position: "absolute",
        left: spacing.sm,
        right: spacing.sm,
        alignItems: "center",
        pointerEvents: "box-none",
    },
    banner: {
        flexDirection: "row",
        alignItems: "center",
        width: "100%",
        maxWidth: sizes.column,
        minHeight: 58,
        paddingLeft: spacing.gutter,
        paddingRight: spacing.xs,
        borderRadius: radius.panel,
    },
    body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingVertical: spacing.md, paddingLeft: spacing.sm },
    action: { paddingHorizontal: spacing.sm },
});
