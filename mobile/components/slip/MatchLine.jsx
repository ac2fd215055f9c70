import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row, Text } from "@/components/base";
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
        <Row wrap style={[styles.line, style]}>
            <Text variant="small" tone="muted" style={styles.shrink}>
                {match ? fixtureText(match) : eventName}
            </Text>
            {match ? (
                <Text variant="label" tone={playing ? "text" : "muted"}>
                    {whenText(match, { t, format })}
                </Text>
            ) : null}
            {playing && <PenaltyBadge penalty={match.penalty} />}
        </Row>
    );
}

const styles = StyleSheet.create({ line: { rowGap: 0 }, shrink: { flexShrink: 1 } });
