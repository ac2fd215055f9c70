import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/context/account";
import { useNotice } from "@/context/notice";
import { verifySignIn } from "@/interfaces/routes/account";
import { haptics } from "@/utils/haptics";

/** Trades a code or a link for a session. */
export function useVerification({ onError } = {}) {
    const { t } = useTranslation("account");
    const { signIn } = useAccount();
    const notice = useNotice();

    async function onSuccess(session) {
        const { plan, trialDaysLeft: count, language: lng } = session.profile;
        await signIn(session);
        haptics.success();
        notice.show({ tone: "won", text: t(plan === "trial" ? "signIn.doneOnTrial" : "signIn.done", { count, lng }) });
    }

    return useMutation({ mutationFn: verifySignIn, onSuccess, onError });
}
