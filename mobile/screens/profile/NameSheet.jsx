import { NAME_LENGTH, isDisplayName, tidyDisplayName } from "@novanta/rules/account.js";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Field } from "@/components/base";
import Sheet from "@/components/modals/Sheet";
import { useAccount } from "@/context/account";
import { useDialog } from "@/context/dialog";
import { wordError } from "@/utils/i18n";

export default function NameSheet({ current, onClose }) {
    const { t } = useTranslation("account");
    const { updateProfile } = useAccount();
    const { confirm } = useDialog();
    const [typed, setTyped] = useState(current);
    const [problem, setProblem] = useState(null);
    const rename = useMutation({
        mutationFn: updateProfile,
        onSuccess: onClose,
        onError: (error) => setProblem(wordError(error)),
    });
    const displayName = tidyDisplayName(typed);

    function type(text) {
        setTyped(text);
        setProblem(null);
    }

    function save() {
        if (isDisplayName(displayName)) rename.mutate({ displayName });
        else setProblem(t("name.invalid", NAME_LENGTH));
    }

    async function leave() {
        const question = { title: t("name.discardTitle"), confirmLabel: t("name.discard"), destructive: true };
        if (displayName === current || (await confirm(question))) onClose();
    }

    return (
        <Sheet
            visible
            title={t("name.change")}
            onClose={leave}
            footer={<Button label={t("actions.save")} loading={rename.isPending} onPress={save} />}
        >
            <Field
                label={t("name.label")}
                hint={t("name.hint")}
                value={typed}
                onChangeText={type}
                onSubmitEditing={save}
                error={problem}
                maxLength={NAME_LENGTH.max}
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
                autoFocus
            />
        </Sheet>
    );
}
