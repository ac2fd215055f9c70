import { useFocusEffect } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Panel, QueryView, SignInPrompt } from "@/components/base";
import Disclaimer from "@/components/entities/Disclaimer";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
import { useGo } from "@/hooks/useGo";
import { profileQuery } from "@/interfaces/routes/profile";
import { sessionToken } from "@/utils/session";
import { useStore } from "@/utils/store";
import AccountPanel from "./AccountPanel";
import AlertsPanel from "./AlertsPanel";
import Allowances from "./Allowances";
import Identity from "./Identity";
import LanguagePanel from "./LanguagePanel";
import PlanPanel from "./PlanPanel";

function Summary() {
    return (
        <QueryView query={useQuery(profileQuery)}>
            {(profile) => (
                <>
                    <Identity profile={profile} />
                    <PlanPanel profile={profile} />
                    <Allowances usage={profile.usage} />
                </>
            )}
        </QueryView>
    );
}

export default function ProfileScreen({ navigation }) {
    const { t } = useTranslation("account");
    const { profile, refresh } = useAccount();
    const hasSession = Boolean(useStore(sessionToken));
    const go = useGo();
    const hasPerformance = navigation.getParent()?.getState().routeNames.includes("Performance");

    // Other screens spend the allowances shown here.
    useFocusEffect(useCallback(() => void refresh(), [refresh]));

    return (
        <Page title={t("tabs.Profile")}>
            {hasSession ? <Summary /> : <SignInPrompt />}
            {profile && hasPerformance && (
                <Panel>
                    <ListRow
                        icon="chart-line"
                        title={t("profile.performance")}
                        subtitle={t("profile.performanceDetail")}
                        onPress={() => go("Performance")}
                    />
                </Panel>
            )}
            <LanguagePanel />
            {profile && <AlertsPanel />}
            <Panel>
                <ListRow
                    icon="information-outline"
                    title={t("legal.title")}
                    subtitle={t("profile.aboutDetail")}
                    onPress={() => go("Legal", { page: "about" })}
                />
            </Panel>
            {profile && <AccountPanel />}
            <Disclaimer />
        </Page>
    );
}
