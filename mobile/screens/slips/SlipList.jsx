import { useCallback } from "react";
import CardList from "@/components/slip/CardList";
import SlipCard from "@/components/slip/SlipCard";
import { isLive } from "@/components/slip/describe";
import { useGo } from "@/hooks/useGo";
import { useSlipRooms } from "@/hooks/useSlipRooms";
import { slipsIn } from "@/utils/slipCache";

/** The cards of an infinite query of slips. Those in play come first. Other props are CardList's. */
export default function SlipList({ query, ...list }) {
    const go = useGo();
    const slips = [...slipsIn(query.data)].sort((a, b) => isLive(b) - isLive(a));
    const open = useCallback(({ id }) => go("SlipDetail", { slipId: id }), [go]);
    useSlipRooms(slips);

    const renderCard = (slip, style) => <SlipCard slip={slip} onPress={open} style={style} />;
    return <CardList floating {...{ query, slips, renderCard }} {...list} />;
}
