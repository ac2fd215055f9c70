import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "@/assets/themes/theme";
import { Text, Touchable } from "@/components/base";
import { haptics } from "@/utils/haptics";

const HALF_GAP = 3;

/** A grid of choices, as on a bookmaker's board. A tile is `{ label, caption, selected, onPress }`. */
export default function Tiles({ tiles, columns, style }) {
    function press({ onPress }) {
        haptics.select();
        onPress();
    }

    return (
        <View style={[styles.grid, style]}>
            {tiles.map((tile) => (
                <View key={tile.label} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
                    <Touchable
                        selected={tile.selected}
                        onPress={() => press(tile)}
                        style={[styles.tile, tile.selected && styles.selected]}
                    >
                        <Text variant="strong" align="center" tone={tile.selected ? "onPrimaryContainer" : "text"}>
                            {tile.label}
                        </Text>
                        {tile.caption ? (
                            <Text variant="caption" tone="muted" align="center" numberOfLines={1}>
                                {tile.caption}
                            </Text>
                        ) : null}
                    </Touchable>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -HALF_GAP },
    cell: { padding: HALF_GAP },
    tile: {
        flexGrow: 1,
        justifyContent: "center",
        minHeight: sizes.button,
        padding: spacing.xs + spacing.xxs,
        borderRadius: radius.tile,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.surfaceContainerHigh,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
});
