import { useTranslation } from "react-i18next";
import GatedScreen from "@/components/analysis/GatedScreen";
import Explorer from "./Explorer";

export default function AnalysisScreen() {
    const { t } = useTranslation("analysis");
    return (
        <GatedScreen feature="profiles" title={t("tabs.Analysis")}>
            <Explorer />
        </GatedScreen>
    );
}
