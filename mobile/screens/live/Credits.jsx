import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { Button, Row, Text } from "@/components/base";
import { statusQuery } from "@/interfaces/routes/status";

/** Who made the public data on show, under which licence, and what was changed. */
export default function Credits({ style }) {
    const { t, i18n } = useTranslation("live");
    const { data: credits = [] } = useQuery({ ...statusQuery, select: (status) => status.credits });

    return credits.map(({ source, title, authors, url, licence, licenceUrl, changes }) => (
        <View key={source} style={[styles.credit, style]}>
            <Text variant="caption" tone="muted" align="center">
                {t("origin.credit", { title, authors })} {changes?.[i18n.language]}
            </Text>
            <Row>
                <Button
                    compact
                    variant="text"
                    role="link"
                    label={t("origin.source")}
                    onPress={() => Linking.openURL(url)}
                />
                <Button
                    compact
                    variant="text"
                    role="link"
                    label={licence}
                    onPress={() => Linking.openURL(licenceUrl)}
                />
            </Row>
        </View>
    ));
}

const styles = StyleSheet.create({ credit: { alignItems: "center" } });
