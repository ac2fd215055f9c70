import { StyleSheet } from "react-native";
import FieldFrame from "./FieldFrame";
import Icon from "./Icon";
import Text from "./Text";

/** Looks like a Field, and opens a picker with `onPress`. */
export default function PickerField({ label, value, placeholder = "", ...frame }) {
    return (
        <FieldFrame role="button" aria-label={`${label}: ${value || placeholder}`} label={label} {...frame}>
            <Text variant="subheading" tone={value ? "text" : "outline"} numberOfLines={2} style={styles.value}>
                {value || placeholder}
            </Text>
            <Icon name="chevron-down" size={18} tone="muted" />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
