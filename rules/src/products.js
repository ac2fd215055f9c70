/** The two subscriptions, by billing period. Both stores must sell them under these product ids. */
export const PRODUCTS = {
    monthly: { id: "novanta.premium.monthly", months: 1 },
    yearly: { id: "novanta.premium.yearly", months: 12 },
};

/** Undefined for a product that is not one of these. */
export function periodOfProduct(productId) {
    return Object.keys(PRODUCTS).find((period) => PRODUCTS[period].id === productId);
}

export const monthlyPrice = ({ period, price }) => price / PRODUCTS[period].months;

/** What a plan saves against the dearest month on offer, rounded down so that it never promises too much. */
export function savingPercent(plan, plans) {
    const saving = 100 - (100 * monthlyPrice(plan)) / Math.max(...plans.map(monthlyPrice));
    return Math.floor(Number(saving.toFixed(6)));
}
