import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Panel, Text } from "@/components/base";

/** The rows that an import leaves out, each with its cause. */
export default function Problems({ problems, skipped, style }) {
    const { t } = useTranslation("performance");
    if (skipped === 0) return null;

    return (
        <Panel tone="attention" icon="alert-outline" title={t("import.skipped", { count: skipped })} style={style}>
            {problems.map(({ sheet, row, cause, column, value }) => (
                <View key={`${sheet} ${row}`}>
                    <Text variant="label" tone="attention">
                        {[sheet, t("import.row", { row })].filter(Boolean).join(" · ")}
                    </Text>
                    <Text variant="small">{t(`import.causes.${cause}`, { column, value })}</Text>
                </View>
            ))}
            {skipped > problems.length && (
                <Text variant="label">{t("import.more", { count: skipped - problems.length })}</Text>
            )}
            <Text variant="small" tone="muted">
                {t("import.skippedHint")}
            </Text>
        </Panel>
    );
}
