import { useCallback } from "react";
import CardList from "@/components/slip/CardList";
import SlipCard from "@/components/slip/SlipCard";
import { isPlaying } from "@/components/slip/describe";
import { useGo } from "@/hooks/useGo";
import { useSlipRooms } from "@/hooks/useSlipRooms";
import { slipsIn } from "@/utils/slipCache";

const isOn = ({ selections }) => selections.some(isPlaying);

// A slip keeps its place at the moment it settles, and a history keeps its own order.
const inPlayFirst = (slips) =>
    slips.some(({ status }) => status === "open") ? [...slips].sort((a, b) => isOn(b) - isOn(a)) : slips;

/** The cards of an infinite query of slips. Those in play come first. Other props are CardList's. */
export default function SlipList({ query, ...list }) {
    const go = useGo();
    const slips = inPlayFirst(slipsIn(query.data));
    const open = useCallback(({ id }) => go("SlipDetail", { slipId: id }), [go]);
    useSlipRooms(slips);

    const renderCard = (slip, style) => <SlipCard slip={slip} onPress={open} style={style} />;
    return <CardList floating {...{ query, slips, renderCard }} {...list} />;
}
