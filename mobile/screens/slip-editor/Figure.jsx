import { View } from "react-native";
import { Text } from "@/components/base";

/** A total that the editor works out, under its label. */
export default function Figure({ label, value, variant = "subheading", tone, style }) {
    return (
        <View accessible role="group" aria-label={`${label} ${value}`} style={style}>
            <Text variant="caption" tone="muted">
                {label}
            </Text>
            <Text variant={variant} tone={tone}>
                {value}
            </Text>
        </View>
    );
}
