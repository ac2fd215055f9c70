import { lockReason } from "@novanta/rules/access.js";
import { useMemo } from "react";
import { useAccount } from "@/context/account";
import { useGo } from "./useGo";

const LIFTED_BY_PREMIUM = ["premium_required", "unlock_limit", "question_limit"];

/**
 * `allows(feature)` reads the access table. `demand(feature)` also opens SignIn or Paywall when the answer is no.
 * `follow(error)` opens the screen that lifts a refusal, and says whether there was one.
 */
export function useGate() {
    const { profile } = useAccount();
    const go = useGo();

    return useMemo(() => {
        function follow({ reason, details }) {
            if (reason === "sign_in_required") go("SignIn");
            else if (LIFTED_BY_PREMIUM.includes(reason)) go("Paywall", { reason, resetsAt: details?.resetsAt });
            else return false;
            return true;
        }

        function demand(feature) {
            const reason = lockReason(feature, profile);
            if (reason) follow({ reason });
            return !reason;
        }

        return { follow, demand, allows: (feature) => !lockReason(feature, profile) };
    }, [go, profile]);
}
