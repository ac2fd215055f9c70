import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Panel, Row, Skeleton } from "@/components/base";

// For each league, the widths of each match's two names.
const LEAGUES = [
    [
        [110, 84],
        [92, 124],
        [128, 96],
    ],
    [
        [100, 118],
        [86, 104],
    ],
];

export default function ListSkeleton() {
    return LEAGUES.map((matches, league) => (
        <Panel key={league} style={styles.league}>
            <Skeleton width={148} height={16} />
            {matches.map((names, match) => (
                <Row key={match} gap="xl">
                    <Skeleton width={40} />
                    <View style={styles.teams}>
                        {names.map((width) => (
                            <Row key={width}>
                                <Skeleton width={24} height={24} />
                                <Skeleton width={width} />
                            </Row>
                        ))}
                    </View>
                </Row>
            ))}
        </Panel>
    ));
}

const styles = StyleSheet.create({ league: { gap: spacing.xl }, teams: { gap: spacing.xs } });
