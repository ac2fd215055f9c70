import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StaleBanner } from "@/components/base";
import { useSocketEvent } from "@/hooks/useSocketEvent";
import { useStale } from "@/hooks/useStale";
import { statusQuery } from "@/interfaces/routes/status";

/** Says that the backend hears nothing of matches in play. It gives way to the banner of a `query` that is stale. */
export default function SilentFeedBanner({ query, style }) {
    const { t } = useTranslation("live");
    const { data: status, refetch } = useQuery(statusQuery);
    const stale = useStale(query);
    const silent = status?.feed.silent;
    useSocketEvent("matches", () => silent && refetch({ cancelRefetch: false }));

    if (!silent || stale) return null;
    const updatedAt = Date.parse(status.feed.updatedAt) - status.clockOffset;
    return <StaleBanner cause={t("silentFeed")} updatedAt={updatedAt} style={style} />;
}
