import { clamp } from "@novanta/backend/services/scan/image/numbers.js";
import { blurPlane, createNoiseField, createPlane } from "./plane.js";
import { seededRandom } from "../../random.js";

const NOISE_RATIOS = [0, 0.03, 0.1, 0.2, 0.35, 0.55, 0.85];
const noiseRandom = seededRandom("sensor noise");
const NOISE = new Float32Array(100_000).map(() => noiseRandom.between(-1, 1) + noiseRandom.between(-1, 1));

/** Returns each pixel's illumination: uneven light, and at times the edge of a shadow or a crease. */
function createIllumination(plane, random) {
    const { width, height } = plane;
    const unevenness = random.pick([0, 0.05, 0.12, 0.25]);
    const light = createNoiseField(plane, random.between(12, 90), random);
    const [edgeX, edgeY] = [random.between(0, width), random.between(0, height)];
    const angle = random.chance(0.4) ? Math.PI / 2 + random.between(-0.15, 0.15) : random.between(0, 2 * Math.PI);
    const edgeWidth = random.pick([1, 2, 4, 10, 25]);
    const [stepX, stepY] = [Math.cos(angle) / edgeWidth, Math.sin(angle) / edgeWidth];
    const shadowDepth = random.chance(0.15) ? random.between(0.1, 0.5) : 0;
    const creaseDepth = random.chance(0.15) ? random.between(0.1, 0.6) : 0;
    for (let y = 0, index = 0; y < height; y++) {
        for (let x = 0; x < width; x++, index++) {
            const distance = (x - edgeX) * stepX + (y - edgeY) * stepY;
            const shadow = (shadowDepth * (1 + distance / (1 + Math.abs(distance)))) / 2;
            const crease = (creaseDepth * distance) / (1 + distance * distance * distance * distance);
            light[index] = (1 - unevenness * light[index]) * (1 - shadow) * (1 - crease);
        }
    }
    return light;
}

/** Darkens irregular patches of `light`, as the shadows of leaves or fingers do. */
function addPatchyShadows(light, plane, random) {
    const field = createNoiseField(plane, random.between(10, 45), random);
    const [depth, sharpness] = [random.between(0.1, 0.5), random.between(1.5, 8)];
    const threshold = random.between(0.3, 0.7);
    return light.map((level, index) => level * (1 - depth * clamp(sharpness * (field[index] - threshold), 0, 1)));
}

/** Shifts the red and blue planes in opposite directions, as a lens does far from its centre. */
function addColourFringes(planes, random) {
    const shift = random.pick([-1, 1]);
    return planes.map(({ data, ...size }, channel) => ({
        ...size,
        data: data.map((level, index) => data[index + shift * (channel - 1)] ?? level),
    }));
}

/** Adds soft parallel stripes: the coloured moiré of a photographed screen, or the grey bands of a flickering lamp. */
function addStripes(planes, random) {
    const [angle, frequency] = [random.between(0, Math.PI), random.between(0.1, 0.7)];
    const [depth, channelPhase] = [random.between(0.02, 0.11), random.pick([0, random.between(0, 2)])];
    const [stepX, stepY] = [frequency * Math.cos(angle), frequency * Math.sin(angle)];
    return planes.map(({ data, width, height }, channel) => {
        const getPhase = (index) =>
            stepX * (index % width) + stepY * Math.floor(index / width) + channel * channelPhase;
        return { width, height, data: data.map((level, index) => level * (1 + depth * Math.sin(getPhase(index)))) };
    });
}

function computeStandardDeviation({ data }) {
    let [total, squareTotal] = [0, 0];
    for (let index = 0; index < data.length; index++) {
        total += data[index];
        squareTotal += data[index] ** 2;
    }
    return Math.sqrt(Math.abs(squareTotal / data.length - (total / data.length) ** 2));
}

/** Returns the three colour `scenePlanes` as a camera records them: lit, blurred, at times sharpened, and with noise. */
export function photographPlanes(scenePlanes, { maxSigma, hasPatchyShadows }, random) {
    const fringedPlanes = random.chance(0.04) ? addColourFringes(scenePlanes, random) : scenePlanes;
    const planes = random.chance(0.08) ? addStripes(fringedPlanes, random) : fringedPlanes;
    const illumination = createIllumination(planes[0], random);
    const light = hasPatchyShadows ? addPatchyShadows(illumination, planes[0], random) : illumination;
    const sigma = 0.2 + maxSigma * random.between(0, 1) ** 2;
    const [sigmaX, sigmaY] = [sigma * random.between(0.55, 0.95), sigma * random.between(0.75, 1.2)];
    const blurredPlanes = planes.map((plane) => blurPlane(plane, sigmaX, sigmaY));
    const sharpening = random.chance(0.12) ? random.between(0.4, 1.5) : 0;
    // Relative to the blurred text, so that noise leaves thin and faded print legible.
    const noiseLevel = (computeStandardDeviation(blurredPlanes[1]) + 0.005) * random.pick(NOISE_RATIOS);
    const chooseNoise = () => NOISE.subarray(random.int(0, NOISE.length - light.length));
    const lumaNoise = blurPlane({ ...planes[0], data: chooseNoise() }, random.between(0.2, 0.7)).data;

    return blurredPlanes.map((plane) => {
        const surround = sharpening ? blurPlane(plane, 1.5) : plane;
        const chromaNoise = chooseNoise();
        const output = createPlane(plane.width, plane.height);
        for (let index = 0; index < light.length; index++) {
            const level = plane.data[index] + sharpening * (plane.data[index] - surround.data[index]);
            output.data[index] = level * light[index] + noiseLevel * (lumaNoise[index] + 0.25 * chromaNoise[index]);
        }
        return output;
    });
}
