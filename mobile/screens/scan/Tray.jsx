import { MOST_SCAN_IMAGES } from "@novanta/rules/slips/scan-limits.js";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/assets/themes/theme";
import { Button, IconButton, Row } from "@/components/base";
import { toggled } from "@/utils/lists";
import { launchCamera, launchLibrary } from "./photos";
import { isPermanentError } from "./useScan";

const WIDTH_BY_COUNT = { 1: "68%", 2: "47%" };

/** The images of a slip that is not read yet: one being taken in parts, or one whose reading failed. */
export default function Tray({ scan: { images, error, pickImages, send, setImages }, style }) {
    const { t } = useTranslation("editor");
    const width = WIDTH_BY_COUNT[images.length] ?? "30%";
    const adding = (source) => ({
        variant: "outlined",
        compact: true,
        disabled: images.length >= MOST_SCAN_IMAGES,
        onPress: () => pickImages(source),
        style: styles.fill,
    });

    return (
        <View style={[styles.tray, style]}>
            <Row wrap style={styles.images}>
                {images.map((image, index) => (
                    <View key={image.uri} style={[styles.image, { width }]}>
                        <Image
                            source={{ uri: image.uri }}
                            accessibilityLabel={t("photo.numbered", { number: index + 1 })}
                            contentFit="contain"
                            cachePolicy="none"
                            style={StyleSheet.absoluteFill}
                        />
                        <IconButton
                            icon="close"
                            label={t("scan.removePhoto", { number: index + 1 })}
                            onPress={() => setImages(toggled(images, image))}
                            style={styles.remove}
                        />
                    </View>
                ))}
            </Row>
            <Row>
                <Button icon="camera-plus-outline" label={t("scan.addPhoto")} {...adding(launchCamera)} />
                <Button icon="image-plus" label={t("scan.addImage")} {...adding(launchLibrary)} />
            </Row>
            <Button
                icon={error ? "refresh" : "line-scan"}
                label={error ? t("actions.retry") : t("scan.read")}
                disabled={isPermanentError(error)}
                onPress={() => send({ images })}
            />
            <Button variant="text" label={t("scan.another")} onPress={() => setImages([])} />
        </View>
    );
}

const styles = StyleSheet.create({
    tray: { flexGrow: 1, gap: spacing.md },
    fill: { flex: 1 },
    images: { flexGrow: 1, justifyContent: "center", alignContent: "center" },
    image: {
        aspectRatio: 3 / 4,
        borderRadius: radius.panel,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        overflow: "hidden",
    },
    remove: { position: "absolute", top: spacing.xs, right: spacing.xs, backgroundColor: colors.bar },
});
