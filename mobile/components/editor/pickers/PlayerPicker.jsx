import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, SearchField, SwitchRow } from "@/components/base";
import Monogram from "@/components/entities/Monogram";
import { useDebounced } from "@/hooks/useDebounced";
import { squadSearchQuery } from "@/interfaces/routes/editor";
import { likeliestFirst } from "../form/choices";
import { onPlayer } from "../form/edits";
import KeepWords from "./KeepWords";
import PickerList from "./PickerList";
import Results from "./Results";

export default function PlayerPicker({ row, onAnswer, style }) {
    const { t } = useTranslation("editor");
    const { match } = row;
    const [text, setText] = useState((!row.playerId && row.playerName) || "");
    const [withSubstitute, setWithSubstitute] = useState(row.withSubstitute);
    const sought = useDebounced(text.trim());
    const query = useQuery({
        ...squadSearchQuery(match?.id, sought),
        select: (players) => (sought ? players : likeliestFirst(players, row.market)),
    });
    const choose = (player) => onAnswer({ ...onPlayer(player), withSubstitute });
    const describe = ({ side, role }) => [match[side].name, role && t(`roles.${role}`)].filter(Boolean).join(" · ");

    return (
        <>
            <SearchField
                autoFocus
                autoCapitalize="words"
                label={t("pickers.playerId.search")}
                value={text}
                onChangeText={setText}
            />
            <PickerList style={style}>
                <SwitchRow
                    icon="swap-vertical"
                    title={t("row.substitute")}
                    subtitle={t("pickers.playerId.substitute")}
                    value={withSubstitute}
                    onValueChange={setWithSubstitute}
                />
                {match && (
                    <Results query={query} empty={t("pickers.playerId.empty")}>
                        {(player) => (
                            <ListRow
                                key={player.id}
                                leading={<Monogram id={match[player.side].id} name={match[player.side].name} />}
                                title={player.name}
                                subtitle={describe(player)}
                                trailing={null}
                                onPress={() => choose(player)}
                            />
                        )}
                    </Results>
                )}
                <KeepWords
                    text={text}
                    consequence={match ? t("own.player") : t("own.settle")}
                    onKeep={(name) => choose({ name })}
                />
            </PickerList>
        </>
    );
}
