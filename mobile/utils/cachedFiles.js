import { Directory, Paths } from "expo-file-system";
import { CACHE_FOLDERS } from "./cacheFolders";

/** Erases the app's copies of slip photos and of imported and exported histories. */
export const forgetCachedFiles = () =>
    Promise.allSettled(Object.values(CACHE_FOLDERS).map(async (name) => new Directory(Paths.cache, name).delete()));
