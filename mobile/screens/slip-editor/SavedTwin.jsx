import { useTranslation } from "react-i18next";
import { Button, Callout } from "@/components/base";
import { useGo } from "@/hooks/useGo";

export default function SavedTwin({ slipId, style }) {
    const { t } = useTranslation("editor");
    const go = useGo();
    return (
        <Callout icon="content-duplicate" tone="attention" text={t("notes.saved")} style={style}>
            <Button compact variant="text" label={t("notes.open")} onPress={() => go("SlipDetail", { slipId })} />
        </Callout>
    );
}
