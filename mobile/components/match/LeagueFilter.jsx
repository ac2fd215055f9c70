import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chip } from "@/components/base";
import Sheet from "@/components/modals/Sheet";
import LeaguePicker from "./LeaguePicker";

/** A chip that opens the choice of leagues. A single one is named, if it is among `leagues`. */
export default function LeagueFilter({ leagueIds, leagues = [], onChange, style }) {
    const { t } = useTranslation("live");
    const [picking, setPicking] = useState(false);
    const close = () => setPicking(false);
    const count = leagueIds.length;
    const only = count === 1 ? leagues.find(({ id }) => id === leagueIds[0]) : null;

    return (
        <>
            <Chip
                label={count > 0 ? (only?.name ?? t("filters.leagueCount", { count })) : t("leagues.title")}
                trailingIcon="chevron-down"
                selected={count > 0}
                onPress={() => setPicking(true)}
                style={style}
            />
            <Sheet
                visible={picking}
                title={t("leagues.title")}
                onClose={close}
                scroll={false}
                footer={<Button label={t("actions.done")} onPress={close} />}
            >
                <LeaguePicker leagueIds={leagueIds} onChange={onChange} />
            </Sheet>
        </>
    );
}
