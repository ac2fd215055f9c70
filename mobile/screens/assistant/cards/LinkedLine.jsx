import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "@/assets/themes/theme";
import { Text, Touchable } from "@/components/base";
import { useOpenLink } from "../useOpenLink";

/** A row of a card that ends in its `value` and opens its `link`. */
export default function LinkedLine({ link, value, tone, children, style }) {
    const open = useOpenLink();
    const Container = link ? Touchable : View;
    return (
        <Container onPress={link ? () => open(link) : undefined} style={[styles.line, style]}>
            {children}
            {value ? (
                <Text variant="mono" tone={tone} align="right" style={styles.value}>
                    {value}
                </Text>
            ) : null}
        </Container>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.target,
        paddingVertical: spacing.xs + spacing.xxs,
        borderTopWidth: 1,
        borderTopColor: colors.hairline,
    },
    value: { minWidth: 38 },
});
