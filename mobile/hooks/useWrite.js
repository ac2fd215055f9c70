import { useMutation } from "@tanstack/react-query";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useNotice } from "@/context/notice";
import { haptics } from "@/utils/haptics";
import { wordError } from "@/utils/i18n";
import { useGate } from "./useGate";

/** `useMutation` whose failure is never silent: it opens SignIn or Paywall, or shows a banner with a retry. */
export function useWrite({ onError, ...options }) {
    const { t } = useTranslation();
    const gate = useGate();
    const notice = useNotice();
    const lastCallbacks = useRef(undefined);

    const write = useMutation({
        ...options,
        onError(error, variables, ...rest) {
            onError?.(error, variables, ...rest);
            if (gate.follow(error)) return;
            const callbacks = lastCallbacks.current;
            const retry = { label: t("actions.retry"), onPress: () => write.mutate(variables, callbacks) };
            const mayPass = error.status === 0 || error.status >= 500;
            haptics.failure();
            notice.show({ text: wordError(error), tone: "lost", action: mayPass ? retry : undefined });
        },
    });

    // A retry must end as the first try would have, so it keeps that call's own callbacks.
    const { mutate: start } = write;
    const mutate = useCallback(
        (variables, callbacks) => {
            lastCallbacks.current = callbacks;
            start(variables, callbacks);
        },
        [start],
    );
    return { ...write, mutate };
}
