import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Row, SearchField } from "@/components/base";
import Monogram from "@/components/entities/Monogram";
import MatchMinute from "@/components/match/MatchMinute";
import { useDebounced } from "@/hooks/useDebounced";
import { useFormat } from "@/hooks/useFormat";
import { matchSearchQuery } from "@/interfaces/routes/editor";
import { onMatch, onOwnEvent } from "../form/edits";
import { kickoffOf, teamsOf } from "../matchWords";
import KeepWords from "./KeepWords";
import PickerList from "./PickerList";
import Results from "./Results";

export default function MatchPicker({ row, onAnswer, style }) {
    const { t } = useTranslation("editor");
    const format = useFormat();
    const [text, setText] = useState(row.eventName ?? "");
    const query = useQuery(matchSearchQuery(useDebounced(text.trim())));

    return (
        <>
            <SearchField autoFocus label={t("pickers.matchId.search")} value={text} onChangeText={setText} />
            <PickerList style={style}>
                <Results query={query} empty={t("pickers.matchId.empty")}>
                    {(match) => (
                        <ListRow
                            key={match.id}
                            leading={
                                <Row gap="xxs">
                                    <Monogram id={match.home.id} name={match.home.name} />
                                    <Monogram id={match.away.id} name={match.away.name} />
                                </Row>
                            }
                            title={teamsOf(match)}
                            subtitle={`${match.league.name} · ${kickoffOf(match, format)}`}
                            trailing={match.status !== "scheduled" && <MatchMinute match={match} />}
                            onPress={() => onAnswer(onMatch(row, match))}
                        />
                    )}
                </Results>
                <KeepWords text={text} consequence={t("own.settle")} onKeep={(words) => onAnswer(onOwnEvent(words))} />
            </PickerList>
        </>
    );
}
