import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/components/base";
import LeagueFilter from "@/components/match/LeagueFilter";
import { useGate } from "@/hooks/useGate";

export default function Filters({ filters, inPlay, style }) {
    const { t } = useTranslation("live");
    const { demand } = useGate();
    const { live, onSlips, leagueIds } = filters;

    return (
        <ChipRow style={style}>
            <Chip label={t("filters.all")} selected={!filters.active} onPress={filters.clear} />
            <Chip
                label={inPlay > 0 ? `${t("filters.live")} ${inPlay}` : t("filters.live")}
                icon="circle"
                iconTone={inPlay > 0 ? "won" : "outline"}
                selected={live}
                onPress={() => filters.setLive(!live)}
            />
            <Chip
                label={t("filters.onSlips")}
                selected={onSlips}
                onPress={() => demand("slips") && filters.setOnSlips(!onSlips)}
            />
            <LeagueFilter leagueIds={leagueIds} onChange={filters.setLeagueIds} />
        </ChipRow>
    );
}
