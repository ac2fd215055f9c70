import { useTranslation } from "react-i18next";
import { wordError } from "@/utils/i18n";
import EmptyState from "./EmptyState";

export default function FailedState({ error, onRetry, style }) {
    const { t } = useTranslation();
    const offline = error?.reason === "offline";
    return (
        <EmptyState
            icon={offline ? "wifi-off" : "alert-circle-outline"}
            tone={offline ? "attention" : "lost"}
            title={offline ? t("states.offline") : t("states.failed")}
            message={wordError(error)}
            action={
                onRetry && { label: t("actions.retry"), icon: "refresh", variant: "tonal", onPress: () => onRetry() }
            }
            style={style}
        />
    );
}
