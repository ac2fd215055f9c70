import { StyleSheet } from "react-native";
import { Icon, Row, Text } from "@/components/base";
import { SIDE_TONES } from "@/utils/sides";

/** Says whose the left and the right of a comparison are. */
export default function SideKey({ home, away, style }) {
    return (
        <Row spread style={style}>
            {Object.entries({ home, away }).map(([side, label]) => (
                <Row key={side} gap="xs" style={[styles.shrink, side === "away" && styles.mirrored]}>
                    <Icon name="circle" size={10} tone={SIDE_TONES[side]} />
                    <Text variant="small" tone="muted" numberOfLines={1} style={styles.shrink}>
                        {label}
                    </Text>
                </Row>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 }, mirrored: { flexDirection: "row-reverse" } });
