import { hasStarted } from "@novanta/rules/match/clock.js";
import { SIDES } from "@novanta/rules/match/timeline.js";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Divider, Panel, Row, Text } from "@/components/base";
import FormStrip from "@/components/entities/FormStrip";
import Monogram from "@/components/entities/Monogram";
import MatchMinute from "@/components/match/MatchMinute";
import { useGo } from "@/hooks/useGo";

/** A fixture that opens at `tab`. `corner` faces its league, and `children` are the numbers beneath the teams. */
export default function FixtureCard({ match, form, tab = "analysis", corner, children, style }) {
    const go = useGo();
    const goals = { home: match.scoreH, away: match.scoreA };

    return (
        <Panel onPress={() => go("Match", { matchId: match.id, tab })} style={[styles.card, style]}>
            <Row>
                <MatchMinute match={match} />
                <Text variant="small" tone="muted" numberOfLines={1} style={styles.fill}>
                    {match.league.name}
                </Text>
                {corner}
            </Row>
            {SIDES.map((side) => (
                <Row key={side}>
                    <Monogram id={match[side].id} name={match[side].name} />
                    <Text variant="strong" numberOfLines={1} style={styles.fill}>
                        {match[side].name}
                    </Text>
                    {form && <FormStrip form={form[side]} size={19} />}
                    {hasStarted(match) && (
                        <Text variant="figure" align="right" style={styles.goals}>
                            {goals[side]}
                        </Text>
                    )}
                </Row>
            ))}
            {children && <Divider />}
            {children}
        </Panel>
    );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm }, fill: { flex: 1 }, goals: { minWidth: 18 } });
