/** "Renews on 1 May 2027", or "Active until" once renewal is off. */
export function wordPaidPeriod({ subscription, premiumUntil }, { t, format }) {
    const date = format.date(premiumUntil, "long");
    return t(subscription?.renews ? "billing:standing.renews" : "billing:standing.ends", { date });
}
