import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Badge, Text } from "@/components/base";

/** "Complete this", and why the row lacks that `field`. */
export default function Flag({ row, field, style }) {
    const { t } = useTranslation("editor");
    const cause = row.reading?.causes[field];
    const subject = field === "groupOdds" ? "odds" : field;
    return (
        <View style={[styles.flag, style]}>
            <Badge icon="alert" tone="attention" label={t("row.complete")} />
            <Text variant="small" tone="muted">
                {t([`causes.${subject}.${cause}`, `causes.${cause}`, `causes.${subject}.empty`])}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    flag: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: spacing.sm,
        rowGap: spacing.xs,
        paddingVertical: spacing.xxs,
    },
});
