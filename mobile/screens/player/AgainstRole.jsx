import { PLAYER_METRICS, ROLES } from "@novanta/rules/stats/player-metrics.js";
import { useTranslation } from "react-i18next";
import NormRow from "@/components/analysis/NormRow";
import { Panel } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";

const BAND_TONES = { above: "won", normal: "muted", below: "lost" };

export default function AgainstRole({ stats: { player, role, figures }, keys, style }) {
    const { t } = useTranslation("analysis");
    const format = useFormat();
    const { account } = useFigures();
    const peers = role && ROLES[role].plural[format.language];

    function rowOf(key) {
        const [metric, figure] = [PLAYER_METRICS[key], figures[key]];
        const { norm, band } = figure;
        const digits = key === "rating" ? 1 : 2;
        const value = format.number(norm, digits);
        const own =
            key === "rating" ? t("player.average", { count: figure.sample }) : account(player.name, metric, figure);
        return (
            <NormRow
                key={key}
                amount={figure.value}
                note={band && `${peers} ${value}`}
                verdict={band && { label: t(`player.bands.${band}`), tone: BAND_TONES[band] }}
                explanation={[
                    own,
                    band && t("player.norm", { peers, value, sample: format.number(figure.normSample) }),
                ]}
                {...{ metric, norm, digits }}
            />
        );
    }

    return (
        <Panel title={role ? t("player.againstRole") : t("player.averages")} note={t("perMatch")} style={style}>
            {keys.map(rowOf)}
        </Panel>
    );
}
