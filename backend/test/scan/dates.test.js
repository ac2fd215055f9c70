import { expect, test } from "vitest";
import { readPhotos } from "./typed-pages.js";

const BET = "1X2: 1          1,85";

test.each(["10/01 h20:45", "10/01 h.20.45", "10/01 20.45", "10.01.19:45", "2027.01.10 20:45", "01-10-2027 19:45"])(
    "the kick-off %s is on 10 January",
    (kickOff) => {
        const [row] = readPhotos(`${kickOff} Torino - Udinese\n${BET}`).rows;
        expect(row).toMatchObject({ home: "Torino", odds: 1.85 });
        expect(row.date).toContainEqual(
            expect.objectContaining({ day: 10, month: 1, year: expect.toBeOneOf([null, 2027]) }),
        );
    },
);

test.each(["KO 19.45", "SUN 19.45"])("%s is not a price", (kickOff) => {
    expect(readPhotos(`${kickOff}  Leeds v Fulham   Draw   17/20`).rows).toMatchObject([{ odds: 1.85 }]);
});

test.each(["Valido fino al 10/04/2027", "Valid until 09/07/27"])("%s is not the placement date", (footer) => {
    expect(readPhotos(`Torino - Udinese\n${BET}\nPuntata 5,00\n\n${footer}`).placed).toBeNull();
});

test.each(["3/10 - 10 genna1o, 20:45", "10/10 - 10 gennaio, 20:45"])("the leg counter in %s is no date", (heading) => {
    const [row] = readPhotos(`${heading}\nTorino - Udinese\n${BET}`).rows;
    expect(row.date).toMatchObject([{ day: 10, month: 1 }]);
});

test("a fraction beside its decimal price is no date", () => {
    const [row] = readPhotos("Torino - Udinese\nMatch Result: Draw          10/11 (1.91)").rows;
    expect(row.date).toBeNull();
});

test("12:12 beside a date is a time and not a double chance", () => {
    expect(readPhotos(`10 Jan 27 | 12:12\nTorino - Udinese\n${BET}`).rows).toMatchObject([{ market: "result" }]);
});

test("a dash before the day does not make the year a day", () => {
    const { placed } = readPhotos(`Placed 0129/096844 -10 Jan 27\n\nTorino - Udinese\n${BET}\n\nRoma - Lazio\n${BET}`);
    expect(placed).toMatchObject([{ day: 10, month: 1, year: 2027 }]);
});
