import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import { Icon, Row, Text, Touchable } from "@/components/base";
import { useOpenLink } from "./useOpenLink";

const SAYS_IT_WAS_FREE = ["no_data", "locked"];

/** What the numbers are drawn from, and the screen that holds more of them. */
export default function ReplyFooter({ reply: { kind, language, basis, link }, style }) {
    const { t } = useTranslation("assistant", { lng: language });
    const open = useOpenLink();
    const note = SAYS_IT_WAS_FREE.includes(kind) ? t("notCounted") : basis;
    if (!note && !link) return null;

    return (
        <Row spread style={style}>
            <Text variant="small" tone="muted" style={styles.note}>
                {note}
            </Text>
            {link ? (
                <Touchable onPress={() => open(link)} style={styles.link}>
                    <Text variant="label" tone="primary">
                        {t(`open.${link.kind}`)}
                    </Text>
                    <Icon name="chevron-right" size={16} tone="primary" />
                </Touchable>
            ) : null}
        </Row>
    );
}

const styles = StyleSheet.create({
    note: { flex: 1 },
    link: { flexDirection: "row", alignItems: "center", minHeight: sizes.target, marginVertical: -spacing.sm },
});
