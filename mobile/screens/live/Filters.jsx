import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chip, ChipRow } from "@/components/base";
import Sheet from "@/components/modals/Sheet";
import { useGate } from "@/hooks/useGate";
import LeaguePicker from "./LeaguePicker";

export default function Filters({ filters, inPlay, style }) {
    const { t } = useTranslation("live");
    const { demand } = useGate();
    const [picking, setPicking] = useState(false);
    const { live, onSlips, leagueIds } = filters;
    const close = () => setPicking(false);

    return (
        <>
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
                <Chip
                    label={
                        leagueIds.length > 0
                            ? t("filters.leagueCount", { count: leagueIds.length })
                            : t("leagues.title")
                    }
                    trailingIcon="chevron-down"
                    selected={leagueIds.length > 0}
                    onPress={() => setPicking(true)}
                />
            </ChipRow>
            <Sheet
                visible={picking}
                title={t("leagues.title")}
                onClose={close}
                scroll={false}
                footer={<Button label={t("actions.done")} onPress={close} />}
            >
                <LeaguePicker leagueIds={leagueIds} onChange={filters.setLeagueIds} />
            </Sheet>
        </>
    );
}
