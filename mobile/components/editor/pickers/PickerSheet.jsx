import { useTranslation } from "react-i18next";
import { Text } from "@/components/base";
import Sheet from "@/components/modals/Sheet";
import { useFormat } from "@/hooks/useFormat";
import { eventWords } from "../matchWords";
import PrintedRow from "../PrintedRow";
import MarketPicker from "./MarketPicker";
import MatchPicker from "./MatchPicker";
import PlayerPicker from "./PlayerPicker";

const CROP_HEIGHT = 72;
const PICKERS = { matchId: MatchPicker, market: MarketPicker, playerId: PlayerPicker };

/** Asks for one `field` of a row. The pickers share a sheet, because iOS opens none while another is closing. */
export default function PickerSheet({ row, field, crop, onAnswer, onClose, style }) {
    const { t } = useTranslation("editor");
    const format = useFormat();
    const event = field !== "matchId" && eventWords(row, format);
    const Picker = PICKERS[field];
    return (
        <Sheet visible scroll={false} title={t(`pickers.${field}.title`)} onClose={onClose} style={style}>
            {event ? <Text tone="muted">{event}</Text> : null}
            <PrintedRow row={row} crop={crop} maxHeight={CROP_HEIGHT} />
            <Picker row={row} onAnswer={onAnswer} />
        </Sheet>
    );
}
