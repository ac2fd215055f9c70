import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, sizes, spacing } from "@/assets/themes/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Input from "./Input";
import Row from "./Row";

export default function SearchField({ label, value, onChangeText, style, ...props }) {
    const { t } = useTranslation();
    const [focused, setFocused] = useState(false);

    return (
        <Row style={[styles.box, focused && styles.focused, style]}>
            <Icon name="magnify" tone="muted" />
            <Input
                role="searchbox"
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                maxLength={80}
                style={styles.input}
                {...props}
            />
            {value ? (
                <IconButton
                    icon="close-circle"
                    variant="plain"
                    tone="muted"
                    label={t("actions.clear")}
                    onPress={() => onChangeText("")}
                />
            ) : null}
        </Row>
    );
}

const styles = StyleSheet.create({
    box: {
        paddingLeft: spacing.gutter,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    input: { minHeight: sizes.target },
});
