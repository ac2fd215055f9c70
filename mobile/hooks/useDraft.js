import AsyncStorage from "@react-native-async-storage/async-storage";
import { useAccount } from "@/context/account";
import { useStoredState } from "./useStoredState";

const shelfOf = (accountId) => `drafts.${accountId}.`;

/**
 * The account's unsaved slip, or with `slipId` its unsaved changes to that one, kept on this phone.
 * A scan's `pictures`, `{ crops, photos }`, are kept beside the draft, so that typing does not write them again.
 */
export function useDraft(slipId = "new") {
    const name = shelfOf(useAccount().profile?.id) + slipId;
    const [draft, setDraft, loadingDraft] = useStoredState(name, null);
    const [pictures, setPictures, loadingPictures] = useStoredState(`${name}.pictures`, {});

    function replace(next, itsPictures = null) {
        setDraft(next);
        setPictures(itsPictures);
    }

    return {
        draft: draft?.rows.length ? draft : null,
        pictures,
        loading: loadingDraft || loadingPictures,
        keep: setDraft,
        replace,
        discard: () => replace(null),
    };
}

export async function eraseDrafts(accountId) {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.includes(shelfOf(accountId))));
}
