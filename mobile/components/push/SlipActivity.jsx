import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import { activityBackgroundTint, font, foregroundStyle, lineLimit, padding } from "@expo/ui/swift-ui/modifiers";

/** The Live Activity's layout. It runs in the widget extension, where only its arguments and @expo/ui exist. */
export default function SlipActivity(props, environment) {
    "widget";
    const palette = props.palette;

    const write = (text, size, weight, color) => (
        <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
    );

    const mark = <Image systemName="soccerball" size={15} color={palette.primary} />;
    const progress = write(props.progress, 15, "bold", palette.primary);
    const updated = write(props.updated, 12, "regular", environment.isStale ? palette.attention : palette.muted);
    const rows = (
        <VStack alignment="leading" spacing={4}>
            {props.rows.map((row, index) => (
                <HStack key={index} spacing={8}>
                    <Image systemName={row.symbol} size={17} color={row.color} />
                    <VStack alignment="leading" spacing={0}>
                        {write(row.label, 14, "semibold", row.state === "won" ? row.color : palette.text)}
                        {write(row.detail, 11, "regular", palette.muted)}
                    </VStack>
                    <Spacer />
                    {write(row.value, 15, "bold", row.color)}
                </HStack>
            ))}
        </VStack>
    );

    return {
        banner: (
            <VStack spacing={6} modifiers={[padding({ all: 14 }), activityBackgroundTint(palette.surface)]}>
                <HStack spacing={8}>
                    {write(props.title, 15, "semibold", palette.text)}
                    {progress}
                    <Spacer />
                    {updated}
                </HStack>
                {rows}
            </VStack>
        ),
        compactLeading: mark,
        compactTrailing: progress,
        minimal: progress,
        expandedLeading: progress,
        expandedTrailing: updated,
        expandedBottom: rows,
    };
}
