import { fromRaster, toRaster } from "@novanta/backend/services/scan/image/raster.js";

const GRAIN_SAMPLES = 10_007;
const SHAKE = { width: 5, height: 3, kernel: [1, 1, 0, 0, 0, 0, 1, 2, 1, 0, 0, 0, 0, 1, 1] };

/** The scene as a JPEG, with the camera's softness and grain. */
export async function expose(scene, damage, random) {
    const image = fromRaster(scene).blur(damage.includes("softFocus") ? random.between(1.2, 1.9) : 0.7);
    const photo = await toRaster(damage.includes("shake") ? image.convolve(SHAKE) : image);

    const strength = damage.includes("noise") ? 16 : 4;
    const grain = Float32Array.from({ length: GRAIN_SAMPLES }, () => random.between(-strength, strength));
    const data = new Uint8ClampedArray(photo.data);
    for (let at = 0; at < data.length; at++) data[at] += grain[at % GRAIN_SAMPLES];

    const quality = damage.includes("compression") ? 30 : 82;
    return fromRaster({ ...photo, data })
        .jpeg({ quality })
        .toBuffer();
}
