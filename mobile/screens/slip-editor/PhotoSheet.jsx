import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { radius, sizes, spacing } from "@/assets/themes/theme";
import { Button, EmptyState } from "@/components/base";
import Sheet from "@/components/modals/Sheet";

const ZOOM = 2;

/** The scanned `photos`. With a `crop`, it opens zoomed in and shows the crop first. */
export default function PhotoSheet({ crop, photos, onClose, style }) {
    const { t } = useTranslation("editor");
    const [zoomed, setZoomed] = useState(Boolean(crop));
    const [hasPhotoError, setHasPhotoError] = useState(false);
    const images = [
        ...(crop ? [{ ...crop, label: t("row.crop") }] : []),
        ...(hasPhotoError
            ? []
            : photos.map((photo, index) => ({ ...photo, label: t("photo.numbered", { number: index + 1 }) }))),
    ];
    const isEmpty = images.length === 0;
    const fitting = Math.min(useWindowDimensions().width, sizes.column) - 2 * spacing.lg;
    const width = zoomed ? ZOOM * fitting : fitting;

    const zoom = (
        <Button
            variant="tonal"
            icon={zoomed ? "magnify-minus-outline" : "magnify-plus-outline"}
            label={zoomed ? t("photo.zoomOut") : t("photo.zoomIn")}
            onPress={() => setZoomed(!zoomed)}
        />
    );

    return (
        <Sheet visible title={t("photo.title")} footer={!isEmpty && zoom} onClose={onClose} style={style}>
            {isEmpty ? (
                <EmptyState icon="image-off-outline" title={t("photo.gone")} />
            ) : (
                <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.photos}>
                    {images.map(({ uri, aspectRatio, label }) => (
                        <Image
                            key={uri}
                            source={{ uri }}
                            accessibilityLabel={label}
                            cachePolicy="none"
                            onError={() => setHasPhotoError(true)}
                            style={[styles.photo, { width, height: width / aspectRatio }]}
                        />
                    ))}
                </ScrollView>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    photos: { flexDirection: "column", gap: spacing.sm },
    photo: { borderRadius: radius.tile },
});
