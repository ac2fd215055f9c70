import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { ListRow } from "@/components/base";
import { useDraft } from "@/hooks/useDraft";

/** The way back to a slip that was begun and not saved, if there is one. */
export default function DraftRow({ onPress, style }) {
    const { t } = useTranslation("editor");
    const { draft } = useDraft();
    if (!draft) return null;
    const size = t("draft.size", { count: draft.rows.length });
    return (
        <ListRow
            icon="history"
            title={t("draft.resume")}
            subtitle={size}
            onPress={onPress}
            style={[styles.row, style]}
        />
    );
}

const styles = StyleSheet.create({
    row: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radius.panel,
        borderWidth: 1,
        borderStyle: "dashed",
        borderColor: colors.outline,
        backgroundColor: colors.glass,
    },
});
