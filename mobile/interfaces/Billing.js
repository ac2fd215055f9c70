import implementation from "@billing";

/**
 * The app store's billing, as named by BILLING_MODULE at build time, or null in a build that names none.
 *
 *   plans()                        [{ period: "monthly" | "yearly", price, currency }], at the store's prices
 *   purchase(plan, { accountId })  { outcome: "paid", purchase }, or an outcome of "pending" or "cancelled"
 *   restore()                      the purchases of the store account, which may ask the user to sign in to the store
 *   entitlement()                  the purchases that this phone already holds, without asking anything
 *
 * Each gives a promise, which rejects when the store fails. A purchase is `{ store, receipt }`: "app_store" with a
 * signed transaction, or "google_play" with a purchase token. It grants nothing until the backend has verified it.
 * `accountId` goes to the store as Apple's appAccountToken or Google's obfuscatedAccountId.
 */
export const billing = implementation?.plans ? implementation : null;
