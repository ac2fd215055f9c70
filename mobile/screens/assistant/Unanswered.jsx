import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Icon, Row, Skeleton, Text } from "@/components/base";
import { wordError } from "@/utils/i18n";
import Bubble from "./Bubble";

/** Stands where the reply will be: its shape while it travels, or why it failed. */
export default function Unanswered({ error, onRetry, style }) {
    const { t } = useTranslation("assistant");
    if (!error) {
        return (
            <Bubble accessible role="progressbar" aria-label={t("thinking")} style={style}>
                <Skeleton />
                <Skeleton width="60%" />
            </Bubble>
        );
    }
    return (
        <Bubble tone="lost" role="alert" style={style}>
            <Row align="flex-start">
                <Icon name="alert-circle-outline" tone="lost" />
                <Text style={styles.message}>{wordError(error)}</Text>
            </Row>
            <Button
                compact
                variant="outlined"
                icon="refresh"
                label={t("askAgain")}
                onPress={onRetry}
                style={styles.retry}
            />
        </Bubble>
    );
}

const styles = StyleSheet.create({ message: { flex: 1 }, retry: { alignSelf: "flex-start" } });
