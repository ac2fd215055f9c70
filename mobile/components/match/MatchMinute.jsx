import { useTranslation } from "react-i18next";
import { Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { matchClock } from "@/utils/matchClock";

const TONES = { live: "won", ht: "info", postponed: "attention", abandoned: "attention" };

/** The minute with announced stoppage, or else the kick-off time or status. It is a Text, so it nests in one. */
export default function MatchMinute({ match, inFull, ...text }) {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Text variant="monoSmall" tone={TONES[match.status] ?? "muted"} {...text}>
            {matchClock(match, { t, format, inFull })}
        </Text>
    );
}
