import { createReadStream } from "node:fs";
import { open, readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";
import { createGunzip } from "node:zlib";

const CHUNK_BYTES = 64 * 1024;
const GZIP_MARK = 0x1f8b;
const [QUOTE, BACKSLASH, OPEN_BRACE, CLOSE_BRACE, CLOSE_BRACKET] = Buffer.from('"\\{}]');

/** A file's bytes, unzipped if need be. */
async function openBytes(path) {
    const file = await open(path);
    const { buffer: mark } = await file.read(Buffer.alloc(2)).finally(() => file.close());
    const bytes = createReadStream(path, { highWaterMark: CHUNK_BYTES });
    // A failure reaches whoever reads the last stream.
    return mark.readUInt16BE() === GZIP_MARK
        ? pipeline(bytes, createGunzip({ chunkSize: CHUNK_BYTES }), () => {})
        : bytes;
}

/** The file at a path, or every file under a folder that is not hidden. */
export async function listFiles(path) {
    const found = await stat(path).catch((error) => {
        throw new Error(`Cannot open ${path} (${error.code}).`);
    });
    if (!found.isDirectory()) return [path];
    const names = (await readdir(path)).filter((name) => !name.startsWith(".")).sort();
    return (await Promise.all(names.map((name) => listFiles(join(path, name))))).flat();
}

export async function readHead(path) {
    for await (const chunk of await openBytes(path)) return new TextDecoder().decode(chunk);
    return "";
}

export async function readText(path) {
    return new TextDecoder("utf-8", { fatal: true }).decode(await buffer(await openBytes(path)));
}

export async function readJson(path) {
    return JSON.parse(await readText(path));
}

/**
 * The objects of a JSON array too large to hold, a chunk's worth at a time. Only their edges are found here, and
 * JSON.parse does the reading.
 */
export async function* readJsonObjects(path) {
    const state = { depth: 0, inString: false, escaped: false, closed: false };
    let rest = Buffer.alloc(0);
    for await (const chunk of await openBytes(path)) {
        const end = endOfLastObject(chunk, state);
        const bytes = Buffer.concat([rest, chunk]);
        const cut = end && rest.length + end;
        if (cut) yield JSON.parse(`[${bytes.toString("utf8", bytes.indexOf(OPEN_BRACE), cut)}]`);
        rest = bytes.subarray(cut);
    }
    if (!state.closed) throw new Error("The file is cut short.");
}

function endOfLastObject(chunk, state) {
    let end = 0;
    for (let index = 0; index < chunk.length; index++) {
        const byte = chunk[index];
        if (state.escaped) state.escaped = false;
        else if (byte === QUOTE) state.inString = !state.inString;
        else if (state.inString) state.escaped = byte === BACKSLASH;
        else if (byte === OPEN_BRACE) state.depth++;
        else if (byte === CLOSE_BRACE && --state.depth === 0) end = index + 1;
        else if (byte === CLOSE_BRACKET && state.depth === 0) state.closed = true;
    }
    return end;
}
