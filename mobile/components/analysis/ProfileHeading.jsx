import { StyleSheet, View } from "react-native";
import { Row, Text } from "@/components/base";

const LONG_NAME = 18;

/** Whose profile this is. `children` face the name, or drop below it on a narrow phone; `trailing` never drops. */
export default function ProfileHeading({ picture, name, notes, trailing, children, style }) {
    return (
        <Row gap="md" style={style}>
            {picture}
            <Row wrap spread gap="xs" style={styles.fill}>
                <View style={styles.names}>
                    <Text
                        role="heading"
                        aria-level={2}
                        variant={name.length > LONG_NAME ? "subheading" : "heading"}
                        numberOfLines={2}
                    >
                        {name}
                    </Text>
                    {notes.filter(Boolean).map((note) => (
                        <Text key={note} variant="small" tone="muted" numberOfLines={1}>
                            {note}
                        </Text>
                    ))}
                </View>
                {children}
            </Row>
            {trailing}
        </Row>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, names: { maxWidth: "100%" } });
