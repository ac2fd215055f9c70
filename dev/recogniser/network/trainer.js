import { CLASSES } from "@novanta/backend/services/scan/model/classes.js";
import { createSession } from "@novanta/backend/services/scan/workers/network.js";
import { addBackwardPass } from "./backward.js";
import { ModelBuilder } from "./builder.js";
import { computeCtcGradient } from "./ctc.js";
import { addForwardPass } from "./forward.js";
import { LAYERS } from "./layers.js";
import { addUpdate } from "./optimizer.js";

const RESIDUAL_WEIGHT_SCALE = 0.3;

const createZeros = (dims) => ({ dims, data: new Float32Array(dims.reduce((first, second) => first * second)) });

/** Returns the state before training: each parameter and its momentum as `{ dims, data }`, by tensor name. */
export function createInitialState(random) {
    const state = {};
    for (const [index, { weightDims, channelCount, fanIn, isResidual, isLinear }] of LAYERS.entries()) {
        const bound = Math.sqrt(6 / fanIn) * (isResidual || isLinear ? RESIDUAL_WEIGHT_SCALE : 1);
        const data = createZeros(weightDims).data.map(() => random.between(-bound, bound));
        state[`weight${index}`] = { dims: weightDims, data };
        state[`weightMomentum${index}`] = createZeros(weightDims);
        state[`bias${index}`] = createZeros([channelCount]);
        state[`biasMomentum${index}`] = createZeros([channelCount]);
    }
    return state;
}

export function addParameterInputs(builder) {
    return LAYERS.map((_, index) => ({
        weight: builder.addInput(`weight${index}`),
        bias: builder.addInput(`bias${index}`),
    }));
}

function buildForwardModel() {
    const builder = new ModelBuilder();
    const pixels = builder.addInput("pixels");
    const { probabilities, activations } = addForwardPass(builder, pixels, addParameterInputs(builder));
    builder.addOutput("probabilities", probabilities);
    for (const [index, { input, output }] of activations.entries()) {
        builder.addOutput(`input${index}`, input);
        if (LAYERS[index].isResidual) builder.addOutput(`output${index}`, output);
    }
    return builder.serialize();
}

function buildUpdateModel() {
    const builder = new ModelBuilder();
    const parameters = addParameterInputs(builder);
    const inputs = LAYERS.map((_, index) => builder.addInput(`input${index}`));
    const activations = LAYERS.map(({ isResidual }, index) => ({
        input: inputs[index],
        output: isResidual ? builder.addInput(`output${index}`) : inputs[index + 1],
    }));
    const logitGradient = builder.addInput("logitGradient");
    const learningRate = builder.addInput("learningRate");
    const gradients = addBackwardPass(builder, { parameters, activations, logitGradient });
    for (const [index, layer] of LAYERS.entries()) {
        for (const [kind, value] of Object.entries(parameters[index])) {
            const momentum = builder.addInput(`${kind}Momentum${index}`);
            const gradient = gradients[index][kind];
            const next = addUpdate(builder, { layer, kind, value, gradient, momentum, learningRate });
            builder.addOutput(`next_${value}`, next.value);
            builder.addOutput(`next_${momentum}`, next.momentum);
        }
    }
    return builder.serialize();
}

function computeLogitGradient({ data, dims }, targetsByStrip) {
    const gradient = createZeros(dims);
    const stripSize = data.length / targetsByStrip.length;
    for (const [index, targets] of targetsByStrip.entries()) {
        const probabilities = data.subarray(index * stripSize, (index + 1) * stripSize);
        gradient.data.set(computeCtcGradient(probabilities, CLASSES.length, targets), index * stripSize);
    }
    return gradient;
}

/**
 * Returns a function that trains `state` on one batch, and returns `{ nextState, errorRate }`.
 * ONNX Runtime's Node binding has no training API, so backpropagation and the optimizer are an inference graph too.
 */
export async function createTrainer() {
    const runForward = await createSession(buildForwardModel(), { intraOpNumThreads: 1 });
    const runUpdate = await createSession(buildUpdateModel(), { intraOpNumThreads: 1 });

    return async function trainBatch(state, { pixels, targetsByStrip }, learningRate) {
        const { probabilities, ...activations } = await runForward({ ...state, pixels });
        const logitGradient = computeLogitGradient(probabilities, targetsByStrip);
        const outputs = await runUpdate({
            ...state,
            ...activations,
            logitGradient,
            learningRate: { dims: [], data: Float32Array.of(learningRate) },
        });
        const nextState = Object.fromEntries(Object.keys(state).map((name) => [name, outputs[`next_${name}`]]));
        // The positive part of the gradient is the probability that went to wrong classes.
        const wrongProbability = logitGradient.data.reduce((total, value) => total + Math.max(0, value), 0);
        return { nextState, errorRate: wrongProbability / targetsByStrip.flat().length };
    };
}
