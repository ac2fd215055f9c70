import { LONGEST_SCAN_TEXT } from "@novanta/rules/slips/scan-limits.js";
import { getStringAsync } from "expo-clipboard";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing, type } from "@/assets/themes/theme";
import { Button, Chip, Input, Panel } from "@/components/base";

export default function PasteForm({ text, onChange, onRead, onLeave, style }) {
    const { t } = useTranslation("editor");
    const input = useRef(null);

    // With the clipboard refused or empty, the field is left ready for the system's own Paste.
    async function paste() {
        const copied = await getStringAsync().catch(() => "");
        if (copied) onChange(`${text}\n${copied}`.trim().slice(0, LONGEST_SCAN_TEXT));
        else input.current.focus();
    }

    return (
        <View style={[styles.form, style]}>
            <Panel
                title={t("scan.text")}
                note={<Chip icon="content-paste" label={t("scan.clipboard")} onPress={paste} />}
            >
                <Input
                    ref={input}
                    multiline
                    aria-label={t("scan.text")}
                    placeholder={t("scan.textExample")}
                    value={text}
                    onChangeText={onChange}
                    autoCorrect={false}
                    maxLength={LONGEST_SCAN_TEXT}
                    style={styles.text}
                />
            </Panel>
            <Button icon="line-scan" label={t("scan.read")} disabled={!text.trim()} onPress={onRead} />
            <Button variant="text" label={t("actions.cancel")} onPress={onLeave} />
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: spacing.md },
    text: {
        ...type.mono,
        minHeight: 220,
        maxHeight: 220,
        padding: spacing.md,
        borderRadius: radius.field,
        backgroundColor: colors.surface,
        textAlignVertical: "top",
    },
});
