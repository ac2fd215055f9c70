import { oddsLabel } from "@novanta/rules/money/odds.js";
import { useTranslation } from "react-i18next";
import { Button, Callout } from "@/components/base";
import { OFFER_CHANGES, formatSystemSize } from "@/components/editor/form/draft";
import { countUnmatchedEvents, keepUnmatched } from "@/components/editor/form/edits";
import { openOffers, openWarnings } from "@/components/editor/form/notes";
import { useFormat } from "@/hooks/useFormat";

const warning = (text) => ({ text, icon: "alert", tone: "attention" });

/** What a scan found about the slip as a whole, each with the tap that deals with it. */
export default function ScanNotes({ draft, review, currency, onChange, style }) {
    const { t } = useTranslation("editor");
    const format = useFormat();
    const unmatchedCount = countUnmatchedEvents(draft.rows);

    const odds = (value) => oddsLabel(value, format.language);
    const money = (value) => format.money(value, currency);
    const offerTexts = {
        stake: (value) => t("notes.offers.stake", { value: money(value) }),
        systemK: (value) => t("notes.offers.systemK", { value: formatSystemSize(draft, value) }),
        totalOdds: (value) => t("notes.offers.totalOdds", { value: odds(value) }),
        bonusAmount: (value) => t("notes.offers.bonus", { value: money(value) }),
        bonusPercent: (value) => t("notes.offers.bonus", { value: `${format.number(value)}%` }),
    };

    const notes = [
        ...openWarnings(draft, review).map((name) => warning(t(`notes.${name}`))),
        ...openOffers(draft, review).map(([field, value]) => ({
            icon: "auto-fix",
            text: offerTexts[field](value),
            action: { label: t("notes.use"), onPress: () => onChange(OFFER_CHANGES[field](value, format.language)) },
        })),
        unmatchedCount > 1 && {
            text: t("notes.unmatched", { count: unmatchedCount }),
            action: { label: t("notes.keepAll"), onPress: () => onChange({ rows: keepUnmatched(draft.rows) }) },
        },
    ];

    return notes.filter(Boolean).map(({ action, ...note }) => (
        <Callout key={note.text} {...note} style={style}>
            {action && <Button compact variant="text" {...action} />}
        </Callout>
    ));
}
