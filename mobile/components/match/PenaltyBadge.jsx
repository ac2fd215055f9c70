import { useTranslation } from "react-i18next";
import { Badge } from "@/components/base";

const LOOKS = {
    pending: { icon: "whistle", tone: "attention" },
    missed: { icon: "close", tone: "lost" },
    cancelled: { tone: "info" },
};

export default function PenaltyBadge({ penalty, style }) {
    const { t } = useTranslation();
    return LOOKS[penalty] ? <Badge label={t(`penaltyBadge.${penalty}`)} style={style} {...LOOKS[penalty]} /> : null;
}
