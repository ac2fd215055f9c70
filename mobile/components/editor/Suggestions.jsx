import { parseMarket } from "@novanta/rules/markets/codes.js";
import { selectionLabel, sideName } from "@novanta/rules/markets/labels.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { ListRow } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { haptics } from "@/utils/haptics";
import { betOf } from "./form/rows";
import { suggestionsFor } from "./form/suggestions";
import { getPickedTeamName, kickoffOf, teamsOf } from "./matchWords";

function wording(t, format) {
    const offer = (value, subtitle) => ({ icon: "auto-fix", title: t("offers.use", { value }), subtitle });
    const keep = (words, subtitle) => ({ icon: "format-quote-close", title: t("own.keep", { words }), subtitle });
    const label = (row) => selectionLabel(betOf(row), format.language);
    const describeSide = (row) =>
        row.pick === "X" && parseMarket(row.market).base === "handicap"
            ? t("offers.homeLine", { team: sideName(row, "home", format.language) })
            : getPickedTeamName(row, row.pick, format.language);
    return {
        match: ({ match }) => ({
            icon: "soccer",
            title: teamsOf(match),
            subtitle: `${match.league.name} · ${kickoffOf(match, format)}`,
        }),
        player(row) {
            const { side } = row.reading.candidates.players.find(({ id }) => id === row.playerId);
            return { icon: "account-outline", title: row.playerName, subtitle: row.match?.[side].name };
        },
        bet: (row) => offer(label(row), describeSide(row)),
        odds: (row) => offer(row.group ? row.groupOdds : row.odds, t("offers.likely")),
        normalTime: (row) => offer(label(row), t("offers.normalTime")),
        ownEvent: ({ eventName }) => keep(eventName, t("own.settle")),
        ownMarket: ({ pick }) => keep(pick, t("own.settle")),
        ownPlayer: ({ playerName }) => keep(playerName, t("own.player")),
    };
}

/** The candidates and likely values for the `field` that a row lacks, each taken with one tap. */
export default function Suggestions({ row, field, onTake, style }) {
    const { t } = useTranslation("editor");
    const format = useFormat();
    const suggestions = suggestionsFor(row, field, format.language);
    if (suggestions.length === 0) return null;
    const words = wording(t, format);

    function take(changes) {
        haptics.select();
        onTake(changes);
    }

    return (
        <View style={[styles.list, style]}>
            {suggestions.map(({ kind, changes }, index) => (
                <ListRow
                    key={index}
                    {...words[kind]({ ...row, ...changes })}
                    trailing={null}
                    onPress={() => take(changes)}
                    style={styles.suggestion}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.xs },
    suggestion: { paddingHorizontal: spacing.md, borderRadius: radius.field, backgroundColor: colors.primaryContainer },
});
