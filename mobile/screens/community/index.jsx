import { FEED_FILTERS } from "@novanta/rules/community.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, Row, Tabs } from "@/components/base";
import CommunityTeaser from "@/components/community/CommunityTeaser";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
import { useGo } from "@/hooks/useGo";
import Feed from "./Feed";

export default function CommunityScreen() {
    const { t } = useTranslation("community");
    const { signedIn } = useAccount();
    const go = useGo();
    const [filter, setFilter] = useState("all");

    if (!signedIn) {
        return (
            <Page title={t("tabs.Community")}>
                <CommunityTeaser />
            </Page>
        );
    }

    const tabs = FEED_FILTERS.map((key) => ({ key, label: t(`feed.${key}.tab`) }));
    const header = (
        <Row>
            <Tabs tabs={tabs} value={filter} onChange={setFilter} style={styles.tabs} />
            <IconButton icon="account-cog-outline" label={t("people.title")} onPress={() => go("People")} />
        </Row>
    );
    return (
        <Page title={t("tabs.Community")} header={header} scroll={false}>
            <Feed key={filter} filter={filter} onBrowse={() => setFilter("all")} />
        </Page>
    );
}

const styles = StyleSheet.create({ tabs: { flex: 1 } });
