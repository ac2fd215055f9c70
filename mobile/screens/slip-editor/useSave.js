import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useNotice } from "@/context/notice";
import { useWrite } from "@/hooks/useWrite";
import { createSlip } from "@/interfaces/routes/editor";
import { replaceSlip, slipQuery } from "@/interfaces/routes/slips";
import { haptics } from "@/utils/haptics";

/** Saves `slip`, over the one with `slipId` if given, and opens it. A retry sends the slip as it then stands. */
export function useSave({ slipId, slip, onSaved }) {
    const client = useQueryClient();
    const navigation = useNavigation();
    const notice = useNotice();

    const write = useWrite({
        mutationFn: () => (slipId ? replaceSlip(slipId, slip) : createSlip(slip)),
        onSuccess(saved) {
            haptics.success();
            onSaved();
            client.invalidateQueries();
            client.setQueryData(slipQuery(saved.id).queryKey, saved);
        },
    });

    function save() {
        const leaveFor = slipId ? navigation.popTo : navigation.replace;
        notice.dismiss();
        write.mutate(undefined, { onSuccess: ({ id }) => leaveFor("SlipDetail", { slipId: id }) });
    }

    return { save, saving: write.isPending };
}
