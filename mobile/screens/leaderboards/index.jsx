import { useTranslation } from "react-i18next";
import GatedScreen from "@/components/analysis/GatedScreen";
import Rankings from "./Rankings";

export default function LeaderboardsScreen() {
    const { t } = useTranslation("analysis");
    return (
        <GatedScreen feature="leaderboards" title={t("leaderboards.title")}>
            <Rankings />
        </GatedScreen>
    );
}
