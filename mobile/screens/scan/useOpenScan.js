import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { draftOf } from "@/components/editor/form/draft";
import { useDialog } from "@/context/dialog";
import { useDraft } from "@/hooks/useDraft";
import { newClientKey } from "@/utils/clientKey";
import { haptics } from "@/utils/haptics";

/** Gives the function that opens a scan as the account's draft. An earlier draft goes only if the user agrees. */
export function useOpenScan() {
    const { t, i18n } = useTranslation("editor");
    const navigation = useNavigation();
    const { confirm } = useDialog();
    const { draft, replace } = useDraft();

    const mayReplace = () =>
        confirm({
            title: t("draft.replace.title"),
            message: t("draft.replace.message"),
            confirmLabel: t("draft.replace.confirm"),
            cancelLabel: t("draft.replace.cancel"),
            destructive: true,
        });

    return async ({ slip, photos }) => {
        haptics.success();
        if (draft && !(await mayReplace())) return;
        const crops = slip.selections.map(({ crop }) => crop);
        replace(draftOf(slip, { language: i18n.language, clientKey: newClientKey() }), { crops, photos });
        navigation.replace("SlipEditor", { scanned: true });
    };
}
