import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AccessTeaser from "@/components/analysis/AccessTeaser";
import { IconButton, Tabs } from "@/components/base";
import AccountActions from "@/components/navigation/AccountActions";
import Page from "@/components/navigation/Page";
import Viewfinder from "@/components/scan/Viewfinder";
import { useAccount } from "@/context/account";
import { useGo } from "@/hooks/useGo";
import { slipsQuery } from "@/interfaces/routes/slips";
import NewSlipButton from "./NewSlipButton";
import OpenSlips from "./OpenSlips";
import SettledSlips from "./SettledSlips";

function Actions() {
    const { t } = useTranslation("performance");
    const go = useGo();
    return (
        <>
            <IconButton icon="chart-line" label={t("title")} onPress={() => go("Performance")} />
            <AccountActions />
        </>
    );
}

function OwnSlips() {
    const { t } = useTranslation("slips");
    const [tab, setTab] = useState("open");
    const open = useInfiniteQuery(slipsQuery({ status: "open" }));
    const count = open.data?.pages[0].openCount;
    const tabs = [
        { key: "open", label: count ? `${t("lists.open")} · ${count}` : t("lists.open") },
        { key: "settled", label: t("lists.settled") },
    ];

    return (
        <Page
            title={t("tabs.Slips")}
            actions={<Actions />}
            header={<Tabs tabs={tabs} value={tab} onChange={setTab} />}
            floating={<NewSlipButton />}
            scroll={false}
        >
            {tab === "open" ? <OpenSlips query={open} /> : <SettledSlips />}
        </Page>
    );
}

export default function SlipsScreen() {
    const { t } = useTranslation("slips");
    const { signedIn } = useAccount();
    if (signedIn) return <OwnSlips />;
    return (
        <Page title={t("tabs.Slips")}>
            <AccessTeaser feature="slips" picture={<Viewfinder height={168} />} />
        </Page>
    );
}
