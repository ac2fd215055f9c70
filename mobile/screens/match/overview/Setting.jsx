import { capitalised } from "@novanta/rules/text.js";
import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow, Panel, Text } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";

const CARDS = teamMetric("cards");
const WEATHER_ICONS = new Map([
    ["clear", "weather-sunny"],
    ["cloudy", "weather-cloudy"],
    ["rain", "weather-pouring"],
    ["storm", "weather-lightning-rainy"],
    ["snow", "weather-snowy"],
    ["fog", "weather-fog"],
    ["wind", "weather-windy"],
]);

function Referee({ referee: { name, cards } }) {
    const { t } = useTranslation("match");
    const { value, help, account, explain } = useFigures();
    const row = { icon: "whistle-outline", title: name, subtitle: t("setting.referee") };
    if (!cards) return <ListRow {...row} />;

    const lines = [
        help(CARDS),
        account(name, CARDS, cards),
        cards.league != null && t("analysis:leagueAt.all", { value: value(CARDS, cards.league, 2) }),
    ];
    const average = (
        <View>
            <Text variant="figure" tone="attention" align="right">
                {value(CARDS, cards.value)}
            </Text>
            <Text variant="caption" tone="muted" align="right">
                {t("setting.cardsEach")}
            </Text>
        </View>
    );
    return <ListRow {...row} trailing={average} onPress={() => explain(t("setting.cardAverage"), lines)} />;
}

function Weather({ weather: { tempC, condition } }) {
    const { t } = useTranslation("match");
    const format = useFormat();
    const code = condition.toLowerCase();
    const words = WEATHER_ICONS.has(code) ? t(`weather.${code}`) : capitalised(condition);

    return (
        <ListRow
            icon={WEATHER_ICONS.get(code) ?? "thermometer"}
            title={[words, `${format.number(tempC, 0)} °C`].filter(Boolean).join(", ")}
            subtitle={t("setting.weather")}
        />
    );
}

/** When and where a match is played. What the source does not say has no row. */
export default function Setting({ match, style }) {
    const { t } = useTranslation("match");
    const format = useFormat();
    const { league, season, kickoff, dateOnly, day, stadium, referee, weather, tv } = match;

    return (
        <Panel title={t("setting.title")} style={style}>
            <View>
                <ListRow
                    icon="trophy-outline"
                    title={league.name}
                    subtitle={[format.country(league.country), season].filter(Boolean).join(" · ")}
                />
                <ListRow
                    icon="calendar-clock-outline"
                    title={
                        dateOnly ? format.date(day, "long") : `${format.date(kickoff, "long")}, ${format.time(kickoff)}`
                    }
                    subtitle={t("setting.kickoff")}
                />
                {stadium ? <ListRow icon="stadium-outline" title={stadium} subtitle={t("setting.stadium")} /> : null}
                {referee && <Referee referee={referee} />}
                {weather && <Weather weather={weather} />}
                {tv.length > 0 && <ListRow icon="television" title={tv.join(", ")} subtitle={t("setting.tv")} />}
            </View>
        </Panel>
    );
}
