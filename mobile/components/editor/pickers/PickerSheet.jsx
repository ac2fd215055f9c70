import { useTranslation } from "react-i18next";
import Sheet from "@/components/modals/Sheet";
import MarketPicker from "./MarketPicker";
import MatchPicker from "./MatchPicker";
import PlayerPicker from "./PlayerPicker";

const PICKERS = { matchId: MatchPicker, market: MarketPicker, playerId: PlayerPicker };

/** Asks for one `field` of a row. The pickers share a sheet, because iOS opens none while another is closing. */
export default function PickerSheet({ row, field, onAnswer, onClose, style }) {
    const { t } = useTranslation("editor");
    const Picker = PICKERS[field];
    return (
        <Sheet visible scroll={false} title={t(`pickers.${field}.title`)} onClose={onClose} style={style}>
            <Picker row={row} onAnswer={onAnswer} />
        </Sheet>
    );
}
