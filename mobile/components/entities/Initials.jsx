import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/assets/themes/theme";
import Text from "@/components/base/Text";

/**
 * Two letters on a disc, which give way to the `picture` at an address once it has loaded. A `round` one is cut to
 * the disc. The name is always written beside it, so screen readers skip it.
 */
export default function Initials({ letters, size, fill, tone, picture, round = false, style }) {
    const [loaded, setLoaded] = useState(null);
    const lettered = !picture || loaded !== picture;
    const lettering = { fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) };

    return (
        <View
            aria-hidden
            style={[{ width: size, height: size }, lettered && [styles.disc, { backgroundColor: fill }], style]}
        >
            {lettered && (
                <Text variant="badge" tone={tone} allowFontScaling={false} style={lettering}>
                    {letters.toUpperCase()}
                </Text>
            )}
            {picture ? (
                <Image
                    source={picture}
                    recyclingKey={picture}
                    accessibilityLabel=""
                    cachePolicy="memory-disk"
                    contentFit={round ? "cover" : "contain"}
                    onLoad={() => setLoaded(picture)}
                    style={[StyleSheet.absoluteFill, round && styles.round]}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.border,
    },
    round: { borderRadius: radius.pill },
});
