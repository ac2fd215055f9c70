import { StyleSheet, View } from "react-native";
import { radius, spacing } from "@/assets/themes/theme";
import { Panel, Row, Skeleton } from "@/components/base";

const TILE_COUNT = 3;
const LABEL_WIDTHS = ["45%", "60%", "40%", "55%", "50%"];

/** A loading placeholder for a row of number tiles above a panel of bars. */
export default function FiguresSkeleton({ style }) {
    return (
        <View style={[styles.container, style]}>
            <Row>
                {Array.from({ length: TILE_COUNT }, (_, index) => (
                    <Skeleton key={index} height={76} style={styles.tile} />
                ))}
            </Row>
            <Panel style={styles.panel}>
                {LABEL_WIDTHS.map((width) => (
                    <View key={width} style={styles.bar}>
                        <Skeleton width={width} />
                        <Skeleton height={10} />
                    </View>
                ))}
            </Panel>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: spacing.md },
    tile: { flex: 1, borderRadius: radius.tile },
    panel: { gap: spacing.xl, paddingVertical: spacing.lg },
    bar: { gap: spacing.sm },
});
