import { FILTER_RANGES } from "@novanta/rules/stats/filters.js";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useWrite } from "@/hooks/useWrite";
import { createPreset, deletePreset, presetsQuery, renamePreset } from "@/interfaces/routes/analysis";

/** The saved presets. `current` is the one that holds these thresholds, and `name(text)` renames it or saves a new one. */
export function usePresets(thresholds) {
    const client = useQueryClient();
    const { data: all = [] } = useQuery(presetsQuery);
    const reload = () => client.invalidateQueries({ queryKey: presetsQuery.queryKey });
    const { mutate: remove } = useWrite({ mutationFn: deletePreset, onSettled: reload });
    const current = all.find((preset) =>
        Object.keys(FILTER_RANGES).every((key) => preset.thresholds[key] === thresholds[key]),
    );

    async function name(text) {
        await (current ? renamePreset(current.id, text) : createPreset({ name: text, thresholds }));
        await reload();
    }

    return { all, current, canSave: Object.keys(thresholds).length > 0, name, remove };
}
