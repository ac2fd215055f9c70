import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Icon, Panel, Row, Text } from "@/components/base";
import { useGate } from "@/hooks/useGate";
import { useGo } from "@/hooks/useGo";

const TOOLS = [
    { feature: "leaderboards", screen: "Leaderboards", icon: "podium" },
    { feature: "filters", screen: "Filters", icon: "tune-variant" },
];

export default function Tools({ style }) {
    const { t } = useTranslation("analysis");
    const { allows } = useGate();
    const go = useGo();

    return (
        <Row align="stretch" style={style}>
            {TOOLS.map(({ feature, screen, icon }) => (
                <Panel key={feature} highlight onPress={() => go(screen)} style={styles.tool}>
                    <Row spread>
                        <Icon name={icon} size={24} tone="onPrimaryContainer" />
                        {allows(feature) ? (
                            <Icon name="chevron-right" tone="muted" />
                        ) : (
                            <Icon name="lock" size={16} tone="attention" label={t("premium.partOf")} />
                        )}
                    </Row>
                    <View>
                        <Text variant="strong">{t(`${feature}.title`)}</Text>
                        <Text variant="caption" tone="muted">
                            {t(`${feature}.hint`)}
                        </Text>
                    </View>
                </Panel>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({ tool: { flex: 1, gap: spacing.xs } });
