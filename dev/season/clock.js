/**
 * The season's own time, as stretches `{ from, time, speed }`: from the real instant `from`, it runs on from `time`
 * at `speed`. While Novanta is stopped it runs at normal speed, so a restart moves no match that has begun.
 */
export async function openSeasonClock(state, { now, openingTime }) {
    const saved = await state.read();
    const stretches = saved?.stretches ?? [{ from: now, time: openingTime(now), speed: 1 }];

    function timeAt(instant) {
        const stretch = stretches.findLast(({ from }) => from <= instant) ?? stretches[0];
        return stretch.time + (instant - stretch.from) * stretch.speed;
    }

    function instantOf(seasonTime) {
        const stretch = stretches.findLast(({ time }) => time <= seasonTime) ?? stretches[0];
        return new Date(stretch.from + (seasonTime - stretch.time) / stretch.speed);
    }

    function setSpeed(from, speed) {
        if (stretches.at(-1).speed !== speed) stretches.push({ from, time: timeAt(from), speed });
    }

    if (saved) setSpeed(saved.runningAt, 1);
    const save = (runningAt) => state.write({ stretches, runningAt });
    return { origin: stretches[0].time, timeAt, instantOf, setSpeed, save };
}
