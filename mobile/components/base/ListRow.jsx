import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A line of a list: `icon` or `leading`, a title over a subtitle, then `value` and `trailing` (or a chevron). */
export default function ListRow({ title, subtitle, icon, tone, leading, value, trailing, onPress, style, ...props }) {
    const Container = onPress ? Touchable : View;
    const chevron = onPress ? <Icon name="chevron-right" tone="muted" /> : null;

    return (
        <Container onPress={onPress} style={[styles.row, style]} {...props}>
            {icon ? <Icon name={icon} size={22} tone={tone ?? "primary"} /> : leading}
            <View style={styles.texts}>
                <Text variant="strong" tone={tone}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="small" tone="muted">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {value != null && (
                <Text variant="small" tone="muted">
                    {value}
                </Text>
            )}
            {trailing === undefined ? chevron : trailing}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: sizes.target,
        paddingVertical: spacing.xs + spacing.xxs,
    },
    texts: { flex: 1 },
});
