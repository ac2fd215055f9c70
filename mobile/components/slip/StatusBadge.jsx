import { useTranslation } from "react-i18next";
import { Badge } from "@/components/base";
import { isLive } from "./describe";

const LOOKS = {
    live: { icon: "circle", tone: "won" },
    open: { tone: "muted" },
    won: { icon: "check", tone: "won" },
    lost: { icon: "close", tone: "lost" },
    void: { tone: "muted" },
    partial: { tone: "info" },
    cashedOut: { tone: "info" },
};

function standingOf(slip) {
    if (slip.cashOut != null) return "cashedOut";
    return isLive(slip) ? "live" : slip.status;
}

export default function StatusBadge({ slip, style }) {
    const { t } = useTranslation("slips");
    const standing = standingOf(slip);
    return <Badge label={t(`status.${standing}`)} style={style} {...LOOKS[standing]} />;
}
