import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import IconButton from "@/components/base/IconButton";
import Text from "@/components/base/Text";
import { useCompactLayout } from "@/hooks/useCompactLayout";
import { useGo } from "@/hooks/useGo";
import { usePageInsets } from "@/hooks/usePageInsets";
import AccountActions from "./AccountActions";

/**
 * A tab shows a large title; any other screen a back arrow, or a cross with `close`.
 * `actions` replaces the assistant button and the avatar; null leaves the corner empty.
 */
export default function TopBar({ title, close = false, onBack, actions = <AccountActions />, style }) {
    const { t } = useTranslation();
    const { inTabs } = usePageInsets();
    const navigation = useNavigation();
    const go = useGo();
    const stackTitleVariant = useCompactLayout() ? "figure" : "heading";
    const goBack = () => (navigation.canGoBack() ? navigation.goBack() : go("Live"));

    return (
        <View style={[styles.bar, style]}>
            {!inTabs && (
                <IconButton
                    icon={close ? "close" : "arrow-left"}
                    label={close ? t("actions.close") : t("actions.back")}
                    onPress={onBack ?? goBack}
                    style={styles.back}
                />
            )}
            <View style={styles.title}>
                {title ? (
                    <Text
                        role="heading"
                        variant={inTabs ? "title" : stackTitleVariant}
                        numberOfLines={inTabs ? 1 : 2}
                        maxFontSizeMultiplier={1.2}
                    >
                        {title}
                    </Text>
                ) : null}
            </View>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.sm,
        paddingBottom: spacing.xs,
    },
    back: { marginRight: spacing.xs },
    title: { flex: 1, minHeight: sizes.target, justifyContent: "center" },
});
