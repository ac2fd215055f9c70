import { StyleSheet } from "react-native";
import { radius, spacing } from "@/assets/themes/theme";
import { Panel } from "@/components/base";

/** A panel on the assistant's side of the chat. */
export default function Bubble({ style, ...props }) {
    return <Panel style={[styles.bubble, style]} {...props} />;
}

const styles = StyleSheet.create({ bubble: { marginRight: spacing.lg, borderBottomLeftRadius: radius.sm } });
