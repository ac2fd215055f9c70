import { SLIP_TYPES } from "@novanta/rules/slips/input.js";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Callout, Chip, ChipRow, EmptyState, IconButton } from "@/components/base";
import { withRows, withType } from "@/components/editor/form/draft";
import { countUnmatchedEvents } from "@/components/editor/form/edits";
import { reviewOf } from "@/components/editor/form/review";
import SelectionList from "@/components/editor/SelectionList";
import Page from "@/components/navigation/Page";
import { useDialog } from "@/context/dialog";
import { scrollIntoView } from "@/utils/scrollIntoView";
import Extras from "./Extras";
import Footer from "./Footer";
import PhotoSheet from "./PhotoSheet";
import SavedTwin from "./SavedTwin";
import ScanNotes from "./ScanNotes";
import SystemPanel from "./SystemPanel";
import { useEditedDraft } from "./useEditedDraft";
import { useSave } from "./useSave";

export default function SlipForm({ stored, saved, add, scanned, style }) {
    const { t } = useTranslation("editor");
    const { confirm } = useDialog();
    const { draft, currency, change, discard } = useEditedDraft({ stored, saved, add });
    const review = reviewOf({ ...draft, currency });
    const { save, saving } = useSave({ slipId: saved?.id, slip: review.slip, onSaved: stored.discard });
    const [restored, setRestored] = useState(Boolean(stored.draft) && !scanned && !add);
    const [photoSheet, setPhotoSheet] = useState(null);
    const scroller = useRef(null);
    const stakeInput = useRef(null);

    const { crops, photos = [] } = draft.reading ? stored.pictures : {};
    const viewPhoto = photos.length > 0 ? (crop) => setPhotoSheet({ crop }) : null;
    const twinId = draft.reading?.savedSlipId;
    const isEmpty = draft.rows.length === 0;
    const newTitle = draft.reading ? t("title.scan") : t("title.manual");
    const form = { draft, review, currency, onChange: change };

    async function startOver() {
        const question = { title: t("draft.question"), message: t("draft.consequence") };
        if (!(await confirm({ ...question, confirmLabel: t("draft.confirm"), destructive: true }))) return;
        discard();
        setRestored(false);
    }

    function revealRow(view) {
        // "Keep all" is above the rows, and must not be scrolled out of view.
        if (countUnmatchedEvents(draft.rows) <= 1) scrollIntoView(scroller.current, view);
    }

    const types = SLIP_TYPES.map((type) => (
        <Chip
            key={type}
            label={t(`slips:types.${type}`)}
            selected={draft.type === type}
            onPress={() => change(withType(draft, type))}
        />
    ));

    return (
        <Page
            title={saved ? t("title.saved") : newTitle}
            actions={
                viewPhoto && <IconButton icon="image-outline" label={t("photo.view")} onPress={() => viewPhoto(null)} />
            }
            header={twinId && <SavedTwin slipId={twinId} />}
            footer={<Footer {...form} stakeRef={stakeInput} saving={saving} onSave={save} />}
            scrollRef={scroller}
            style={style}
        >
            <ChipRow style={styles.types}>{types}</ChipRow>
            {restored && (
                <Callout icon="history" text={t("draft.restored")}>
                    <Button compact variant="text" label={t("draft.restart")} onPress={startOver} />
                </Callout>
            )}
            {draft.reading && <ScanNotes {...form} />}
            {isEmpty && <EmptyState icon="receipt-text-plus" title={t("empty.title")} message={t("empty.message")} />}
            {!isEmpty && draft.type === "system" && <SystemPanel {...form} />}
            <SelectionList
                key={draft.clientKey}
                rows={draft.rows}
                slipType={draft.type}
                crops={crops}
                startAdding={isEmpty}
                onChange={(rows) => change(withRows(draft, rows))}
                onViewPhoto={viewPhoto}
                onReveal={revealRow}
                onLastDone={() => review.stake === null && stakeInput.current?.focus()}
            />
            {!isEmpty && <Extras {...form} />}
            {stored.draft && !restored && <Button variant="text" label={t("draft.discard")} onPress={startOver} />}
            {photoSheet && <PhotoSheet crop={photoSheet.crop} photos={photos} onClose={() => setPhotoSheet(null)} />}
        </Page>
    );
}

const styles = StyleSheet.create({ types: { marginVertical: -spacing.xs } });
