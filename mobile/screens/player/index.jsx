import { useTranslation } from "react-i18next";
import GatedScreen from "@/components/analysis/GatedScreen";
import PlayerProfile from "./PlayerProfile";

export default function PlayerScreen({ route }) {
    const { t } = useTranslation("analysis");
    const { playerId } = route.params;
    return (
        <GatedScreen feature="profiles" subject="player" title={t("player.title")}>
            <PlayerProfile key={playerId} playerId={playerId} />
        </GatedScreen>
    );
}
