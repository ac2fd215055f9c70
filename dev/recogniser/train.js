// Usage: node dev/recogniser/train.js FONT_DIRECTORY OUTPUT_DIRECTORY STEP_COUNT
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { deserialize, serialize } from "node:v8";
import { SHARE_ENV } from "node:worker_threads";
import { range, sum } from "@novanta/backend/services/scan/image/numbers.js";
import { Piscina } from "piscina";
import { createInitialState } from "./network/trainer.js";
import { seededRandom } from "../random.js";

const PEAK_LEARNING_RATE = 0.006;
const WARMUP_STEP_COUNT = 50;
// Each worker trains its own copy of the network for this many steps, and then the copies are averaged.
const STEPS_PER_ROUND = 10;
const STEPS_PER_CHECKPOINT = 100;

const [fontDirectory, outputDirectory, stepCountText] = process.argv.slice(2);
const stepCount = Number(stepCountText);
if (!(stepCount > 0)) throw new Error("Usage: train.js FONT_DIRECTORY OUTPUT_DIRECTORY STEP_COUNT");

const getLearningRate = (step) => PEAK_LEARNING_RATE * Math.min(step / WARMUP_STEP_COUNT, 1 - step / stepCount);

function averageStates([firstState, ...otherStates]) {
    for (const [name, { data }] of Object.entries(firstState)) {
        for (const [stateIndex, otherState] of otherStates.entries()) {
            const otherData = otherState[name].data;
            for (let index = 0; index < data.length; index++) {
                data[index] += (otherData[index] - data[index]) / (stateIndex + 2);
            }
        }
    }
    return firstState;
}

await mkdir(outputDirectory, { recursive: true });
const checkpointPath = join(outputDirectory, "checkpoint.bin");
let { step, state } = existsSync(checkpointPath)
    ? deserialize(await readFile(checkpointPath))
    : { step: 0, state: createInitialState(seededRandom("weights")) };

const workerCount = availableParallelism();
const workers = new Piscina({
    filename: new URL("./train-worker.js", import.meta.url).href,
    minThreads: workerCount,
    maxThreads: workerCount,
    atomics: "disabled",
    env: SHARE_ENV,
    workerData: { fontDirectory },
});

let errorRates = [];
while (step < stepCount) {
    const learningRates = range(step + 1, Math.min(step + STEPS_PER_ROUND, stepCount)).map(getLearningRate);
    const tasks = range(1, workerCount).map((index) => ({ state, learningRates, seed: `${step} ${index}` }));
    const results = await Promise.all(tasks.map((task) => workers.run(task)));
    state = averageStates(results.map((result) => result.state));
    errorRates.push(...results.map(({ errorRate }) => errorRate));
    step += learningRates.length;
    if (step % STEPS_PER_CHECKPOINT > 0 && step < stepCount) continue;

    await writeFile(checkpointPath, serialize({ step, state }));
    const model = await workers.run(state, { name: "exportCalibratedModel" });
    await writeFile(join(outputDirectory, "slip-recogniser.onnx"), model);
    console.log(`step ${step}: error rate ${(sum(errorRates) / errorRates.length).toFixed(4)}`);
    errorRates = [];
}
await workers.close();
