import { MAX_QUESTION_LENGTH } from "@novanta/rules/assistant.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, sizes, spacing } from "@/assets/themes/theme";
import { IconButton, Input, Row } from "@/components/base";

/** `closed` when the day's questions are used up. */
export default function Composer({ closed, busy, onAsk, style }) {
    const { t } = useTranslation("assistant");
    const [text, setText] = useState("");
    const [focused, setFocused] = useState(false);
    const canSend = !closed && !busy && text.trim() !== "";

    function send() {
        if (!canSend) return;
        onAsk(text.trim());
        setText("");
    }

    return (
        <Row style={style}>
            <Input
                aria-label={t("input.label")}
                placeholder={t(closed ? "input.closed" : "input.label")}
                value={text}
                editable={!closed}
                disabled={closed}
                maxLength={MAX_QUESTION_LENGTH}
                enterKeyHint="send"
                onChangeText={setText}
                onSubmitEditing={send}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={[styles.input, focused && styles.focused, closed && styles.closed]}
            />
            <IconButton icon="arrow-up" variant="filled" label={t("input.send")} disabled={!canSend} onPress={send} />
        </Row>
    );
}

const styles = StyleSheet.create({
    input: {
        minHeight: sizes.target + spacing.xxs,
        paddingLeft: spacing.lg,
        paddingRight: spacing.lg,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    closed: { borderColor: colors.hairline, backgroundColor: "transparent" },
});
