import { expect, test } from "vitest";
import { savingPercent } from "../src/products.js";

test.each([
    [4.99, 39.99, 33],
    [4.99, 44.99, 24],
    [4.9, 52.92, 10],
    [5, 70, 0],
])("at %d a month, a year at %d saves %i%%", (monthly, yearly, saving) => {
    const plans = [
        { period: "monthly", price: monthly },
        { period: "yearly", price: yearly },
    ];
    expect(savingPercent(plans[1], plans)).toBeCloseTo(saving);
});
