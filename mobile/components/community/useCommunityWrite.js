import { useQueryClient } from "@tanstack/react-query";
import { useNotice } from "@/context/notice";
import { useWrite } from "@/hooks/useWrite";
import { COMMUNITY } from "@/interfaces/routes/community";

/** A write that stays pending until Community has been read again. `done` is its banner, and `onDone` runs at once. */
export function useCommunityWrite(mutationFn, { done, onDone } = {}) {
    const client = useQueryClient();
    const notice = useNotice();
    return useWrite({
        mutationFn,
        onSuccess() {
            onDone?.();
            if (done) notice.show({ text: done, icon: "check" });
            return client.invalidateQueries(COMMUNITY);
        },
    });
}
