import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/assets/themes/theme";
import { Icon, Row } from "@/components/base";

/** A dot for a day with matches, and a slip for one on the user's slips. */
export default function DayMarks({ hasMatches, hasSlips, selected, style }) {
    return (
        <Row gap="xxs" style={[styles.marks, style]}>
            {hasMatches && (
                <View style={[styles.dot, { backgroundColor: selected ? colors.onPrimary : colors.primary }]} />
            )}
            {hasSlips && <Icon name="receipt-text" size={11} tone={selected ? "onPrimary" : "info"} />}
        </Row>
    );
}

const styles = StyleSheet.create({ marks: { height: 12 }, dot: { width: 5, height: 5, borderRadius: radius.pill } });
