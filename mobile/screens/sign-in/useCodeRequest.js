import { useMutation } from "@tanstack/react-query";
import { useFormat } from "@/hooks/useFormat";
import { requestCode } from "@/interfaces/routes/account";
import { wordError } from "@/utils/i18n";

/** `send(email)` mails a code. `failure` is the reason that it did not, in words. */
export function useCodeRequest(onSent) {
    const { language, dateTime } = useFormat();
    const { mutate, isPending, error } = useMutation({
        mutationFn: (email) => requestCode({ email, language }),
        onSuccess: (_answer, email) => onSent(email),
    });
    const failure = error && wordError({ reason: error.reason, details: { when: dateTime(error.details?.resetsAt) } });
    return { send: mutate, sending: isPending, failure };
}
