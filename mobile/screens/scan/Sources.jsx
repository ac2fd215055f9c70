import { MOST_SCAN_IMAGES } from "@novanta/rules/slips/scan-limits.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Divider, ListRow, Panel, Text } from "@/components/base";
import { useDraft } from "@/hooks/useDraft";
import { launchCamera, launchLibrary } from "./photos";
import Viewfinder from "@/components/scan/Viewfinder";

/** In a shorter window an error replaces the introduction, so that manual entry stays in view. */
const MIN_FULL_LAYOUT_HEIGHT = 800;

/** Each way to bring a slip in. */
export default function Sources({ hasError, onPick, onPaste, style }) {
    const { t } = useTranslation("editor");
    const navigation = useNavigation();
    const { draft } = useDraft();
    const { height } = useWindowDimensions();
    const showsIntroduction = !hasError || height >= MIN_FULL_LAYOUT_HEIGHT;

    return (
        <View style={[styles.sources, style]}>
            {showsIntroduction && (
                <View style={styles.hero}>
                    <Viewfinder height={Math.round(height / 4.4)} style={styles.picture} />
                    <Text role="heading" aria-level={2} variant="value" align="center">
                        {t("scan.headline")}
                    </Text>
                    <Text variant="small" tone="muted" align="center">
                        {t("scan.advice")}
                    </Text>
                </View>
            )}
            <Button icon="camera" label={t("scan.camera")} onPress={() => onPick(launchCamera)} />
            <Button
                variant="tonal"
                icon="image-multiple-outline"
                label={t("scan.library")}
                onPress={() => onPick(launchLibrary)}
            />
            <Panel style={styles.others}>
                <ListRow
                    icon="receipt-text-outline"
                    title={t("scan.parts")}
                    subtitle={t("scan.partsHint", { limit: MOST_SCAN_IMAGES })}
                    onPress={() => onPick(launchCamera, { inParts: true })}
                />
                <Divider />
                <ListRow
                    icon="content-paste"
                    title={t("scan.paste")}
                    subtitle={t("scan.pasteHint")}
                    onPress={onPaste}
                />
                <Divider />
                <ListRow
                    icon={draft ? "history" : "pencil-outline"}
                    title={draft ? t("draft.resume") : t("scan.manual")}
                    subtitle={draft ? t("draft.size", { count: draft.rows.length }) : t("scan.manualHint")}
                    onPress={() => navigation.replace("SlipEditor")}
                />
            </Panel>
            <Text variant="caption" tone="muted" align="center">
                {t("scan.privacy")}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    sources: { flexGrow: 1, gap: spacing.md },
    hero: { flexGrow: 1, justifyContent: "center", gap: spacing.xs, padding: spacing.sm },
    picture: { marginBottom: spacing.md },
    others: { gap: spacing.xxs, paddingVertical: spacing.xs },
});
