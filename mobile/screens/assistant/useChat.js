import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/context/account";
import { useWrite } from "@/hooks/useWrite";
import { deleteMessages, messagesQuery, postQuestion } from "@/interfaces/routes/assistant";
import { haptics } from "@/utils/haptics";

const { queryKey } = messagesQuery;

/** Each question with its reply, oldest first, from pages that run newest first. */
function toExchanges({ pages }) {
    const messages = pages.flatMap(({ items }) => items).reverse();
    return messages.flatMap((question, at) => (question.role === "user" ? { question, reply: messages[at + 1] } : []));
}

function withExchange({ pages: [first, ...rest], pageParams }, question, reply) {
    const earlier = first.items.filter(({ id }) => id !== question.id && id !== reply.id);
    return { pageParams, pages: [{ ...first, items: [reply, question, ...earlier] }, ...rest] };
}

/** The history, and the question that is `unanswered` while it travels or after it has failed. */
export function useChat() {
    const { i18n } = useTranslation();
    const client = useQueryClient();
    const { refresh, setProfile } = useAccount();
    const history = useInfiniteQuery({ ...messagesQuery, select: toExchanges });

    const asking = useMutation({
        mutationFn: postQuestion,
        async onSuccess({ left, limit, resetsAt, ...reply }, { id, text }) {
            setProfile(
                (profile) =>
                    profile && { ...profile, usage: { ...profile.usage, resetsAt, questions: { left, limit } } },
            );
            await client.cancelQueries({ queryKey });
            const question = { id, text, role: "user", createdAt: reply.createdAt };
            const isStored = client.setQueryData(queryKey, (data) => data && withExchange(data, question, reply));
            if (!isStored) await history.refetch();
        },
        onError: () => haptics.failure(),
        onSettled: () => void refresh(),
    });
    const clearing = useWrite({ mutationFn: deleteMessages, onSuccess: () => client.resetQueries({ queryKey }) });

    const question = asking.isPending || asking.isError ? asking.variables : null;
    const isAnswered = history.data?.some((exchange) => exchange.question.id === question?.id);
    return {
        history,
        busy: asking.isPending,
        unanswered: question && !isAnswered ? { question, error: asking.error } : null,
        ask: (text, choice) =>
            asking.isPending || asking.mutate({ id: randomUUID(), text, choice, language: i18n.language }),
        // The same id, so that an answer lost on its way here is not paid for twice.
        retry: () => asking.mutate(asking.variables),
        clear: () => clearing.mutate(),
    };
}
