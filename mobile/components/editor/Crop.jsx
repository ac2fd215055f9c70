import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, sizes } from "@/assets/themes/theme";
import { Touchable } from "@/components/base";

/** A row's own part of the photo. `onPress` receives the crop. */
export default function Crop({ crop, maxHeight = 180, onPress, style }) {
    const { t } = useTranslation("editor");
    const { uri, aspectRatio } = crop;
    return (
        <Touchable
            aria-label={t("row.crop")}
            disabled={!onPress}
            onPress={() => onPress(crop)}
            style={[styles.frame, style]}
        >
            <Image
                source={{ uri }}
                accessibilityLabel={t("row.crop")}
                contentFit="contain"
                cachePolicy="none"
                style={[styles.picture, { aspectRatio, maxHeight }]}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    frame: {
        minHeight: sizes.target,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.tile,
        backgroundColor: colors.paper,
        overflow: "hidden",
    },
    picture: { width: "100%" },
});
