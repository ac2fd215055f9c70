import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import FixtureCard from "@/components/analysis/FixtureCard";
import FixtureFigure from "@/components/analysis/FixtureFigure";
import { Text } from "@/components/base";
import { useFigures } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";

/** A fixture that passed, with each number that it passed by and the two sides' figures behind it. */
export default function FoundFixture({ fixture: { match, numbers }, style }) {
    const format = useFormat();
    const { value } = useFigures();
    const day = (
        <Text variant="small" tone="muted">
            {format.day(match.day)}
        </Text>
    );

    return (
        <FixtureCard match={match} corner={day} style={style}>
            {numbers.length > 0 &&
                numbers.map(({ metric: key, value: amount, home, away }) => {
                    const metric = teamMetric(key);
                    const note = [home, away].map((figure) => value(metric, figure.value)).join(" · ");
                    return <FixtureFigure key={key} icon="check" {...{ metric, amount, note }} />;
                })}
        </FixtureCard>
    );
}
