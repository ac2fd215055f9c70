import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { radius, sizes, spacing } from "@/assets/themes/theme";
import { Button, EmptyState } from "@/components/base";
import Sheet from "@/components/modals/Sheet";

const ZOOM = 2;

export default function PhotoSheet({ photos, onClose, style }) {
    const { t } = useTranslation("editor");
    const [zoomed, setZoomed] = useState(false);
    const [gone, setGone] = useState(false);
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
        <Sheet visible title={t("photo.title")} footer={!gone && zoom} onClose={onClose} style={style}>
            {gone ? (
                <EmptyState icon="image-off-outline" title={t("photo.gone")} />
            ) : (
                <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.photos}>
                    {photos.map(({ uri, aspectRatio }, index) => (
                        <Image
                            key={uri}
                            source={{ uri }}
                            accessibilityLabel={t("photo.numbered", { number: index + 1 })}
                            cachePolicy="none"
                            onError={() => setGone(true)}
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
