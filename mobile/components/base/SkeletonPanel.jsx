import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import Divider from "./Divider";
import Panel from "./Panel";
import Row from "./Row";
import Skeleton from "./Skeleton";

const ROW_ICON_SIZE = 24;
const TITLE_WIDTHS = ["55%", "70%", "45%"];

function SkeletonRow({ iconSize, titleWidth }) {
    return (
        <Row gap="md">
            <Skeleton width={iconSize} height={iconSize} style={{ borderRadius: iconSize / 2 }} />
            <View style={styles.lines}>
                <Skeleton width={titleWidth} />
                <Skeleton width="35%" height={10} />
            </View>
        </Row>
    );
}

/** A loading placeholder for a panel of `rowCount` rows. `headerIconSize` adds a header row with an icon of that size. */
export default function SkeletonPanel({ rowCount, headerIconSize, style }) {
    return (
        <Panel style={[styles.panel, style]}>
            {headerIconSize ? (
                <>
                    <SkeletonRow iconSize={headerIconSize} titleWidth="50%" />
                    <Divider />
                </>
            ) : null}
            {Array.from({ length: rowCount }, (_, index) => (
                <SkeletonRow
                    key={index}
                    iconSize={ROW_ICON_SIZE}
                    titleWidth={TITLE_WIDTHS[index % TITLE_WIDTHS.length]}
                />
            ))}
        </Panel>
    );
}

const styles = StyleSheet.create({ panel: { gap: spacing.lg }, lines: { flex: 1, gap: spacing.sm } });
