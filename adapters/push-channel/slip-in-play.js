import { InfiniteQueryObserver } from "@tanstack/react-query";
import { isLive } from "@/components/slip/describe";
import { readSlips, slipsQuery } from "@/interfaces/routes/slips";
import { queryClient } from "@/utils/queryCache";
import { slipsIn } from "@/utils/slipCache";

/** Follows the newest slip in play until it settles or its matches stop, through the cache that the socket feeds. */
export function followSlipInPlay(emit) {
    const openSlips = new InfiniteQueryObserver(queryClient, {
        ...slipsQuery({ status: "open" }),
        notifyOnChangeProps: ["data", "dataUpdatedAt"],
    });
    // Undefined at first, so that what an earlier launch left on the lock screen is cleared.
    let shownId;
    let stopped = false;
    let queue = Promise.resolve();

    async function advance({ data, dataUpdatedAt: updatedAt }) {
        const open = slipsIn(data).filter(({ status }) => status === "open");
        const live = open.filter(isLive);
        const slip = live.find(({ id }) => id === shownId) ?? live[0];
        const hasLeft = shownId && !open.some(({ id }) => id === shownId);
        const left = hasLeft ? await readSlips([shownId]).catch(() => []) : [];
        const settled = left.find(({ status }) => status !== "open");
        if (stopped) return;

        if (settled) emit({ slip: settled, updatedAt });
        if (slip) emit({ slip, updatedAt });
        else if (!settled && shownId !== null) emit(null);
        shownId = slip?.id ?? null;
    }

    const unsubscribe = openSlips.subscribe((result) => {
        const step = () => advance(result);
        queue = queue.then(step, step);
    });
    return () => {
        stopped = true;
        unsubscribe();
    };
}
