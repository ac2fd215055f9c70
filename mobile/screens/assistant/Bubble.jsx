import { StyleSheet } from "react-native";
import { radius, spacing } from "@/assets/themes/theme";
import { Panel } from "@/components/base";
import { useCompactLayout } from "@/hooks/useCompactLayout";

/** The container of an assistant message. It takes the full width in the compact layout. */
export default function Bubble({ style, ...props }) {
    const isCompact = useCompactLayout();
    return <Panel style={[styles.bubble, !isCompact && styles.inset, style]} {...props} />;
}

const styles = StyleSheet.create({ bubble: { borderBottomLeftRadius: radius.sm }, inset: { marginRight: spacing.lg } });
