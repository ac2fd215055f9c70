import { hasStarted } from "@novanta/rules/match/clock.js";
import { useTranslation } from "react-i18next";
import { Button, ListRow, Panel } from "@/components/base";
import { useAccount } from "@/context/account";
import StatBars from "../StatBars";
import { statRows } from "../statRows";
import Booked from "./Booked";
import OwnSelections from "./OwnSelections";
import Scorers from "./Scorers";
import Setting from "./Setting";
import Standouts from "./Standouts";

const SUMMARY = ["shots", "shots_on_target", "corners", "cards"];

export default function Overview({ match, unlocked, onOpen }) {
    const { t } = useTranslation("match");
    const { profile } = useAccount();
    const summary = hasStarted(match) ? statRows(match).filter(({ code }) => SUMMARY.includes(code)) : [];

    return (
        <>
            <Scorers match={match} />
            {profile && <OwnSelections matchId={match.id} />}
            {summary.length > 0 && (
                <Panel title={t("overview.summary")}>
                    <StatBars match={match} rows={summary} />
                    <Button compact variant="text" label={t("overview.allStats")} onPress={() => onOpen("stats")} />
                </Panel>
            )}
            <Standouts match={match} />
            <Booked match={match} />
            <Setting match={match} />
            {match.hasAnalysis && (
                <Panel highlight>
                    <ListRow
                        icon="creation"
                        title={t("overview.compare")}
                        subtitle={
                            profile && !unlocked
                                ? t("analysis:freeLeft", profile.usage.matches)
                                : t("overview.compareHint")
                        }
                        onPress={() => onOpen("analysis")}
                    />
                </Panel>
            )}
        </>
    );
}
