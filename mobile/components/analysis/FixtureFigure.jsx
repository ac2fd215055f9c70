import { StyleSheet } from "react-native";
import { Icon, Row, Text } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";

/** A line of a FixtureCard: a metric, a `note` to weigh it by, and its `amount`. */
export default function FixtureFigure({ icon, metric, amount, note, style }) {
    const { label, value } = useFigures();
    return (
        <Row style={style}>
            <Icon name={icon} size={16} tone="primary" />
            <Text variant="label" style={styles.label}>
                {label(metric)}
            </Text>
            <Text variant="caption" tone="muted">
                {note}
            </Text>
            <Text variant="strong" tone="primary" align="right" style={styles.amount}>
                {value(metric, amount)}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({ label: { flex: 1 }, amount: { minWidth: 42 } });
