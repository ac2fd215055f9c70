import { MOST_SELECTIONS } from "@novanta/rules/slips/input.js";
import { groupsOf } from "@novanta/rules/slips/legs.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Callout } from "@/components/base";
import BuilderFrame from "./BuilderFrame";
import { missingOf, needsOnlyGroupOdds } from "./form/rows";
import PickerSheet from "./pickers/PickerSheet";
import RowForm from "./RowForm";
import RowSummary from "./RowSummary";
import { useReveal } from "./useReveal";
import { useRowEditing } from "./useRowEditing";

/**
 * The editable `rows` of a slip or a pick; `form/rows` turns them to and from selections. `crops` holds each row's
 * part of a photo, by its key. `onReveal` receives the view of the row to complete next, and `onLastDone` is called
 * when the return key completes the last one. With `startAdding` it opens on the match search.
 */
export default function SelectionList({
    rows,
    onChange,
    slipType = "multiple",
    crops = {},
    startAdding = false,
    onViewPhoto,
    onReveal,
    onLastDone,
    style,
}) {
    const { t } = useTranslation("editor");
    const editing = useRowEditing({ rows, slipType, startAdding, onChange, onLastDone });
    const { rowRef, onListLayout } = useReveal(editing.focus, onReveal);
    const cropOf = (row) => row.reading && crops[row.key];
    const groupOf = (row) => (slipType === "builder" ? null : row.group);

    function drawRow(row) {
        const missing = missingOf(row, slipType).filter((field) => field !== "groupOdds");
        const actions = editing.actionsFor(row);
        if (missing.length === 0 && !editing.unfolded.includes(row.key)) {
            return <RowSummary key={row.key} row={row} slipType={slipType} onPress={actions.unfold} />;
        }
        const focus = editing.focus?.key === row.key ? editing.focus : null;
        return (
            <View key={row.key} ref={focus && rowRef} collapsable={false}>
                <RowForm {...{ row, missing, slipType, focus, actions, onViewPhoto }} crop={cropOf(row)} />
            </View>
        );
    }

    function drawLeg(leg) {
        const [row] = leg;
        if (!groupOf(row)) return drawRow(row);
        const { change, take } = editing.actionsFor(row);
        const isPriceNext = leg.some(
            (member) => member.key === editing.focus?.key && needsOnlyGroupOdds(member, slipType),
        );
        return (
            <BuilderFrame
                key={row.key}
                row={row}
                crop={cropOf(row)}
                priceRef={isPriceNext ? rowRef : null}
                onChange={change}
                onTake={take}
                onViewPhoto={onViewPhoto}
            >
                {leg.map(drawRow)}
            </BuilderFrame>
        );
    }

    return (
        <View style={[styles.list, style]} onLayout={onListLayout}>
            {groupsOf(rows, groupOf).map(drawLeg)}
            {editing.undoRemoval && (
                <Callout icon="trash-can-outline" text={t("row.removed")}>
                    <Button compact variant="text" label={t("row.undo")} onPress={editing.undoRemoval} />
                </Callout>
            )}
            {rows.length < MOST_SELECTIONS && (
                <Button variant="dashed" icon="plus" label={t("row.add")} onPress={editing.add} />
            )}
            {editing.picker && (
                <PickerSheet
                    {...editing.picker}
                    crop={cropOf(editing.picker.row)}
                    onAnswer={editing.answer}
                    onClose={editing.closePicker}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
