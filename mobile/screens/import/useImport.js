import { IMPORT_LIMITS } from "@novanta/rules/performance/history.js";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useWrite } from "@/hooks/useWrite";
import { importHistory, previewImport } from "@/interfaces/routes/performance";
import { haptics } from "@/utils/haptics";
import { RequestError } from "@/utils/request";

/** A browser gives the file itself, and a phone its address. */
const formPartOf = ({ file, uri, name, mimeType }) =>
    file ?? { uri, name, type: mimeType ?? "application/octet-stream" };

async function previewOf(document) {
    if (document.size > IMPORT_LIMITS.megabytes * 2 ** 20) {
        throw new RequestError(413, { reason: "history_too_large", ...IMPORT_LIMITS });
    }
    return previewImport(formPartOf(document));
}

/** `choose` picks a file and fills `preview`; `confirm` sends that same file and fills `saving`. */
export function useImport() {
    const client = useQueryClient();
    const preview = useMutation({ mutationFn: previewOf });
    const saving = useWrite({
        mutationFn: (document) => importHistory(formPartOf(document)),
        onSuccess: () => haptics.success(),
        onSettled: () => void client.invalidateQueries(),
    });

    // Phones label CSV files in too many ways for a list of types to show them all.
    async function choose() {
        const { assets } = await getDocumentAsync({ base64: false });
        if (!assets) return;
        saving.reset();
        preview.mutate(assets[0]);
    }

    return {
        fileName: preview.variables?.name,
        preview,
        saving,
        choose,
        confirm: () => saving.mutate(preview.variables),
    };
}
