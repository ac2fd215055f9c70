import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Field } from "@/components/base";
import { useDialog } from "@/context/dialog";
import { wordError } from "@/utils/i18n";
import Sheet from "./Sheet";

/** Asks for a name. `faultOf(name)` words what is wrong with it, if anything, and `onSave(name)` stores it. */
export default function NameSheet({
    title,
    current,
    tidy = (text) => text.trim(),
    faultOf,
    onSave,
    onClose,
    ...field
}) {
    const { t } = useTranslation("account");
    const { confirm } = useDialog();
    const [typed, setTyped] = useState(current);
    const [problem, setProblem] = useState(null);
    const rename = useMutation({
        mutationFn: onSave,
        onSuccess: onClose,
        onError: (error) => setProblem(wordError(error)),
    });
    const name = tidy(typed);

    function type(text) {
        setTyped(text);
        setProblem(null);
    }

    function save() {
        const fault = faultOf(name);
        if (fault) setProblem(fault);
        else if (!rename.isPending) rename.mutate(name);
    }

    async function leave() {
        const question = { title: t("name.discardTitle"), confirmLabel: t("name.discard"), destructive: true };
        if (name === current || (await confirm(question))) onClose();
    }

    return (
        <Sheet
            visible
            title={title}
            onClose={leave}
            footer={<Button label={t("actions.save")} loading={rename.isPending} onPress={save} />}
        >
            <Field
                value={typed}
                onChangeText={type}
                onSubmitEditing={save}
                error={problem}

                autoCorrect={false}
                enterKeyHint="done"
                autoFocus
                {...field}
            />
        </Sheet>
    );
}
