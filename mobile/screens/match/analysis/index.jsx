import { useTranslation } from "react-i18next";
import AccessTeaser from "@/components/analysis/AccessTeaser";
import Teaser from "@/components/analysis/Teaser";
import { EmptyState } from "@/components/base";
import { useAccount } from "@/context/account";
import { useFormat } from "@/hooks/useFormat";
import Report from "./Report";

export default function Analysis({ match, unlock }) {
    const { t } = useTranslation("match");
    const format = useFormat();
    const { profile } = useAccount();

    if (!match.hasAnalysis) {
        return <EmptyState icon="chart-box-outline" title={t("analysis.none")} message={t("analysis.noneHint")} />;
    }
    if (!profile) return <AccessTeaser feature="matchAnalysis" />;
    if (unlock.isOpen || unlock.isPending) return <Report match={match} unlocked={unlock.isOpen} />;

    const { matches, resetsAt } = profile.usage;
    const [icon, label, note] =
        matches.left > 0
            ? ["lock-open-variant", t("analysis.unlock"), t("analysis.unlockHint", matches)]
            : [
                  "lock",
                  t("premium.seePlans"),
                  t("billing:standing.unlock_limit", { limit: matches.limit, time: format.time(resetsAt) }),
              ];
    return <Teaser subject="matchAnalysis" action={{ label, onPress: unlock.spend }} {...{ icon, note }} />;
}
