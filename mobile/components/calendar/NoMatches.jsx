import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { calendarQuery } from "@/interfaces/routes/live";

/** An empty day offers the next day with matches, or else the last. */
export default function NoMatches({ day, onChoose, style }) {
    const { t } = useTranslation("live");
    const format = useFormat();
    const { data } = useQuery(calendarQuery({ from: day, to: day }));
    const nearest = data?.after ?? data?.before;

    return (
        <EmptyState
            icon="calendar-blank-outline"
            title={t("empty.day")}
            message={data && !nearest ? t("empty.noDataHint") : t("empty.dayHint")}
            action={
                nearest && {
                    label: t("empty.goTo", { day: format.date(nearest, "full") }),
                    variant: "tonal",
                    onPress: () => onChoose(nearest),
                }
            }
            style={style}
        />
    );
}
