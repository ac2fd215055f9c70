import { StyleSheet, View, useWindowDimensions } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { NumberTile, Row, Text } from "@/components/base";
import { variantFor } from "@/components/base/NumberTile";
import FormStrip from "@/components/entities/FormStrip";
import GoalBands from "@/components/entities/GoalBands";
import BarLine from "./BarLine";
import MatchLine from "./MatchLine";
import RankLine from "./RankLine";
import SlipLine from "./SlipLine";

const MIN_TILE_WIDTH = 76;
const CHARACTER_WIDTH = 8.5;
const LINES = { bars: BarLine, ranking: RankLine, matches: MatchLine, slips: SlipLine };

/** Estimates the tile width that fits the longest word of `label` on one line. */
const getMinTileWidth = (label) =>
    Math.max(MIN_TILE_WIDTH, ...label.split(/[ -]/).map(({ length }) => length * CHARACTER_WIDTH + spacing.lg));

/** One card of a reply. Its labels and numbers arrive localised from the backend. */
export default function ReplyCard({ card, language, style }) {
    const { fontScale } = useWindowDimensions();
    const { type, label, items } = card;
    const heading = label ? (
        <Text variant="label" tone="muted" style={styles.heading}>
            {label}
        </Text>
    ) : null;

    if (type === "bands")
        return (
            <View style={style}>
                {heading}
                <GoalBands bands={card} language={language} />
            </View>
        );
    if (type === "form")
        return (
            <Row spread style={style}>
                {heading}
                <FormStrip form={card.results} />
            </Row>
        );
    if (type === "tiles") {
        const variant = variantFor(...items.map(({ value }) => value));
        return (
            <View style={[styles.stack, style]}>
                {heading}
                <Row wrap>
                    {items.map((tile) => (
                        <NumberTile
                            key={tile.label}
                            {...tile}
                            variant={variant}
                            style={{ minWidth: getMinTileWidth(tile.label) * fontScale }}
                        />
                    ))}
                </Row>
            </View>
        );
    }
    const Line = LINES[type];
    return Line ? (
        <View style={[type === "bars" && styles.stack, style]}>
            {items.map((item, index) => (
                <Line key={index} {...item} />
            ))}
        </View>
    ) : null;
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 }, stack: { gap: spacing.sm } });
