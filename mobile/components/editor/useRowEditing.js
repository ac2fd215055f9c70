import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { changeRow, newRow, partnerOf, removeRow, toggleBuilder } from "./form/edits";
import { findNextFlaggedRow, flaggedRows, missingOf, needsOnlyGroupOdds } from "./form/rows";
import { suggestionsFor } from "./form/suggestions";

const PICKER_OF_FIELD = { matchId: "matchId", market: "market", pick: "market", playerId: "playerId" };

/**
 * Which rows are unfolded, which picker is up and where the caret goes. Each answer leads on to the next thing that
 * its row lacks, so a new selection takes a tap for its match and one or two for its bet.
 */
export function useRowEditing({ rows, slipType, startAdding, onChange, onLastDone }) {
    const { language } = useTranslation().i18n;
    const needOf = (row) => row && { key: row.key, field: missingOf(row, slipType)[0] };

    function pickerFor(row) {
        const field = PICKER_OF_FIELD[needOf(row).field];
        return field ? { row, field } : null;
    }

    const [unfolded, setUnfolded] = useState([]);
    const [picker, setPicker] = useState(() => (startAdding ? pickerFor(newRow(rows, slipType)) : null));
    const [focus, setFocus] = useState(() => needOf(findNextFlaggedRow(rows, 0, slipType)));
    const [removal, setRemoval] = useState(null);

    const unfold = (row) => setUnfolded((keys) => [...new Set([...keys, row.key])]);

    function fold(row) {
        setUnfolded((keys) => keys.filter((key) => key !== row.key));
        setFocus(null);
    }

    function openPicker(next) {
        Keyboard.dismiss();
        setPicker(next);
    }

    function applyChanges(row, changes) {
        const nextRows = changeRow(rows, row, changes, slipType);
        onChange(nextRows);
        return nextRows;
    }

    function focusNextFlaggedRow(nextRows, startKey) {
        const row = findNextFlaggedRow(nextRows, startKey, slipType);
        if (!row) return setFocus(null);
        const { key, field } = needOf(row);
        // A row with suggestions gets no caret, so that the keyboard does not open between two taps.
        setFocus({ key, field: suggestionsFor(row, field, language).length > 0 ? null : field });
    }

    function answer(changes) {
        const row = { ...picker.row, ...changes };
        const nextRows = applyChanges(picker.row, changes);
        openPicker(pickerFor(row));
        const needsOwnField = needOf(row).field && !needsOnlyGroupOdds(row, slipType);
        if (needsOwnField || unfolded.includes(row.key)) setFocus(needOf(row));
        else focusNextFlaggedRow(nextRows, row.key);
    }

    function submit(row) {
        const flagged = flaggedRows(rows, slipType);
        if (flagged.includes(row)) return setFocus(needOf(row));
        fold(row);
        if (flagged.length > 0) setFocus(needOf(flagged[0]));
        else onLastDone?.();
    }

    function remove(row) {
        const after = removeRow(rows, row);
        fold(row);
        setRemoval({ before: rows, after });
        onChange(after);
    }

    const actionsFor = (row) => ({
        unfold: () => unfold(row),
        fold: () => fold(row),
        submit: () => submit(row),
        remove: () => remove(row),
        pick: (field) => openPicker({ row, field }),
        change: (changes) => applyChanges(row, changes),
        take(changes) {
            fold(row);
            focusNextFlaggedRow(applyChanges(row, changes), row.key);
        },
        toggleBuilder:
            slipType !== "builder" && (row.group || partnerOf(rows, row))
                ? () => onChange(toggleBuilder(rows, row))
                : null,
    });

    return {
        unfolded,
        picker,
        focus,
        answer,
        actionsFor,
        closePicker: () => setPicker(null),
        undoRemoval: removal?.after === rows ? () => onChange(removal.before) : null,
        add() {
            setUnfolded([]);
            setFocus(null);
            openPicker(pickerFor(newRow(rows, slipType)));
        },
    };
}
