import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";

/** Chips on as many lines as they need. Their tall targets already keep the lines apart. */
export default function ChipWrap({ children, style }) {
    return <View style={[styles.wrap, style]}>{children}</View>;
}

const styles = StyleSheet.create({ wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm } });
