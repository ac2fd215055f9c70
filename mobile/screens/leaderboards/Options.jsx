import { capitalised } from "@novanta/rules/text.js";
import { PLAYER_METRICS, ROLES } from "@novanta/rules/stats/player-metrics.js";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";
import OptionChip from "./OptionChip";

/** What narrows a leaderboard. An option that is undefined is left to the backend. */
export default function Options({ board, onChange }) {
    const { t } = useTranslation("analysis");
    const { language } = useFormat();
    const chipFor = (name, options, labelOf, value = board[name]) => (
        <OptionChip
            title={t(`leaderboards.options.${name}`)}
            onChange={(option) => onChange({ [name]: option })}
            changed={board[name] !== undefined}
            {...{ options, labelOf, value }}
        />
    );
    const roleName = (role) => (role ? capitalised(ROLES[role].plural[language]) : t("leaderboards.anyRole"));
    const sampleName = (count) => (count ? t("leaderboards.atLeast", { count }) : t("leaderboards.usualSample"));
    const ofPlayers = board.of === "players";

    return (
        <>
            {!ofPlayers &&
                chipFor("split", [undefined, "home", "away"], (split = "all") => t(`leaderboards.venues.${split}`))}
            {ofPlayers && chipFor("role", [undefined, ...Object.keys(ROLES)], roleName)}
            {ofPlayers &&
                board.market !== "rating" &&
                chipFor(
                    "by",
                    ["average", "total"],
                    (by) => t(`leaderboards.by.${by}`),
                    board.by ?? PLAYER_METRICS[board.market].rankBy,
                )}
            {chipFor("minSample", [undefined, 1, 3, 5, 10, 20], sampleName)}
        </>
    );
}
