import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button, Callout } from "@/components/base";
import { useOnline } from "@/hooks/useOnline";
import { wordError } from "@/utils/i18n";

/** Why the last try failed, or that the next one will for want of a connection. */
export default function Problem({ error, hasPhoto, style }) {
    const { t } = useTranslation("editor");
    const online = useOnline();

    if (error?.reason === "camera_denied") {
        return (
            <Callout icon="camera-off-outline" tone="attention" text={t("scan.denied")} style={style}>
                <Button compact variant="text" label={t("scan.settings")} onPress={() => Linking.openSettings()} />
            </Callout>
        );
    }
    if (error) {
        const isKept = hasPhoto && error.status === 0;
        const text = isKept ? `${wordError(error)} ${t("scan.kept")}` : wordError(error);
        return <Callout icon={isKept ? "wifi-off" : "alert-circle"} tone="lost" text={text} style={style} />;
    }
    return online ? null : <Callout icon="wifi-off" tone="attention" text={t("scan.offline")} style={style} />;
}
