import { FEATURES } from "@novanta/rules/access.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { alpha, colors, radius, spacing } from "@/assets/themes/theme";
import { Icon, Panel, Row, Text } from "@/components/base";

const COMPARED = ["slips", "matchAnalysis", "assistant", "cornersAndCards", "playerSignals", "leaderboards"];
const FEATURE_OF_REASON = { unlock_limit: "matchAnalysis", question_limit: "assistant" };
const TIER_LOOKS = { free: { variant: "small", tone: "muted" }, premium: { variant: "label", tone: "primary" } };
const ROOMY_WIDTH = 375;
const TIERS = Object.keys(TIER_LOOKS);

function Allowance({ feature, tier }) {
    const { t } = useTranslation("billing");
    const { [tier]: allowance, free } = FEATURES[feature];
    const look = TIER_LOOKS[tier];

    if (typeof free === "number") {
        return (
            <Text align="center" {...look}>
                {allowance === true ? t("compare.all") : t("compare.aDay", { limit: allowance })}
            </Text>
        );
    }
    return (
        <Icon
            name={allowance ? "check" : "minus"}
            size={16}
            tone={look.tone}
            label={t(allowance ? "compare.included" : "compare.excluded")}
        />
    );
}

/** Drawn from the table that the backend enforces. The row behind `reason` stands out. */
export default function Comparison({ reason, style }) {
    const { t } = useTranslation("billing");
    const nameVariant = useWindowDimensions().width < ROOMY_WIDTH ? "caption" : "body";
    return (
        <Panel role="table" aria-label={t("compare.title")} style={[styles.table, style]}>
            <Row role="row" gap="xxs" style={styles.row}>
                <View role="cell" style={styles.name} />
                {TIERS.map((tier) => (
                    <View key={tier} role="columnheader" style={styles.cell}>
                        <Text {...TIER_LOOKS[tier]} numberOfLines={1} adjustsFontSizeToFit>
                            {t(`compare.${tier}`)}
                        </Text>
                    </View>
                ))}
            </Row>
            {COMPARED.map((feature) => (
                <Row
                    key={feature}
                    role="row"
                    gap="xxs"
                    style={[styles.row, FEATURE_OF_REASON[reason] === feature && styles.marked]}
                >
                    <Text role="rowheader" variant={nameVariant} style={styles.name}>
                        {t(`compare.features.${feature}`)}
                    </Text>
                    {TIERS.map((tier) => (
                        <View key={tier} role="cell" style={styles.cell}>
                            <Allowance feature={feature} tier={tier} />
                        </View>
                    ))}
                </Row>
            ))}
        </Panel>
    );
}

const styles = StyleSheet.create({
    table: { gap: 0, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
    row: { paddingVertical: spacing.xs, paddingLeft: spacing.sm, paddingRight: spacing.xs, borderRadius: radius.sm },
    marked: { backgroundColor: alpha(colors.primary, 0.12) },
    name: { flex: 1 },
    cell: { width: 78, alignItems: "center" },
});
