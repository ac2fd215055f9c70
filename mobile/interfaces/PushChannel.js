import implementation from "@push-channel";

/**
 * What tells the app that something happened to the user's slips, as named by PUSH_CHANNEL_MODULE at build time.
 *
 *   register()                  starts delivery for the signed-in account, and gives the function that stops it
 *   setEnabled(enabled, topic)  switches "penalty" (the default), "settled" or "activity"; each starts on
 *   onPenalty(listener)         { id, slipId, home, away, side, minute, added, result }, once for each penalty
 *   onSettled(listener)         { slipId, type, status, returnAmount, currency }, when a slip settles
 *   onActivity(listener)        { slip, updatedAt } as the slip on the lock screen moves or settles; null with none
 *
 * Each `on…` gives the function that removes its listener.
 */
export const pushChannel = implementation;
