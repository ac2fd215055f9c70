/** A clock that moves only when a test moves it. */
export function createTestClock(start) {
    let time = new Date(start).getTime();
    return {
        now: () => new Date(time),
        set(instant) {
            time = new Date(instant).getTime();
        },
        advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
            time += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
        },
    };
}
