import { fromRaster, toRaster } from "@novanta/backend/services/scan/image/raster.js";
import { warp } from "@novanta/backend/services/scan/image/warp.js";

const GRAIN_SAMPLES = 10_007;
const TWIST_FRAME_COUNT = 5;
const SHAKE = { width: 5, height: 3, kernel: [1, 1, 0, 0, 0, 0, 1, 2, 1, 0, 0, 0, 0, 1, 1] };
// RGB gains under blue, green, magenta and red LED light, after a partial white balance.
const LIGHT_GAINS = [
    [0.6, 0.74, 0.98],
    [0.68, 0.88, 0.7],
    [0.86, 0.66, 0.9],
    [0.98, 0.68, 0.62],
];

const tintScene = (scene, random) => fromRaster(scene).linear(random.pick(LIGHT_GAINS), [0, 0, 0]);

/** Clips the paper to white, which also thins the strokes. */
const overexposeScene = (scene, random) => fromRaster(scene).linear(random.between(1.09, 1.15), random.between(4, 10));

function blendRasters(scene, overlay, opacity) {
    const data = scene.data.map((value, index) => value + opacity * (overlay.data[index] - value));
    return fromRaster({ ...scene, data });
}

/** Mixes in a heavily blurred and brightened copy: the haze of a fingerprint on the lens. */
async function addHaze(scene, random) {
    const haze = await toRaster(fromRaster(scene).blur(random.between(7, 14)).linear(1, 25));
    return blendRasters(scene, haze, random.between(0.35, 0.5));
}

/** Upscales from a lower resolution, with the halos of a phone's sharpening. */
async function zoomDigitally(scene, random) {
    const sensorCrop = await toRaster(fromRaster(scene).resize(Math.round(scene.width / random.between(1.6, 2.1))));
    return fromRaster(sensorCrop).resize(scene.width, scene.height).sharpen({ sigma: 2.5, m1: 1, m2: 3 });
}

/** Averages frames turned about one point, as when tapping the shutter twists the phone. Blur grows with distance. */
function addTwistBlur(scene, random) {
    const { width, height } = scene;
    const [pivotX, pivotY] = [width * random.between(0.3, 0.7), height * random.between(0.3, 0.7)];
    const sweep = random.between(0.003, 0.005);
    const sums = new Uint16Array(scene.data.length);
    for (let frameIndex = 0; frameIndex < TWIST_FRAME_COUNT; frameIndex++) {
        const angle = (sweep * frameIndex) / (TWIST_FRAME_COUNT - 1);
        const locate = (x, y) => ({ x: x - angle * (y - pivotY), y: y + angle * (x - pivotX) });
        const { data } = warp(scene, width, height, locate);
        for (let index = 0; index < sums.length; index++) sums[index] += data[index];
    }
    return fromRaster({ ...scene, data: scene.data.map((_, index) => sums[index] / TWIST_FRAME_COUNT) });
}

/** Bows straight lines outwards, as the ultra-wide lens of a phone's macro mode does. */
function addBarrelDistortion(scene, random) {
    const { width, height } = scene;
    const [centerX, centerY] = [width / 2, height / 2];
    const coefficient = random.between(0.14, 0.26) / (centerX ** 2 + centerY ** 2);
    function locateSource(x, y) {
        const scale = 1 + coefficient * ((x - centerX) ** 2 + (y - centerY) ** 2);
        return { x: centerX + scale * (x - centerX), y: centerY + scale * (y - centerY) };
    }
    return fromRaster(warp(scene, width, height, locateSource));
}

/** Mixes in a shifted copy, as a night mode does when it fails to align its frames. */
function addGhosting(scene, random) {
    const [distance, angle] = [random.between(3, 5), random.between(0, 2 * Math.PI)];
    const [shiftX, shiftY] = [distance * Math.cos(angle), distance * Math.sin(angle)];
    const ghost = warp(scene, scene.width, scene.height, (x, y) => ({ x: x + shiftX, y: y + shiftY }));
    return blendRasters(scene, ghost, random.between(0.22, 0.32));
}

/** Each takes the scene's raster and returns a sharp pipeline. */
const CAMERA_DAMAGE = {
    coloredLight: tintScene,
    overexposure: overexposeScene,
    smudgedLens: addHaze,
    digitalZoom: zoomDigitally,
    twistBlur: addTwistBlur,
    barrelDistortion: addBarrelDistortion,
    ghosting: addGhosting,
};

async function applyCameraDamage(scene, damage, random) {
    let raster = scene;
    for (const name of damage) {
        if (CAMERA_DAMAGE[name]) raster = await toRaster(await CAMERA_DAMAGE[name](raster, random));
    }
    return raster;
}

/** The scene as a JPEG, with the camera's softness and grain. */
export async function expose(scene, damage, random) {
    const damagedScene = await applyCameraDamage(scene, damage, random);
    const image = fromRaster(damagedScene).blur(damage.includes("softFocus") ? random.between(1.2, 1.9) : 0.7);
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
