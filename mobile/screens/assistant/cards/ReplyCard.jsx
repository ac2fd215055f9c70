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

const MIN_TILE = 76;
const LETTER_WIDTH = 8;
const LINES = { bars: BarLine, ranking: RankLine, matches: MatchLine, slips: SlipLine };

/** A tile moves to the next line rather than break a word of its label. */
const roomFor = (label) =>
    Math.max(MIN_TILE, ...label.split(/[ -]/).map(({ length }) => length * LETTER_WIDTH + spacing.lg));

/** One card of a reply. The backend has already worded its labels and numbers. */
export default function ReplyCard({ card, language, style }) {
    const { fontScale } = useWindowDimensions();
    const { type, label, items } = card;
    const heading = label ? (
        <Text variant="label" tone="muted" style={styles.heading}>
            {label}
        </Text>
    ) : null;

    if (type === "bands") return <GoalBands bands={card} language={language} style={style} />;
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
                            style={{ minWidth: roomFor(tile.label) * fontScale }}
                        />
                    ))}
                </Row>
            </View>
        );
    }
    const Line = LINES[type];
    return Line ? (
        <View style={[type === "bars" && styles.stack, style]}>
            {items.map((item, at) => (
                <Line key={at} {...item} />
            ))}
        </View>
    ) : null;
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 }, stack: { gap: spacing.sm } });
