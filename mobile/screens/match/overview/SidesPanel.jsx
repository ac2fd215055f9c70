import { SIDES } from "@novanta/rules/match/timeline.js";
import { StyleSheet, View } from "react-native";
import SideKey from "@/components/analysis/SideKey";
import { Panel, Row } from "@/components/base";

/** Entries in their side's column, each in the order given, so that a new one moves no other. Nothing if there are none. */
export default function SidesPanel({ title, match, entries, children: renderEntry, style }) {
    if (entries.length === 0) return null;
    return (
        <Panel title={title} style={style}>
            <SideKey home={match.home.name} away={match.away.name} />
            <Row align="flex-start">
                {SIDES.map((side) => (
                    <View key={side} style={styles.column}>
                        {entries.filter((entry) => entry.side === side).map(renderEntry)}
                    </View>
                ))}
            </Row>
        </Panel>
    );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
