import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/context/account";
import { useNotice } from "@/context/notice";
import { useWrite } from "@/hooks/useWrite";
import { billing } from "@/interfaces/Billing";
import { claimPurchase } from "@/interfaces/routes/account";

/** The best of the backend's answers: one purchase that it refuses does not hide another that is good. */
async function claimAll(purchases) {
    const answers = await Promise.allSettled(purchases.map(claimPurchase));
    const status = ["active", "pending"].find((wanted) => answers.some(({ value }) => value === wanted));
    const refusal = answers.find(({ reason }) => reason)?.reason;
    if (!status && refusal) throw refusal;
    return status ?? "ended";
}

export function usePurchases() {
    const { t } = useTranslation("billing");
    const { profile, refresh } = useAccount();
    const notice = useNotice();

    async function claimAndRefresh(purchases) {
        const status = await claimAll(purchases);
        if (status === "active") await refresh();
        return status;
    }

    // Someone who paid just as the connection dropped ends up here, and need not do anything.
    useQuery({
        queryKey: ["entitlement"],
        queryFn: async () => claimAndRefresh(await billing.entitlement()),
        staleTime: 0,
        meta: { persist: false },
    });

    // Apart from the purchase, so that trying again never pays again.
    const claim = useWrite({
        mutationFn: claimAndRefresh,
        onSuccess: (status) => status === "ended" && notice.show({ text: t("outcomes.ended") }),
    });

    const purchase = useMutation({
        mutationFn: (plan) => billing.purchase(plan, { accountId: profile.id }),
        onSuccess: (result) => result.purchase && claim.mutate([result.purchase]),
        onError: () => notice.show({ tone: "lost", text: t("outcomes.failed") }),
    });

    const restoration = useMutation({
        mutationFn: () => billing.restore(),
        onSuccess: (purchases) => claim.mutate(purchases),
        onError: () => notice.show({ tone: "lost", text: t("reasons.store_unavailable") }),
    });

    const busy = purchase.isPending || restoration.isPending || claim.isPending;
    const restoring = busy && restoration.submittedAt > purchase.submittedAt;
    return {
        buy: purchase.mutate,
        restore: () => restoration.mutate(),
        buying: busy && !restoring,
        restoring,
        awaitingApproval: purchase.data?.outcome === "pending" || claim.data === "pending",
    };
}
