import { useState } from "react";
import { Keyboard } from "react-native";
import { changeRow, newRow, partnerOf, removeRow, toggleBuilder } from "./form/edits";
import { flaggedRows, missingOf } from "./form/rows";

const PICKER_OF_FIELD = { matchId: "matchId", market: "market", pick: "market", playerId: "playerId" };

/**
 * Which rows are unfolded, which picker is up and where the caret goes. Each answer leads on to the next thing that
 * its row lacks, so a new selection takes a tap for its match and one or two for its bet.
 */
export function useRowEditing({ rows, slipType, startAdding, onChange, onLastDone }) {
    const needOf = (row) => row && { key: row.key, field: missingOf(row, slipType)[0] };

    function pickerFor(row) {
        const field = PICKER_OF_FIELD[needOf(row).field];
        return field ? { row, field } : null;
    }

    const [unfolded, setUnfolded] = useState([]);
    const [picker, setPicker] = useState(() => (startAdding ? pickerFor(newRow(rows, slipType)) : null));
    const [focus, setFocus] = useState(() => needOf(flaggedRows(rows, slipType)[0]));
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

    function answer(changes) {
        const row = { ...picker.row, ...changes };
        onChange(changeRow(rows, picker.row, changes));
        openPicker(pickerFor(row));
        setFocus(needOf(row));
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
        change: (changes) => onChange(changeRow(rows, row, changes)),
        take(changes) {
            fold(row);
            onChange(changeRow(rows, row, changes));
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
