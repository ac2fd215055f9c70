import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/base";
import { useGo } from "@/hooks/useGo";

/** In place of a `what`, "post" or "author", that the reader can no longer see. */
export default function Gone({ what, style }) {
    const { t } = useTranslation("community");
    const go = useGo();
    const action = { label: t("gone.action"), variant: "tonal", onPress: () => go("Community") };
    return <EmptyState icon="eye-off-outline" tone="info" title={t(`gone.${what}`)} action={action} style={style} />;
}
