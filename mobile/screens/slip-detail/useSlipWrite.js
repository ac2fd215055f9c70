import { useQueryClient } from "@tanstack/react-query";
import { useWrite } from "@/hooks/useWrite";
import { storeSlips } from "@/utils/slipCache";

/** Lists, totals and posts all follow a slip, so whatever belongs to the account is read again. */
export const rereadAccount = (client) => client.invalidateQueries({ predicate: ({ meta }) => !meta?.public });

/** A write whose answer is the changed slip. */
export function useSlipWrite(mutationFn) {
    const client = useQueryClient();
    return useWrite({
        mutationFn,
        onSuccess(slip) {
            storeSlips(client, [slip]);
            rereadAccount(client);
        },
    });
}
