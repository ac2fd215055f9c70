import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { radius, spacing } from "@/assets/themes/theme";
import { Button, Glass, Text } from "@/components/base";
import Overlay from "./Overlay";

export default function Dialog({ title, message, confirmLabel, cancelLabel, cancellable, destructive, answer, style }) {
    const { t } = useTranslation();
    const decline = () => answer(false);

    return (
        <Overlay label={title} onClose={decline} style={styles.stage}>
            <Glass style={[styles.dialog, style]}>
                <ScrollView contentContainerStyle={styles.content}>
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    {message ? <Text tone="muted">{message}</Text> : null}
                    <Button
                        label={confirmLabel ?? t("actions.ok")}
                        variant={destructive ? "danger" : "filled"}
                        onPress={() => answer(true)}
                        style={styles.confirm}
                    />
                    {cancellable && (
                        <Button label={cancelLabel ?? t("actions.cancel")} variant="outlined" onPress={decline} />
                    )}
                </ScrollView>
            </Glass>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    stage: { alignItems: "center", justifyContent: "center", padding: spacing.xl },
    dialog: { width: "100%", maxWidth: 380, maxHeight: "85%", borderRadius: radius.bar },
    content: { gap: spacing.sm, padding: spacing.xl - spacing.xs },
    confirm: { marginTop: spacing.md },
});
