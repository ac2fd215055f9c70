import { useTranslation } from "react-i18next";
import IncidentMark from "../IncidentMark";
import SideEntry from "../SideEntry";
import { momentText } from "../words";
import SidesPanel from "./SidesPanel";

export default function Booked({ match, style }) {
    const { t } = useTranslation("match");
    return (
        <SidesPanel title={t("overview.booked")} match={match} entries={match.booked} style={style}>
            {({ key, side, type, player, ...moment }) => (
                <SideEntry
                    key={key}
                    mark={<IncidentMark type={type} />}
                    player={player}
                    title={player?.name ?? t(`incidents.${type}`)}
                    notes={[momentText(moment), type !== "yellow" && t("short.sentOff")]}
                    mirrored={side === "away"}
                />
            )}
        </SidesPanel>
    );
}
