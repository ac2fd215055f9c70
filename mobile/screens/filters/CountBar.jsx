import { MAX_PRESET_NAME } from "@novanta/rules/stats/filters.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, IconButton, Row, Text } from "@/components/base";
import NameSheet from "@/components/modals/NameSheet";
import { useDialog } from "@/context/dialog";

/** How many fixtures pass, beside the way to save these thresholds, or to rename and delete their preset. */
export default function CountBar({ found, presets: { current, canSave, name, remove }, style }) {
    const { t } = useTranslation("analysis");
    const { confirm } = useDialog();
    const [naming, setNaming] = useState(false);

    async function askToDelete() {
        const title = t("presets.deleteTitle", { name: current.name });
        if (await confirm({ title, confirmLabel: t("actions.delete"), destructive: true })) remove(current.id);
    }

    return (
        <Row style={style}>
            <View role="status" aria-live="polite" style={styles.count}>
                {found && (
                    <>
                        <Text variant="figure" tone="primary">
                            {t("matches", { count: found.count })}
                        </Text>
                        <Text variant="caption" tone="muted">
                            {t("filters.outOf", { total: found.considered })}
                        </Text>
                    </>
                )}
            </View>
            {current ? (
                <>
                    <IconButton icon="pencil-outline" label={t("presets.rename")} onPress={() => setNaming(true)} />
                    <IconButton
                        icon="trash-can-outline"
                        tone="lost"
                        label={t("presets.delete")}
                        onPress={askToDelete}
                    />
                </>
            ) : (
                <Button
                    compact
                    icon="bookmark-plus-outline"
                    label={t("presets.save")}
                    disabled={!canSave}
                    onPress={() => setNaming(true)}
                />
            )}
            {naming && (
                <NameSheet
                    title={current ? t("presets.rename") : t("presets.save")}
                    label={t("presets.name")}
                    current={current?.name ?? ""}
                    maxLength={MAX_PRESET_NAME}
                    faultOf={(text) => !text && t("presets.unnamed")}
                    onSave={name}
                    onClose={() => setNaming(false)}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({ count: { flex: 1 } });
