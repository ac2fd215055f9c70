import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { ListRow, Text } from "@/components/base";

/** Ends a picker: keeps what was typed as it stands, or with nothing typed says that this can be done. */
export default function KeepWords({ text, consequence, onKeep, style }) {
    const { t } = useTranslation("editor");
    const words = text.trim();
    if (!words) {
        return (
            <Text variant="small" tone="muted" align="center" style={[styles.end, style]}>
                {t("own.hint")}
            </Text>
        );
    }
    return (
        <ListRow
            icon="format-quote-close"
            title={t("own.keep", { words })}
            subtitle={consequence}
            onPress={() => onKeep(words)}
            style={[styles.end, styles.keep, style]}
        />
    );
}

const styles = StyleSheet.create({
    end: { marginTop: spacing.md, paddingHorizontal: spacing.md },
    keep: { borderRadius: radius.field, borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline },
});
