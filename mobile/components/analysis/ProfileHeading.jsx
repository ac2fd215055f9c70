import { StyleSheet, View } from "react-native";
import { Row, Text } from "@/components/base";

const MAX_HEADING_LENGTH = 18;

/** The header of a team or player. `children` wrap below `name` on a narrow screen; `trailing` never wraps. */
export default function ProfileHeading({ picture, name, notes, trailing, children, style }) {
    return (
        <Row gap="md" style={style}>
            {picture}
            <Row wrap spread gap="xs" style={styles.fill}>
                <View style={styles.names}>
                    <Text
                        role="heading"
                        aria-level={2}
                        variant={name.length > MAX_HEADING_LENGTH ? "subheading" : "heading"}
                        numberOfLines={2}
                    >
                        {name}
                    </Text>
                    {notes.filter(Boolean).map((note) => (
                        <Text key={note} variant="small" tone="muted">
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
