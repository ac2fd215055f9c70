import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Text } from "@/components/base";
import BuilderLeg from "./BuilderLeg";
import { isPlaying, legsByUrgency } from "./describe";
import SelectionRow from "./SelectionRow";

// A lost slip needs nothing more, however its other matches go.
const withoutNeeds = (slip) => ({ ...slip, selections: slip.selections.map((row) => ({ ...row, need: null })) });

/**
 * A slip's selections, those in play first, with builders grouped. `matchId` keeps one match's. Beyond `rows` legs,
 * only those in play are drawn and the rest are counted.
 */
export default function Legs({ slip, matchId, rows = Infinity, withOdds, onPress, style }) {
    const { t } = useTranslation("slips");
    const legs = legsByUrgency(slip.status === "lost" ? withoutNeeds(slip) : slip).filter(
        (leg) => !matchId || leg.matchId === matchId,
    );
    const shown = legs.filter((leg, index) => index < rows || leg.selections.some(isPlaying));
    const hidden = legs.slice(shown.length).flatMap((leg) => leg.selections).length;
    const shared = { showMatch: !matchId, onPress };

    return (
        <View style={[styles.legs, style]}>
            {shown.map((leg, index) => {
                const [first] = leg.selections;
                return leg.selections.length > 1 ? (
                    <BuilderLeg key={first.id ?? index} leg={leg} alone={slip.type === "builder"} {...shared} />
                ) : (
                    <SelectionRow key={first.id ?? index} selection={first} withOdds={withOdds} {...shared} />
                );
            })}
            {hidden > 0 && (
                <Text variant="label" tone="muted" align="center" style={styles.more}>
                    {t("card.more", { count: hidden })}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ legs: { gap: spacing.xs }, more: { paddingTop: spacing.xs } });
