import { DEFAULT_CURRENCY } from "@novanta/rules/money/amounts.js";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { draftOf, withSelection } from "@/components/editor/form/draft";
import { lastCurrencyQuery } from "@/interfaces/routes/editor";
import { newClientKey } from "@/utils/clientKey";

/** The draft on the screen. Every change is written to the phone at once. */
export function useEditedDraft({ stored, saved, add }) {
    const { language } = useTranslation().i18n;
    const navigation = useNavigation();
    const untouched = () => draftOf(saved ?? {}, { language, clientKey: newClientKey() });

    const [draft, setDraft] = useState(() => {
        const start = stored.draft ?? untouched();
        return add?.match ? withSelection(start, add, language) : start;
    });
    const lastCurrency = useQuery({ ...lastCurrencyQuery, enabled: !draft.currency }).data;

    function change(changes) {
        const next = { ...draft, ...changes };
        setDraft(next);
        stored.keep(next);
    }

    const keepAdded = useEffectEvent(() => {
        if (!add) return;
        stored.keep(draft);
        navigation.setParams({ add: undefined });
    });
    useEffect(() => keepAdded(), []);

    function discard() {
        stored.discard();
        setDraft(untouched());
    }

    return { draft, currency: draft.currency ?? lastCurrency ?? DEFAULT_CURRENCY, change, discard };
}
