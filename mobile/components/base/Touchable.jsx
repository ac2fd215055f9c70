import { Pressable, StyleSheet } from "react-native";

/** Anything that can be tapped. It dims while pressed. */
export default function Touchable({ style, ...props }) {
    return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
