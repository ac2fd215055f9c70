import { Pressable, StyleSheet } from "react-native";

/** Anything that can be tapped. It dims while pressed, and is a toggle when `selected` is given. */
export default function Touchable({ selected, style, ...props }) {
    return (
        <Pressable
            role="button"
            aria-pressed={selected}
            accessibilityState={{ selected }}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
