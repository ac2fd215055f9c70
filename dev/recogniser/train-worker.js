import { readFile } from "node:fs/promises";
import { workerData } from "piscina";
import { exportModel } from "./network/export.js";
import { createTrainer } from "./network/trainer.js";
import { seededRandom } from "../random.js";
import { generateBatch } from "./samples/batch.js";
import { loadFontFamilies } from "./samples/fonts.js";

// Generating a batch takes almost as long as training on it, so each is used this many times, far apart.
const USES_PER_BATCH = 3;
const QUEUE_LENGTH = 100;
const CALIBRATION_BATCH_COUNT = 20;

const fontList = await readFile(new URL("./fonts.txt", import.meta.url), "utf8");
const families = loadFontFamilies(workerData.fontDirectory, fontList);
const trainBatch = await createTrainer();
const queue = [];

async function takeBatch(random) {
    const isNew = queue.length < QUEUE_LENGTH;
    const { batch, useCount } = isNew ? { batch: await generateBatch(families, random), useCount: 0 } : queue.shift();
    if (useCount + 1 < USES_PER_BATCH) queue.push({ batch, useCount: useCount + 1 });
    return batch;
}

/** Returns the ONNX model of `state`, calibrated on the same batches each time. */
export async function exportCalibratedModel(state) {
    const random = seededRandom("calibration");
    const batches = [];
    while (batches.length < CALIBRATION_BATCH_COUNT) batches.push(await generateBatch(families, random));
    return exportModel(state, batches);
}

/** Trains `state` on one batch for each of `learningRates`, and returns the new `state` and the mean `errorRate`. */
export default async function trainRound({ state: initialState, learningRates, seed }) {
    const random = seededRandom(seed);
    let state = initialState;
    let errorRate = 0;
    for (const learningRate of learningRates) {
        const result = await trainBatch(state, await takeBatch(random), learningRate);
        state = result.nextState;
        errorRate += result.errorRate / learningRates.length;
    }
    return { state, errorRate };
}
