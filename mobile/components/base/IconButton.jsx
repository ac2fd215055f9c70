import { StyleSheet } from "react-native";
import { colors, radius, sizes } from "@/assets/themes/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A round button. `variant` is glass, filled or plain; `label` is what a screen reader says. */
export default function IconButton({
    icon,
    label,
    variant = "glass",
    tone = "text",
    disabled = false,
    style,
    ...props
}) {
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            style={[styles.round, styles[variant], disabled && styles.disabled, style]}
            {...props}
        >
            <Icon name={icon} size={22} tone={variant === "filled" ? "onPrimary" : tone} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    round: {
        width: sizes.target,
        height: sizes.target,
        borderRadius: radius.pill,
        alignItems: "center",
        justifyContent: "center",
    },
    glass: { backgroundColor: colors.glassStrong, borderWidth: 1, borderColor: colors.border },
    filled: { backgroundColor: colors.primary },
    disabled: { opacity: 0.38 },
});
