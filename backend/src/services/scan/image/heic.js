// libheif's C API, as libheif-js exports it. The package's JavaScript wrapper can decode only a whole image at once.
import libheif from "libheif-js/wasm-bundle.js";

const RGB = libheif.heif_colorspace.heif_colorspace_RGB.value;
const INTERLEAVED_RGBA = libheif.heif_chroma.heif_chroma_interleaved_RGBA.value;
const INTERLEAVED_CHANNEL = libheif.heif_channel.heif_channel_interleaved.value;
// The leading 32-bit fields of `struct heif_image_tiling`.
const TILING_FIELDS = ["version", "columnCount", "rowCount", "tileWidth", "tileHeight", "width", "height"];
// The byte offset of this field in `struct heif_decoding_options`.
const IGNORE_TRANSFORMATIONS_OFFSET = 1;
const MAX_STRUCT_BYTES = 256;

const errorPointer = libheif._malloc(MAX_STRUCT_BYTES);
const outputPointer = libheif._malloc(MAX_STRUCT_BYTES);

const readUint32 = (pointer, index = 0) => libheif.HEAPU32[pointer / 4 + index];

/** Calls a function that returns `struct heif_error`, which WebAssembly passes through a first pointer argument. */
function callLibheif(functionName, ...parameters) {
    libheif[functionName](errorPointer, ...parameters);
    const errorCode = readUint32(errorPointer);
    if (errorCode !== 0) throw new Error(`${functionName} failed with heif_error_code ${errorCode}`);
}

function openPrimaryImage(bytes) {
    const context = libheif._heif_context_alloc();
    const bytesPointer = libheif._malloc(bytes.length);
    libheif.HEAPU8.set(bytes, bytesPointer);
    callLibheif("_heif_context_read_from_memory_without_copy", context, bytesPointer, bytes.length, null);
    callLibheif("_heif_context_get_primary_image_handle", context, outputPointer);
    return readUint32(outputPointer);
}

function getTiling(handle) {
    const processTransformations = false;
    callLibheif("_heif_image_handle_get_image_tiling", handle, processTransformations, outputPointer);
    return Object.fromEntries(TILING_FIELDS.map((field, index) => [field, readUint32(outputPointer, index)]));
}

function getPixels(image) {
    const plane = libheif._heif_image_get_plane_readonly2(image, INTERLEAVED_CHANNEL, outputPointer);
    const stride = readUint32(outputPointer);
    const height = libheif._heif_image_get_height(image, INTERLEAVED_CHANNEL);
    return {
        data: libheif.HEAPU8.subarray(plane, plane + stride * height),
        raw: { width: stride / 4, height, channels: 4 },
    };
}

function* decodeTiles(handle, { columnCount, rowCount, tileWidth: width, tileHeight: height }) {
    const options = libheif._heif_decoding_options_alloc();
    libheif.HEAPU8[options + IGNORE_TRANSFORMATIONS_OFFSET] = 1;
    const format = [RGB, INTERLEAVED_RGBA, options];
    for (let row = 0; row < rowCount; row++) {
        for (let column = 0; column < columnCount; column++) {
            callLibheif("_heif_image_handle_decode_image_tile", handle, outputPointer, ...format, column, row);
            const image = readUint32(outputPointer);
            yield { box: { x: column * width, y: row * height, width, height }, ...getPixels(image) };
            libheif._heif_image_release(image);
        }
    }
}

/**
 * Returns the `width` and `height` of a HEIC file, and an iterator that decodes its `tiles` one at a time.
 * A tile is `{ box, data, raw }`: `box` can extend past the image, `raw` describes `data` to sharp, and `data` is
 * valid until the next tile. The file's own memory is freed only when the thread exits.
 *
 * The file's rotation is not applied: libheif 1.23 reports wrong tile offsets with it, and `orient` finds the angle.
 */
export function openHeic(bytes) {
    const handle = openPrimaryImage(bytes);
    const tiling = getTiling(handle);
    return { width: tiling.width, height: tiling.height, tiles: decodeTiles(handle, tiling) };
}
