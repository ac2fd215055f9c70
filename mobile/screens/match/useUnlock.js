import { useAccount } from "@/context/account";
import { useWrite } from "@/hooks/useWrite";
import { unlockMatch } from "@/interfaces/routes/analysis";

/** Whether a match's analysis `isOpen`. `spend()` opens it with one of the day's free matches, if it needs one. */
export function useUnlock(match) {
    const { profile, setProfile, refresh } = useAccount();
    const { mutate, isPending } = useWrite({
        mutationFn: unlockMatch,
        onSuccess: (usage) => setProfile((latest) => latest && { ...latest, usage }),
        onSettled: () => void refresh(),
    });
    const isOpen = Boolean(profile?.premium || profile?.usage.unlockedMatchIds.includes(match?.id));

    function spend() {
        if (profile && match?.hasAnalysis && !isOpen && !isPending) mutate(match.id);
    }

    return { isOpen, isPending, spend };
}
