import { hasStarted } from "@novanta/rules/match/clock.js";
import { SIDES } from "@novanta/rules/match/timeline.js";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/base";
import { formationOf } from "./formation";
import Pitch from "./Pitch";
import Squad from "./Squad";

export default function Lineups({ match }) {
    const { t } = useTranslation("match");
    const { lineups } = match;
    if (!lineups) {
        const cause = hasStarted(match) ? "none" : "early";
        return <EmptyState icon="soccer-field" title={t(`lineups.${cause}`)} message={t(`lineups.${cause}Hint`)} />;
    }

    const [home, away] = SIDES.map((side) => formationOf(lineups[side].starters));
    const drawn = Boolean(home && away);
    return (
        <>
            {drawn && <Pitch match={match} formations={{ home, away }} />}
            {(drawn ? ["bench"] : ["starters", "bench"]).flatMap((part) =>
                SIDES.map((side) => (
                    <Squad
                        key={`${part} ${side}`}
                        title={match[side].name}
                        note={t(`lineups.${part}`)}
                        players={lineups[side][part]}
                    />
                )),
            )}
        </>
    );
}
