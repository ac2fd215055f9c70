import { CODE_LENGTH } from "@novanta/rules/account.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/assets/themes/theme";
import { Input, Row, Text } from "@/components/base";

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

/** The boxes only draw. One unseen input covers them, so typing, pasting and autofill all work. */
export default function CodeBoxes({ label, value, onChange, invalid, style }) {
    const [focused, setFocused] = useState(false);
    const current = focused ? Math.min(value.length, CODE_LENGTH - 1) : null;

    return (
        <View style={[styles.frame, style]}>
            <Row aria-hidden>
                {PLACES.map((place) => (
                    <View
                        key={place}
                        style={[styles.box, invalid && styles.invalid, place === current && styles.current]}
                    >
                        <Text variant="value" tone="primary" maxFontSizeMultiplier={1.2}>
                            {value[place]}
                        </Text>
                    </View>
                ))}
            </Row>
            <Input
                aria-label={label}
                aria-invalid={invalid}
                value={value}
                onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                caretHidden
                style={[StyleSheet.absoluteFill, styles.unseen]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { width: "100%", maxWidth: 400, alignSelf: "center" },
    box: {
        flex: 1,
        height: 64,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.field,
        borderWidth: 2,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.lost },
    current: { borderColor: colors.primary },
    // iOS sends no touches to a view that is wholly transparent.
    unseen: { opacity: 0.02, color: "transparent" },
});
