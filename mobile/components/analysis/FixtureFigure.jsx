import { StyleSheet } from "react-native";
import { Row, Text } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";

/** A row of a FixtureCard: a `leading` icon, the label of `metric`, a `note` and the formatted `amount`. */
export default function FixtureFigure({ leading, metric, amount, note, style }) {
    const { label, value } = useFigures();
    return (
        <Row style={style}>
            {leading}
            <Row wrap spread gap="xs" style={styles.texts}>
                <Text variant="label">{label(metric)}</Text>
                <Text variant="caption" tone="muted">
                    {note}
                </Text>
            </Row>
            <Text variant="strong" tone="primary" align="right" style={styles.amount}>
                {value(metric, amount)}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({ texts: { flex: 1 }, amount: { minWidth: 42 } });
