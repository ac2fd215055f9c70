import { ROLES } from "@novanta/rules/stats/player-metrics.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Rating from "@/components/analysis/Rating";
import { ListRow, Panel, Row } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useGo } from "@/hooks/useGo";
import IncidentMark from "../IncidentMark";
import { momentText } from "../words";
import Shirt from "./Shirt";

const marksOf = ({ goals, ownGoals, assists, card, cameOn }) =>
    [
        Array(goals).fill("goal"),
        Array(ownGoals).fill("own_goal"),
        Array(assists).fill("assist"),
        card,
        cameOn && "came_on",
    ]
        .flat()
        .filter(Boolean);

const usedFirst = (first, second) => Boolean(second.cameOn) - Boolean(first.cameOn);

function Member({ player }) {
    const { t } = useTranslation("match");
    const { label } = useFigures();
    const go = useGo();
    const { id, name, role, rating, cameOn, wentOff } = player;
    const notes = [
        role && label(ROLES[role]),
        cameOn && t("lineups.on", { minute: momentText(cameOn) }),
        wentOff && t("lineups.off", { minute: momentText(wentOff) }),
    ];

    return (
        <ListRow
            leading={<Shirt player={player} />}
            title={name}
            subtitle={notes.filter(Boolean).join(" · ")}
            trailing={
                <Row gap="xs">
                    {marksOf(player).map((type, index) => (
                        <IncidentMark key={index} type={type} size={16} />
                    ))}
                    <Rating value={rating} />
                </Row>
            }
            onPress={() => go("Player", { playerId: id })}
        />
    );
}

export default function Squad({ players, ...panel }) {
    if (players.length === 0) return null;
    return (
        <Panel {...panel}>
            <View>
                {[...players].sort(usedFirst).map((player) => (
                    <Member key={player.id} player={player} />
                ))}
            </View>
        </Panel>
    );
}
