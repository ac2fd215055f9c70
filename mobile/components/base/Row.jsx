import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";

/** Children side by side. `gap` is a key of the theme's `spacing`, and `spread` pushes them apart. */
export default function Row({ gap = "sm", align = "center", spread = false, wrap = false, style, ...props }) {
    return (
        <View
            style={[
                styles.row,
                { gap: spacing[gap], alignItems: align },
                spread && styles.spread,
                wrap && styles.wrap,
                style,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
    spread: { justifyContent: "space-between" },
    wrap: { flexWrap: "wrap" },
});
