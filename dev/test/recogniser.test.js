import { createRequire } from "node:module";
import { dirname } from "node:path";
import { sum } from "@novanta/backend/services/scan/image/numbers.js";
import { CLASSES } from "@novanta/backend/services/scan/model/classes.js";
import { createNetwork, createSession } from "@novanta/backend/services/scan/workers/network.js";
import { describe, expect, test } from "vitest";
import { seededRandom } from "../random.js";
import { addBackwardPass } from "../recogniser/network/backward.js";
import { ModelBuilder } from "../recogniser/network/builder.js";
import { computeCtcGradient } from "../recogniser/network/ctc.js";
import { exportModel } from "../recogniser/network/export.js";
import { addForwardPass } from "../recogniser/network/forward.js";
import { LAYERS } from "../recogniser/network/layers.js";
import { addQuantizedFeatures, addQuantizedWeights } from "../recogniser/network/quantization.js";
import { addParameterInputs, createInitialState, createTrainer } from "../recogniser/network/trainer.js";
import { generateBatch } from "../recogniser/samples/batch.js";
import { loadFontFamilies } from "../recogniser/samples/fonts.js";

describe("computeCtcGradient", () => {
    // Two frames of the blank and one character.
    const probabilities = Float32Array.of(0.5, 0.5, 0.5, 0.5);
    const computeRounded = (targets) =>
        Array.from(computeCtcGradient(probabilities, 2, targets), (value) => Number(value.toFixed(3)));

    test("shares a character between the three alignments that emit it", () => {
        expect(computeRounded([{ classIndex: 1, firstFrame: 0, lastFrame: 1 }])).toEqual([
            0.167, -0.167, 0.167, -0.167,
        ]);
    });

    test("keeps a character within its frames", () => {
        expect(computeRounded([{ classIndex: 1, firstFrame: 1, lastFrame: 1 }])).toEqual([-0.5, 0.5, 0.5, -0.5]);
    });

    test("emits a character in all of its required frames", () => {
        const target = { classIndex: 1, firstFrame: 0, lastFrame: 1, requiredFrames: [0, 1] };
        expect(computeRounded([target])).toEqual([0.5, -0.5, 0.5, -0.5]);
    });

    test("is zero when a double letter has no frame for its blank", () => {
        const target = { classIndex: 1, firstFrame: 0, lastFrame: 1 };
        expect(computeRounded([target, target])).toEqual([0, 0, 0, 0]);
    });
});

describe("addBackwardPass", async () => {
    const random = seededRandom("gradients");
    const state = createInitialState(random);
    const pixels = { dims: [1, 3, 32, 32], data: new Float32Array(3 * 32 * 32).map(() => random.between(-1, 1)) };
    // Class 1 is the target of each of the 8 frames.
    const targets = new Float32Array(8 * CLASSES.length).map((_, index) => (index % CLASSES.length === 1 ? 1 : 0));

    const builder = new ModelBuilder();
    const parameters = addParameterInputs(builder);
    const { probabilities, activations } = addForwardPass(builder, builder.addInput("pixels"), parameters);
    const logitGradient = builder.addNode("Sub", [probabilities, builder.addFloats(targets, [1, 8, CLASSES.length])]);
    builder.addOutput("probabilities", probabilities);
    for (const [index, { weight }] of addBackwardPass(builder, { parameters, activations, logitGradient }).entries()) {
        builder.addOutput(`gradient${index}`, weight);
    }
    const runModel = await createSession(builder.serialize(), { intraOpNumThreads: 1 });

    async function computeLoss(index, direction, stepSize) {
        const { dims, data } = state[`weight${index}`];
        const weight = { dims, data: data.map((value, element) => value + stepSize * direction[element]) };
        const outputs = await runModel({ ...state, pixels, [`weight${index}`]: weight });
        return -sum(outputs.probabilities.data.filter((_, element) => targets[element]).map(Math.log));
    }

    test.each([...LAYERS.keys()])("the gradient of layer %i matches a finite difference", async (index) => {
        const gradient = (await runModel({ ...state, pixels }))[`gradient${index}`].data;
        const expectedChange = 0.05;
        const stepSize = expectedChange / 2 / sum(gradient.map((value) => value ** 2));

        const change = (await computeLoss(index, gradient, stepSize)) - (await computeLoss(index, gradient, -stepSize));

        expect(change / expectedChange).toBeCloseTo(1, 1);
    });
});

const fontDirectory = dirname(createRequire(import.meta.url).resolve("@fontsource/roboto"));
const families = loadFontFamilies(fontDirectory, "@fontsource/roboto roboto-latin-400-normal.woff2");

describe("training", () => {
    test("a seed determines its batch", async () => {
        const first = await generateBatch(families, seededRandom(1));
        const second = await generateBatch(families, seededRandom(1));
        expect(Buffer.compare(first.raster.data, second.raster.data)).toBe(0);
    });

    test("steps on one batch lower its error rate", async () => {
        const batch = await generateBatch(families, seededRandom(1));
        const trainBatch = await createTrainer();
        const first = await trainBatch(createInitialState(seededRandom(1)), batch, 0.02);
        let last = first;
        for (let step = 0; step < 5; step++) last = await trainBatch(last.nextState, batch, 0.02);
        expect(last.errorRate).toBeLessThan(0.8 * first.errorRate);
    });
});

describe("quantization", () => {
    async function evaluateTensor(addTensor) {
        const builder = new ModelBuilder();
        builder.addOutput("values", addTensor(builder));
        const runSession = await createSession(builder.serialize(), { intraOpNumThreads: 1 });
        return Array.from((await runSession({})).values.data);
    }

    test("rounds the weights of each channel to 63 levels of its own maximum", async () => {
        const weights = { dims: [2, 2], data: Float32Array.of(63, 10.4, -126, 5.2) };
        expect(await evaluateTensor((builder) => addQuantizedWeights(builder, weights))).toEqual([63, 10, -126, 6]);
    });

    test("rounds features to 256 levels within their range", async () => {
        const addTensor = (builder) =>
            addQuantizedFeatures(builder, builder.addFloats([-50, 0, 3.2, 900]), { min: -10, max: 500 });
        expect(await evaluateTensor(addTensor)).toEqual([-10, 0, 4, 500]);
    });
});

test("an exported model gives one frame for each 8 columns of a strip", async () => {
    const batch = await generateBatch(families, seededRandom(1));
    const model = await exportModel(createInitialState(seededRandom(1)), [batch]);
    const runNetwork = await createNetwork(model, { intraOpNumThreads: 1 });
    const { dims } = await runNetwork({ data: new Uint8Array(80 * 48 * 3), width: 80, height: 48 });
    expect(dims).toEqual([1, 10, CLASSES.length]);
});
