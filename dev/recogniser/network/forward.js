import { LAYERS, getConvAttributes } from "./layers.js";

// In columns.
const NORMALIZATION_RADIUS = 20;
// These keep the noise of blank paper from being amplified to the contrast of text.
const GLOBAL_VARIANCE_WEIGHT = 0.3;
const MIN_VARIANCE = 0.001;

function addMovingAverage(builder, tensor, axes) {
    const columnMeans = builder.addNode("ReduceMean", [tensor], { axes });
    const pads = [0, NORMALIZATION_RADIUS, 0, NORMALIZATION_RADIUS];
    return builder.addNode("AveragePool", [columnMeans], { kernel_shape: [1, 2 * NORMALIZATION_RADIUS + 1], pads });
}

/** Normalizes the local mean and contrast of `pixels`, and their sign, so that dark and light ink are both positive. */
function addNormalization(builder, pixels) {
    const centred = builder.addNode("Sub", [pixels, addMovingAverage(builder, pixels, [2])]);
    const squares = builder.addNode("Mul", [centred, centred]);
    const cubes = builder.addNode("Mul", [squares, centred]);
    const inkSign = builder.addNode("Sign", [builder.addNode("ReduceMean", [cubes], { axes: [1, 2, 3] })]);
    const globalVariance = builder.addNode("ReduceMean", [squares], { axes: [1, 2, 3] });
    const variance = builder.addNode("Sum", [
        addMovingAverage(builder, squares, [1, 2]),
        builder.addNode("Mul", [globalVariance, GLOBAL_VARIANCE_WEIGHT]),
        MIN_VARIANCE,
    ]);
    const gain = builder.addNode("Div", [inkSign, builder.addNode("Sqrt", [variance])]);
    return builder.addNode("Mul", [centred, gain]);
}

/**
 * Adds the network to `builder`. `parameters` holds each layer's `{ weight, bias }` tensors. Returns `probabilities`,
 * of shape [strips, frames, classes], and each layer's `{ input, output }` before its residual sum as `activations`.
 * Each tensor between two operators is replaced by `mapFeatures(tensor)`.
 */
export function addForwardPass(builder, pixels, parameters, mapFeatures = (tensor) => tensor) {
    const activations = [];
    let features = mapFeatures(addNormalization(builder, pixels));
    for (const [index, layer] of LAYERS.entries()) {
        const { weight, bias } = parameters[index];
        const convolved = builder.addNode("Conv", [features, weight, bias], getConvAttributes(layer));
        const output = layer.isLinear ? convolved : mapFeatures(builder.addNode("Relu", [convolved]));
        activations.push({ input: features, output });
        features = layer.isResidual ? mapFeatures(builder.addNode("Add", [features, output])) : output;
    }
    const logits = builder.addNode("Transpose", [builder.addNode("Squeeze", [features, [2]])], { perm: [0, 2, 1] });
    return { probabilities: builder.addNode("Softmax", [logits]), activations };
}
