import { HELPLINES } from "@novanta/rules/helplines.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import { Row, Text, Touchable } from "@/components/base";
import { useGo } from "@/hooks/useGo";
import { callHelpline, helplineCountry } from "@/utils/helpline";

function SmallLink({ label, onPress }) {
    return (
        <Touchable role="link" onPress={onPress} style={styles.link}>
            <Text variant="caption" style={styles.underlined}>
                {label}
            </Text>
        </Touchable>
    );
}

/** "No bets are placed or accepted", the terms and a gambling helpline. `lead` is a screen's own small print. */
export default function Disclaimer({ lead, style }) {
    const { t } = useTranslation("account");
    const go = useGo();

    return (
        <View style={[styles.disclaimer, style]}>
            {lead ? (
                <Text variant="caption" tone="muted" align="center">
                    {lead}
                </Text>
            ) : null}
            <Text variant="caption" tone="muted" align="center">
                {t("disclaimer.noBets")}
            </Text>
            <Row wrap style={styles.links}>
                <SmallLink label={t("legal.terms.tab")} onPress={() => go("Legal", { page: "terms" })} />
                <SmallLink label={t("legal.privacy.tab")} onPress={() => go("Legal", { page: "privacy" })} />
                <SmallLink
                    label={t(`disclaimer.helpline.${helplineCountry}`, { number: HELPLINES[helplineCountry] })}
                    onPress={callHelpline}
                />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    disclaimer: { alignItems: "center" },
    // The negative margin offsets the outer links' padding, so that the row fits on one line at 320 pt.
    links: { alignSelf: "stretch", justifyContent: "center", gap: 0, marginHorizontal: -spacing.sm },
    link: { minHeight: sizes.target, paddingHorizontal: spacing.sm, justifyContent: "center" },
    underlined: { textDecorationLine: "underline" },
});
