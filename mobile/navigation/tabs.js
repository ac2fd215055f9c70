/** The tabs in the bar's order. */
export const TAB_ICONS = {
    Live: "soccer",
    Slips: "receipt-text",
    Analysis: "chart-box",
    Community: "account-group",
    Profile: "account-circle",
    Curator: "star-circle",
};
