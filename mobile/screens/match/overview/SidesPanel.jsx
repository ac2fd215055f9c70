import { SIDES } from "@novanta/rules/match/timeline.js";
import { StyleSheet, View } from "react-native";
import SideKey from "@/components/analysis/SideKey";
import { Panel, Row } from "@/components/base";
import { useCompactLayout } from "@/hooks/useCompactLayout";

/**
 * Renders `entries` in one column per side, or in a single column in the compact layout. Their order is preserved, so
 * an appended entry moves no other.
 */
export default function SidesPanel({ title, match, entries, children: renderEntry, style }) {
    const isCompact = useCompactLayout();
    if (entries.length === 0) return null;
    return (
        <Panel title={title} style={style}>
            <SideKey home={match.home.name} away={match.away.name} />
            {isCompact ? (
                <View>{entries.map(renderEntry)}</View>
            ) : (
                <Row align="flex-start">
                    {SIDES.map((side) => (
                        <View key={side} style={styles.column}>
                            {entries.filter((entry) => entry.side === side).map(renderEntry)}
                        </View>
                    ))}
                </Row>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
