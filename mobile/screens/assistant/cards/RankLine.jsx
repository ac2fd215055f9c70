import { StyleSheet, View } from "react-native";
import { Bar, Text } from "@/components/base";
import LinkedLine from "./LinkedLine";

export default function RankLine({ rank, name, note, value, share, link, style }) {
    return (
        <LinkedLine link={link} value={value} style={style}>
            <Text variant="monoSmall" tone={rank === 1 ? "primary" : "muted"}>
                {rank}
            </Text>
            <View style={styles.names}>
                <Text variant="strong">{name}</Text>
                {note ? (
                    <Text variant="caption" tone="muted">
                        {note}
                    </Text>
                ) : null}
            </View>
            <Bar value={share} max={1} style={styles.bar} />
        </LinkedLine>
    );
}

const styles = StyleSheet.create({ names: { flex: 1 }, bar: { width: "26%" } });
