import { useTranslation } from "react-i18next";
import { View } from "react-native";
import HitRateRow from "@/components/analysis/HitRateRow";
import { Divider, ListRow, Panel } from "@/components/base";
import Monogram from "@/components/entities/Monogram";
import { useGo } from "@/hooks/useGo";
import { SIDE_TONES } from "@/utils/sides";

export default function PlayerSignals({ match, signals, style }) {
    const { t } = useTranslation("analysis");
    const go = useGo();
    if (!signals?.length) return null;
    const players = [...new Map(signals.map((signal) => [signal.player.id, signal])).values()];

    return (
        <Panel title={t("hitRate.title")} style={style}>
            {players.map(({ player, side }) => (
                <View key={player.id}>
                    <Divider />
                    <ListRow
                        leading={<Monogram id={match[side].id} name={match[side].name} />}
                        title={player.name}
                        tone={SIDE_TONES[side]}
                        onPress={() => go("Player", { playerId: player.id })}
                    />
                    {signals
                        .filter((signal) => signal.player.id === player.id)
                        .map((rate) => (
                            <HitRateRow key={rate.key} {...{ rate, player, match }} tone={SIDE_TONES[side]} />
                        ))}
                </View>
            ))}
        </Panel>
    );
}
