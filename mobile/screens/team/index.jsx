import { useTranslation } from "react-i18next";
import GatedScreen from "@/components/analysis/GatedScreen";
import TeamProfile from "./TeamProfile";

export default function TeamScreen({ route }) {
    const { t } = useTranslation("analysis");
    const { teamId } = route.params;
    return (
        <GatedScreen feature="profiles" subject="team" title={t("team.title")}>
            <TeamProfile key={teamId} teamId={teamId} />
        </GatedScreen>
    );
}
