import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { Badge, Row, Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import MatchLine from "./MatchLine";
import SelectionRow from "./SelectionRow";

/** Selections on one match that share a price. `alone` omits the frame and price, for a slip of type builder. */
export default function BuilderLeg({ leg, alone, showMatch, onPress, style }) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const isVoid = leg.result === "void";

    return (
        <View style={[styles.leg, !alone && styles.boxed, style]}>
            {!alone && (
                <Row wrap gap="xs">
                    <Badge icon="link-variant" label={t("types.builder")} />
                    {leg.banker && <Badge icon="pin" tone="primary" label={t("row.banker")} />}
                    {isVoid && <Badge tone="muted" label={t("states.void")} />}
                    <Text variant="mono" tone="muted" align="right" style={[styles.odds, isVoid && styles.struck]}>
                        {format.odds(leg.odds)}
                    </Text>
                </Row>
            )}
            {showMatch && <MatchLine selection={leg.selections[0]} style={styles.match} />}
            {leg.selections.map((selection, index) => (
                <SelectionRow
                    key={selection.id ?? index}
                    selection={{ ...selection, odds: null, banker: false }}
                    showMatch={false}
                    onPress={onPress}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    leg: { gap: spacing.xxs },
    boxed: {
        marginVertical: spacing.xxs,
        padding: spacing.sm,
        borderRadius: radius.field,
        backgroundColor: colors.glass,
    },
    match: { marginVertical: spacing.xs },
    odds: { flexGrow: 1 },
    struck: { textDecorationLine: "line-through" },
});
