import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/components/base";
import { suggestionsQuery } from "@/interfaces/routes/assistant";

const RECENT_EXCHANGES = 3;

/** Questions to tap, without those that were just asked. */
export default function Suggestions({ exchanges, disabled, onAsk, style }) {
    const { i18n } = useTranslation();
    const { data = [] } = useQuery(suggestionsQuery(i18n.language));
    const asked = exchanges.slice(-RECENT_EXCHANGES).map(({ question }) => question.text);
    const questions = data.filter((text) => !asked.includes(text));
    if (questions.length === 0) return null;

    return (
        <ChipRow style={style}>
            {questions.map((text) => (
                <Chip key={text} label={text} disabled={disabled} onPress={() => onAsk(text)} />
            ))}
        </ChipRow>
    );
}
