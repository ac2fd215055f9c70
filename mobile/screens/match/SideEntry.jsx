import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/assets/themes/theme";
import { Text, Touchable } from "@/components/base";
import { useGo } from "@/hooks/useGo";

/** A `mark`, `title` and `notes`, right-aligned when `mirrored`. A tap opens `player`, if given. */
export default function SideEntry({ mark, player, title, notes, mirrored = false, style }) {
    const go = useGo();
    const Container = player ? Touchable : View;
    const align = mirrored ? "right" : "left";
    const note = notes.filter(Boolean).join(" · ");
    const open = player ? () => go("Player", { playerId: player.id }) : undefined;

    return (
        <Container onPress={open} style={[styles.entry, mirrored && styles.mirrored, style]}>
            {mark}
            <View style={styles.texts}>
                <Text variant="label" align={align}>
                    {title}
                </Text>
                {note ? (
                    <Text variant="caption" tone="muted" align={align}>
                        {note}
                    </Text>
                ) : null}
            </View>
        </Container>
    );
}

const styles = StyleSheet.create({
    entry: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.target,
        paddingVertical: spacing.xs,
    },
    mirrored: { flexDirection: "row-reverse" },
    texts: { flex: 1 },
});
