import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { EmptyState, Icon, Panel, Row, Text } from "@/components/base";

const TOPICS = {
    teams: "shield-outline",
    players: "run-fast",
    matches: "whistle-outline",
    slips: "receipt-text-outline",
};

/** An empty chat says what can be asked. */
export default function Welcome({ style }) {
    const { t } = useTranslation("assistant");
    return (
        <EmptyState
            icon="creation"
            title={t("welcome.title")}
            message={t("welcome.message")}
            style={[styles.welcome, style]}
        >
            <Panel style={styles.topics}>
                {Object.entries(TOPICS).map(([topic, icon]) => (
                    <Row key={topic} gap="md">
                        <Icon name={icon} size={22} tone="primary" />
                        <View style={styles.words}>
                            <Text variant="label">{t(`welcome.${topic}.title`)}</Text>
                            <Text variant="small" tone="muted">
                                {t(`welcome.${topic}.text`)}
                            </Text>
                        </View>
                    </Row>
                ))}
            </Panel>
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    welcome: { paddingHorizontal: 0 },
    topics: { alignSelf: "stretch", marginTop: spacing.lg, gap: spacing.md },
    words: { flex: 1 },
});
