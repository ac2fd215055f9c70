import { FEATURES, TRIAL_DAYS } from "@novanta/rules/access.js";
import { HELPLINES } from "@novanta/rules/helplines.js";
import Constants from "expo-constants";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Panel, Tabs, Text } from "@/components/base";
import Page from "@/components/navigation/Page";
import Credits from "@/screens/live/Credits";
import Contact from "./Contact";

const PAGES = ["about", "privacy", "terms"];

const FIGURES = {
    helplines: HELPLINES,
    trialDays: TRIAL_DAYS,
    freeMatches: FEATURES.matchAnalysis.free,
    freeQuestions: FEATURES.assistant.free,
    premiumQuestions: FEATURES.assistant.premium,
};

export default function LegalScreen({ navigation, route }) {
    const { t } = useTranslation("account");
    const scroller = useRef(null);
    const page = PAGES.includes(route.params?.page) ? route.params.page : PAGES[0];
    const sections = t(`legal.${page}.sections`, { returnObjects: true, ...FIGURES });

    function turnTo(next) {
        navigation.setParams({ page: next });
        scroller.current?.scrollTo({ y: 0, animated: false });
    }

    const tabs = (
        <Tabs tabs={PAGES.map((key) => ({ key, label: t(`legal.${key}.tab`) }))} value={page} onChange={turnTo} />
    );
    return (
        <Page title={t("legal.title")} actions={null} header={tabs} scrollRef={scroller}>
            {Object.entries(sections).map(([key, { title, text }], index) => (
                <Panel key={key} title={title} highlight={index === 0}>
                    <Text selectable tone={index === 0 ? "text" : "muted"}>
                        {text}
                    </Text>
                    {key === "matchData" && <Credits />}
                </Panel>
            ))}
            <Contact />
            <Text variant="caption" tone="muted" align="center">
                {t("legal.version", { version: Constants.expoConfig?.version })}
            </Text>
        </Page>
    );
}
