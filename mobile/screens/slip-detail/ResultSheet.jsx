import { STATE_OF_RESULT } from "@novanta/rules/markets/judge.js";
import { selectionLabel } from "@novanta/rules/markets/labels.js";
import { isAutomatic } from "@novanta/rules/markets/selection.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, CheckRow, Icon, Panel, Text } from "@/components/base";
import Sheet from "@/components/modals/Sheet";
import { STATE_LOOKS } from "@/components/slip/describe";
import MatchLine from "@/components/slip/MatchLine";
import { useGo } from "@/hooks/useGo";
import { correctSlip } from "@/interfaces/routes/slips";
import { useSlipWrite } from "./useSlipWrite";

function resultsOf({ line, market }) {
    const mayBeHalved = market === "other" || !Number.isInteger((line ?? 0) * 2);
    return mayBeHalved ? ["won", "lost", "void", "half_won", "half_lost"] : ["won", "lost", "void"];
}

/** One selection: the way to its match, and the owner's own word on its result. */
export default function ResultSheet({ selection, onClose, style }) {
    const { t, i18n } = useTranslation("slips");
    const go = useGo();
    const { id, slipId, matchId, manualResult, computed } = selection;
    const automatic = isAutomatic(selection);
    const write = useSlipWrite((result) => correctSlip(slipId, { selections: [{ id, manualResult: result }] }));

    const choice = (result) => ({
        role: "radio",
        checked: result === (write.isPending ? write.variables : manualResult),
        disabled: write.isPending,
        onChange: () => write.mutate(result, { onSuccess: onClose }),
    });

    function openMatch() {
        onClose();
        go("Match", { matchId });
    }

    return (
        <Sheet visible title={selectionLabel(selection, i18n.language)} {...{ onClose, style }}>
            <MatchLine selection={selection} />
            {matchId ? (
                <Button compact variant="tonal" icon="soccer" label={t("result.openMatch")} onPress={openMatch} />
            ) : null}
            <Panel title={t("result.title")}>
                <Text variant="small" tone="muted">
                    {t(automatic ? "result.correctHint" : "result.ownHint")}
                </Text>
                <View role="radiogroup" aria-label={t("result.title")}>
                    <CheckRow
                        leading={<Icon name={automatic ? "autorenew" : "clock-outline"} size={22} tone="muted" />}
                        title={t(automatic ? "result.automatic" : "result.undecided")}
                        subtitle={automatic ? t(`states.${computed.result ?? computed.state}`) : undefined}
                        {...choice(null)}
                    />
                    {resultsOf(selection).map((result) => {
                        const { icon, tone } = STATE_LOOKS[STATE_OF_RESULT[result]];
                        const leading = <Icon name={icon} size={22} tone={tone} />;
                        return (
                            <CheckRow
                                key={result}
                                leading={leading}
                                title={t(`states.${result}`)}
                                {...choice(result)}
                            />
                        );
                    })}
                </View>
            </Panel>
        </Sheet>
    );
}
