// A browser keeps no copy of a picked or saved file.
export async function forgetCachedFiles() {}
