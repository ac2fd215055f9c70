import { Text } from "@/components/base";
import Crop from "./Crop";

/** A scanned row as the slip has it: its `crop`, or else its pasted text. Other props go to the Crop. */
export default function PrintedRow({ row, crop, style, ...cropProps }) {
    if (crop) return <Crop crop={crop} style={style} {...cropProps} />;
    const text = [row.reading?.event, row.reading?.words].filter(Boolean).join("\n");
    if (!text) return null;
    return (
        <Text variant="monoSmall" tone="muted" style={style}>
            {text}
        </Text>
    );
}
