import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { QueryView, SignInPrompt } from "@/components/base";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
import { useDraft } from "@/hooks/useDraft";
import { slipQuery } from "@/interfaces/routes/slips";
import SlipForm from "./SlipForm";

/** Opens the account's draft. `slipId` edits a saved slip, `add` brings a selection, and `scanned` follows a scan. */
export default function SlipEditorScreen({ route: { params = {} } }) {
    const { t } = useTranslation("editor");
    const { slipId } = params;
    const { signedIn } = useAccount();
    const stored = useDraft(slipId);
    const saved = useQuery({ ...slipQuery(slipId), enabled: signedIn && Boolean(slipId) });

    if (signedIn && !stored.loading && (!slipId || saved.data)) {
        return <SlipForm key={slipId} stored={stored} saved={saved.data} add={params.add} scanned={params.scanned} />;
    }
    return (
        <Page title={slipId ? t("title.saved") : t("title.manual")} actions={null}>
            {signedIn ? <QueryView query={saved}>{() => null}</QueryView> : <SignInPrompt />}
        </Page>
    );
}
