import { PICK_LENGTH } from "@novanta/rules/community.js";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Callout, Field, Text } from "@/components/base";
import PostCard from "@/components/community/PostCard";
import { useCommunityWrite } from "@/components/community/useCommunityWrite";
import SelectionList from "@/components/editor/SelectionList";
import { flaggedRows, rowsOf, selectionsOf } from "@/components/editor/form/rows";
import Sheet from "@/components/modals/Sheet";
import Page from "@/components/navigation/Page";
import { useDiscardQuestion } from "@/hooks/useDiscardQuestion";
import { useWrite } from "@/hooks/useWrite";
import { previewPick, savePick } from "@/interfaces/routes/community";

const formOf = ({ title = "", note = "", selections = [] } = {}, language) => ({
    title,
    note,
    rows: rowsOf(selections, language),
});

function nextNeed({ title, rows }) {
    if (!title.trim()) return "title";
    if (rows.length === 0) return "selections";
    return flaggedRows(rows).length > 0 ? "rows" : null;
}

/** Asks before changes are lost. The returned function leaves with no question. */
function useLeaving(changed) {
    const { t } = useTranslation("community");
    const navigation = useNavigation();
    const [done, setDone] = useState(false);

    useDiscardQuestion(changed && !done, {
        title: t("compose.discardQuestion"),
        message: t("compose.discardConsequence"),
        confirmLabel: t("compose.discard"),
    });
    useEffect(() => {
        if (done) navigation.goBack();
    }, [done, navigation]);
    return () => setDone(true);
}

export default function PickForm({ saved, style }) {
    const { t, i18n } = useTranslation("community");
    const [opened] = useState(() => formOf(saved, i18n.language));
    const [form, setForm] = useState(opened);
    const change = (field) => (value) => setForm((current) => ({ ...current, [field]: value }));
    const leave = useLeaving(JSON.stringify(form) !== JSON.stringify(opened));

    const pick = { title: form.title, note: form.note, selections: selectionsOf(form.rows) };
    const preview = useWrite({ mutationFn: previewPick });
    const save = useCommunityWrite(() => savePick(saved?.id, preview.variables), {
        done: t("compose.done"),
        onDone: leave,
    });
    const need = nextNeed(form);

    const toPreview = (
        <Button
            icon={need ? undefined : "eye-outline"}
            label={need ? t(`compose.needs.${need}`) : t("compose.preview")}
            disabled={Boolean(need)}
            loading={preview.isPending}
            onPress={() => preview.mutate(pick)}
        />
    );
    const toPublish = (
        <Button icon="earth" label={t("publish.action")} loading={save.isPending} onPress={() => save.mutate()} />
    );

    return (
        <Page close title={t(saved ? "compose.edit" : "compose.new")} actions={null} footer={toPreview} style={style}>
            <Field
                label={t("compose.title")}
                value={form.title}
                onChangeText={change("title")}
                maxLength={PICK_LENGTH.title}
            />
            <Field
                multiline
                label={t("compose.note")}
                hint={t("compose.noteHint")}
                value={form.note}
                onChangeText={change("note")}
                maxLength={PICK_LENGTH.note}
            />
            <SelectionList rows={form.rows} onChange={change("rows")} />
            <Callout icon="lock-clock" text={t("compose.locks")} />
            {preview.data && (
                <Sheet visible title={t("compose.preview")} footer={toPublish} onClose={preview.reset}>
                    <PostCard whole post={preview.data} />
                    <Text variant="caption" tone="muted" align="center">
                        {t("pick.smallPrint")}
                    </Text>
                </Sheet>
            )}
        </Page>
    );
}
