import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Panel, QueryView } from "@/components/base";
import SilentFeedBanner from "@/components/match/SilentFeedBanner";
import Page from "@/components/navigation/Page";
import Legs from "@/components/slip/Legs";
import { useGo } from "@/hooks/useGo";
import { useSlipRooms } from "@/hooks/useSlipRooms";
import { slipQuery } from "@/interfaces/routes/slips";
import { cachedSlip, slipsIn } from "@/utils/slipCache";
import Actions from "./Actions";
import Prompts from "./Prompts";
import PublishPanel from "./PublishPanel";
import ResultSheet from "./ResultSheet";
import Summary from "./Summary";
import SystemSizes from "./SystemSizes";

function Slip({ slip }) {
    const { t } = useTranslation("slips");
    const [chosenId, setChosenId] = useState(null);
    const chosen = slip.selections.find(({ id }) => id === chosenId);
    const choose = ({ id }) => setChosenId(id);

    return (
        <>
            <Summary slip={slip} />
            <Prompts slip={slip} onSettle={choose} />
            <Panel title={t("card.selections", { count: slip.selections.length })} note={t("detail.tapHint")}>
                <Legs withOdds slip={slip} onPress={choose} />
            </Panel>
            {slip.type === "system" && <SystemSizes slip={slip} />}
            <PublishPanel slip={slip} />
            <Actions slip={slip} />
            {chosen && <ResultSheet selection={chosen} onClose={() => setChosenId(null)} />}
        </>
    );
}

export default function SlipDetailScreen({ route }) {
    const { t } = useTranslation("slips");
    const { slipId } = route.params;
    const go = useGo();
    const client = useQueryClient();
    const query = useQuery({ ...slipQuery(slipId), ...cachedSlip(client, slipId) });
    const slip = query.error?.status === 404 ? undefined : query.data;
    useSlipRooms(slipsIn(slip));

    const edit = (
        <IconButton icon="pencil-outline" label={t("actions.edit")} onPress={() => go("SlipEditor", { slipId })} />
    );
    return (
        <Page title={t("detail.title")} actions={slip ? edit : null}>
            {slip?.status === "open" && <SilentFeedBanner query={query} />}
            <QueryView query={query}>{(data) => <Slip slip={data} />}</QueryView>
        </Page>
    );
}
