import { StyleSheet, View } from "react-native";
import { Icon, Text } from "@/components/base";
import LinkedLine from "./LinkedLine";

export default function SlipLine({ label, note, value, link, style }) {
    return (
        <LinkedLine link={link} value={value} style={style}>
            <Icon name="receipt-text-outline" tone="primary" />
            <View style={styles.names}>
                <Text variant="label">{label}</Text>
                <Text variant="caption" tone="muted" numberOfLines={2}>
                    {note}
                </Text>
            </View>
        </LinkedLine>
    );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
