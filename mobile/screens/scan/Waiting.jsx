import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Text } from "@/components/base";
import Viewfinder from "@/components/scan/Viewfinder";

const CAPTION_FROM_MS = { bets: 1200, fixtures: 2800, slow: 8000 };

export default function Waiting({ image, onCancel, style }) {
    const { t } = useTranslation("editor");
    const { height } = useWindowDimensions();
    const [caption, setCaption] = useState("rows");

    useEffect(() => {
        const timers = Object.entries(CAPTION_FROM_MS).map(([next, ms]) => setTimeout(() => setCaption(next), ms));
        return () => timers.forEach((timer) => clearTimeout(timer));
    }, []);

    return (
        <View style={[styles.stage, style]}>
            <Viewfinder sweeping image={image} height={Math.round(0.46 * height)} style={styles.picture} />
            <Text role="status" variant="heading" align="center">
                {t("scan.waiting.title")}
            </Text>
            <Text tone="muted" align="center">
                {t(`scan.waiting.${caption}`)}
            </Text>
            <Button variant="text" label={t("actions.cancel")} onPress={onCancel} />
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
    picture: { marginBottom: spacing.lg },
});
