import { StyleSheet } from "react-native";
import { alpha, colors, radius, spacing } from "@/assets/themes/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

/** A tinted line within a page. `children` follow the text. */
export default function Callout({ text, icon = "information-outline", tone = "info", children, style }) {
    useAnnouncement(tone === "lost" && text);

    return (
        <Row role="status" style={[styles.callout, { backgroundColor: alpha(colors[tone], 0.13) }, style]}>
            <Icon name={icon} size={18} tone={tone} />
            <Text variant="label" tone={tone} style={styles.text}>
                {text}
            </Text>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    callout: { paddingHorizontal: spacing.md, borderRadius: radius.tile },
    text: { flex: 1, paddingVertical: spacing.sm },
});
