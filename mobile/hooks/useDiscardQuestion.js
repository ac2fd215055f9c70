import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useDialog } from "@/context/dialog";

/** While the screen holds `unsaved` work, Back and its gesture first ask `question`. Moving on to a next step does not. */
export function useDiscardQuestion(unsaved, question) {
    const navigation = useNavigation();
    const { confirm } = useDialog();

    usePreventRemove(unsaved, async ({ data: { action } }) => {
        if (action.type === "REPLACE" || (await confirm({ ...question, destructive: true })))
            navigation.dispatch(action);
    });
}
