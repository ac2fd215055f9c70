import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, sizes } from "@/assets/themes/theme";
import { Touchable } from "@/components/base";

/** A row's own part of the photo. */
export default function Crop({ crop: { uri, aspectRatio }, onPress, style }) {
    const { t } = useTranslation("editor");
    return (
        <Touchable aria-label={t("row.crop")} onPress={onPress} style={[styles.frame, style]}>
            <Image
                source={{ uri }}
                accessibilityLabel={t("row.crop")}
                contentFit="contain"
                cachePolicy="none"
                style={[styles.picture, { aspectRatio }]}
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
    picture: { width: "100%", maxHeight: 180 },
});
