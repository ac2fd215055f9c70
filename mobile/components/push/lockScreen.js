/** Puts an `activityContent` on the lock screen, or with null clears it. A browser has no lock screen. */
export async function setLockScreen() {}
