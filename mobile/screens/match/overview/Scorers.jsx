import { useTranslation } from "react-i18next";
import IncidentMark from "../IncidentMark";
import SideEntry from "../SideEntry";
import { momentText } from "../words";
import SidesPanel from "./SidesPanel";

export default function Scorers({ match, style }) {
    const { t } = useTranslation("match");
    const goalText = (goal) => [momentText(goal), goal.penalty && t("short.penalty")].filter(Boolean).join(" ");

    return (
        <SidesPanel title={t("overview.scorers")} match={match} entries={match.scorers} style={style}>
            {({ key, side, player, ownGoal, goals }) => (
                <SideEntry
                    key={key}
                    mark={<IncidentMark type={ownGoal ? "own_goal" : "goal"} />}
                    player={player}
                    title={player?.name ?? t("incidents.goal")}
                    notes={[goals.map(goalText).filter(Boolean).join(", "), ownGoal && t("incidents.own_goal")]}
                    mirrored={side === "away"}
                />
            )}
        </SidesPanel>
    );
}
