import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Icon, Panel, Row, Text } from "@/components/base";
import Sheet from "@/components/modals/Sheet";
import { useGo } from "@/hooks/useGo";
import DraftRow from "./DraftRow";

const WAYS = [
    { name: "scan", icon: "line-scan", screen: "Scan", highlight: true },
    { name: "manual", icon: "pencil-outline", screen: "SlipEditor" },
];

export default function NewSlipButton({ style }) {
    const { t } = useTranslation("slips");
    const go = useGo();
    const [open, setOpen] = useState(false);

    function choose(screen) {
        setOpen(false);
        go(screen);
    }

    return (
        <>
            <Button
                variant="floating"
                icon="line-scan"
                label={t("new.button")}
                onPress={() => setOpen(true)}
                style={style}
            />
            <Sheet visible={open} title={t("new.title")} onClose={() => setOpen(false)}>
                <DraftRow onPress={() => choose("SlipEditor")} />
                <Row align="stretch">
                    {WAYS.map(({ name, icon, screen, highlight }) => (
                        <Panel key={name} highlight={highlight} onPress={() => choose(screen)} style={styles.way}>
                            <Icon name={icon} size={32} tone="primary" style={styles.icon} />
                            <Text variant="figure">{t(`new.${name}`)}</Text>
                            <Text variant="small" tone="muted">
                                {t(`new.${name}Hint`)}
                            </Text>
                        </Panel>
                    ))}
                </Row>
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    way: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.lg },
    icon: { marginBottom: spacing.md },
});
