import { useContext, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { alpha, colors, radius, sizes, spacing } from "@/assets/themes/theme";
import { haptics } from "@/utils/haptics";
import { ChipRowContext } from "./ChipRow";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A toggle when `selected` is defined, otherwise a small button. Its touch target is taller than its outline. */
export default function Chip({
    label,
    selected,
    icon,
    iconTone,
    trailingIcon,
    onPress,
    disabled = false,
    style,
    ...props
}) {
    const tone = selected ? "onPrimaryContainer" : "text";
    const scrollToChip = useContext(ChipRowContext);
    const layout = useRef(null);

    useEffect(() => {
        if (selected) scrollToChip?.(layout.current);
    }, [selected, scrollToChip]);

    function handleLayout({ nativeEvent }) {
        layout.current = nativeEvent.layout;
        if (selected) scrollToChip?.(layout.current);
    }

    function handlePress() {
        haptics.select();
        onPress();
    }

    return (
        <Touchable
            selected={selected}
            disabled={disabled}
            onPress={handlePress}
            onLayout={handleLayout}
            style={[styles.target, disabled && styles.disabled, style]}
            {...props}
        >
            <View style={[styles.pill, selected && styles.selected]}>
                {icon ? <Icon name={icon} size={icon === "circle" ? 11 : 16} tone={iconTone ?? tone} /> : null}
                <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
                    {label}
                </Text>
                {trailingIcon ? <Icon name={trailingIcon} size={16} tone={tone} /> : null}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.target, minWidth: sizes.target, maxWidth: "100%", justifyContent: "center" },
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
        minHeight: 34,
        paddingHorizontal: spacing.md,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.glass,
    },
    selected: { backgroundColor: colors.primaryContainer, borderColor: alpha(colors.primary, 0.6) },
    label: { flexShrink: 1 },
    disabled: { opacity: 0.38 },
});
