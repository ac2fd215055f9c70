import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Bar, Row, Text } from "@/components/base";

export default function BarLine({ label, note, value, share, norm, style }) {
    return (
        <View style={[styles.line, style]}>
            <Row spread align="flex-end">
                <Text variant="label" style={styles.label}>
                    {label}
                    <Text variant="small" tone="muted">{` · ${note}`}</Text>
                </Text>
                <Text variant="strong">{value}</Text>
            </Row>
            <Bar value={share} baseline={norm} max={1} />
        </View>
    );
}

const styles = StyleSheet.create({ line: { gap: spacing.xs }, label: { flex: 1 } });
