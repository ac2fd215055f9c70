import { selectionLabel } from "@novanta/rules/markets/labels.js";
import { buildersToReprice, repriced } from "@novanta/rules/slips/reprice.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Panel, Text } from "@/components/base";
import { useGo } from "@/hooks/useGo";
import { correctSlip, replaceSlip } from "@/interfaces/routes/slips";
import FigureSheet from "./FigureSheet";

const awaitsOwner = ({ waiting, match }) =>
    ["owner", "no_data", "player_unknown"].includes(waiting) && (!match || match.status === "ft");

function Prompt({ name, icon, words, onPress }) {
    const { t } = useTranslation("slips");
    return (
        <Panel tone="info" icon={icon} title={t(`prompts.${name}.title`)}>
            <Text variant="small">{t(`prompts.${name}.message`, words)}</Text>
            <Button compact label={t(`prompts.${name}.action`)} onPress={onPress} style={styles.action} />
        </Panel>
    );
}

/** What the slip needs from its owner: a stake, a result, a builder's new price or a new bonus. */
export default function Prompts({ slip, onSettle }) {
    const { language } = useTranslation("slips").i18n;
    const go = useGo();
    const [asking, setAsking] = useState(null);
    const close = () => setAsking(null);
    if ((slip.cashOut ?? slip.manualReturn) !== null) return null;

    const unsettled = slip.status === "open" && slip.selections.find(awaitsOwner);
    const [builder] = slip.status === "lost" ? [] : buildersToReprice(slip);
    const about = (selection) => ({ selection: selectionLabel(selection, language) });

    return (
        <>
            {slip.source === "copy" && slip.stake === 0 && slip.status === "open" && (
                <Prompt name="stake" icon="content-copy" onPress={() => go("SlipEditor", { slipId: slip.id })} />
            )}
            {unsettled && (
                <Prompt name="settle" icon="gavel" words={about(unsettled)} onPress={() => onSettle(unsettled)} />
            )}
            {builder && (
                <Prompt
                    name="reprice"
                    icon="link-variant-off"
                    words={about(builder.selections.find(({ result }) => result === "void"))}
                    onPress={() => setAsking("price")}
                />
            )}
            {slip.bonusPrompt && <Prompt name="bonus" icon="gift-outline" onPress={() => setAsking("bonus")} />}
            {asking === "price" && builder && (
                <FigureSheet
                    name="price"
                    kind="odds"
                    save={(odds) => replaceSlip(slip.id, repriced(slip, builder, odds))}
                    onClose={close}
                />
            )}
            {asking === "bonus" && (
                <FigureSheet
                    name="manualBonus"
                    currency={slip.currency}
                    save={(manualBonus) => correctSlip(slip.id, { manualBonus })}
                    onClose={close}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ action: { alignSelf: "flex-start" } });
