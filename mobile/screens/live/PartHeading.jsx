import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Text } from "@/components/base";

/** Heads the matches in play, or the rest of the day. */
export default function PartHeading({ part, style }) {
    const { t } = useTranslation("live");
    return (
        <Text
            role="heading"
            aria-level={2}
            variant="label"
            tone={part === "inPlay" ? "won" : "muted"}
            style={[styles.heading, style]}
        >
            {t(`parts.${part}`)}
        </Text>
    );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm } });
