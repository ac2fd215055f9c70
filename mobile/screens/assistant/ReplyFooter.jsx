import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import { Icon, Row, Text, Touchable } from "@/components/base";
import { useOpenLink } from "./useOpenLink";

const UNCOUNTED_REPLY_KINDS = ["no_data", "locked"];

/** The reply's sample (`basis`) and its `link` to the related screen. */
export default function ReplyFooter({ reply: { kind, language, basis, link }, style }) {
    const { t } = useTranslation("assistant", { lng: language });
    const open = useOpenLink();
    const note = UNCOUNTED_REPLY_KINDS.includes(kind) ? t("notCounted") : basis;
    if (!note && !link) return null;

    return (
        <Row wrap spread style={style}>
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
    note: { flexShrink: 1 },
    link: { flexDirection: "row", alignItems: "center", minHeight: sizes.target, marginVertical: -spacing.sm },
});
