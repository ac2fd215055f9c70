import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import { Icon, Text, Touchable } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";

function LeagueHeading({ groupKey, name, country, collapsed, total, onToggle, style }) {
    const { t } = useTranslation("live");
    const format = useFormat();

    return (
        <Touchable aria-expanded={!collapsed} onPress={() => onToggle(groupKey)} style={[styles.heading, style]}>
            <Text variant="strong" numberOfLines={1} style={styles.name}>
                {name}
                {country ? <Text variant="small" tone="muted">{` · ${format.country(country)}`}</Text> : null}
            </Text>
            {collapsed && (
                <Text variant="caption" tone="muted">
                    {t("matches", { count: total })}
                </Text>
            )}
            <Icon name={collapsed ? "chevron-down" : "chevron-up"} size={18} tone="muted" />
        </Touchable>
    );
}

export default memo(LeagueHeading);

const styles = StyleSheet.create({
    heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.target },
    name: { flex: 1 },
});
