import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Text } from "@/components/base";
import PenaltyBadge from "@/components/match/PenaltyBadge";
import { useFormat } from "@/hooks/useFormat";
import { fixtureText, isPlaying, whenText } from "./describe";

/** A selection's match: the score, the minute or the kick-off, and a penalty in play. */
export default function MatchLine({ selection, style }) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const { match, eventName } = selection;
    const playing = isPlaying(selection);

    return (
        <View style={[styles.line, style]}>
            <Text variant="small" tone="muted" style={styles.shrink}>
                {match ? fixtureText(match) : eventName}
            </Text>
            {match ? (
                <Text variant="label" tone={playing ? "text" : "muted"}>
                    {whenText(match, { t, format })}
                </Text>
            ) : null}
            {playing && <PenaltyBadge penalty={match.penalty} />}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
    shrink: { flexShrink: 1 },
});
