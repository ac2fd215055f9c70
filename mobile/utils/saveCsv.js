import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { CACHE_FOLDERS } from "./cacheFolders";

/** Offers a CSV file in the phone's share sheet. */
export async function saveCsv(name, bytes) {
    const file = new File(Paths.cache, CACHE_FOLDERS.exports, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
