import { LAYERS, getConvAttributes } from "./layers.js";

const SPATIAL_AXES = [1, 2];
const TO_CHANNELS_LAST = { perm: [0, 2, 3, 1] };

/** Returns the pixels of the channels-last `paddedInput` that the kernel element at `offsets` multiplies. */
function addKernelElementSlice(builder, paddedInput, { kernel, strides, dilations }, offsets) {
    const starts = offsets.map((offset, axis) => offset * dilations[axis]);
    const trailingCounts = offsets.map((offset, axis) => (kernel[axis] - 1 - offset) * dilations[axis]);
    const ends = trailingCounts.map((count) => (count > 0 ? -count : Number.MAX_SAFE_INTEGER));
    return builder.addNode("Slice", [paddedInput, starts, ends, SPATIAL_AXES, strides]);
}

/** Returns the gradients of a convolution's `{ weight, bias }`, with one matrix product for each kernel element. */
function addParameterGradients(builder, layer, input, outputGradient) {
    const { kernel, padding, channelCount, inputChannelCount, weightDims } = layer;
    const gradientColumns = builder.addNode("Reshape", [
        builder.addNode("Transpose", [outputGradient], { perm: [1, 0, 2, 3] }),
        [channelCount, -1],
    ]);
    const channelsLastInput = builder.addNode("Transpose", [input], TO_CHANNELS_LAST);
    const paddedInput = builder.addNode("Pad", [channelsLastInput, [0, ...padding, 0, 0, ...padding, 0]]);
    const products = [];
    for (let row = 0; row < kernel[0]; row++) {
        for (let column = 0; column < kernel[1]; column++) {
            const slice = addKernelElementSlice(builder, paddedInput, layer, [row, column]);
            const inputRows = builder.addNode("Reshape", [slice, [-1, inputChannelCount]]);
            const product = builder.addNode("MatMul", [gradientColumns, inputRows]);
            products.push(builder.addNode("Reshape", [product, [1, -1]]));
        }
    }
    const stacked = builder.addNode("Transpose", [builder.addNode("Concat", products, { axis: 0 })]);
    return {
        weight: builder.addNode("Reshape", [stacked, weightDims]),
        bias: builder.addNode("ReduceSum", [gradientColumns, [1]], { keepdims: 0 }),
    };
}

/**
 * Adds backpropagation to `builder`, from `logitGradient`, which has the shape of the probabilities.
 * Returns the gradients of each layer's `{ weight, bias }`.
 */
export function addBackwardPass(builder, { parameters, activations, logitGradient }) {
    const gradients = [];
    let gradient = builder.addNode("Unsqueeze", [
        builder.addNode("Transpose", [logitGradient], { perm: [0, 2, 1] }),
        [2],
    ]);
    for (const [index, layer] of [...LAYERS.entries()].reverse()) {
        const { input, output } = activations[index];
        const convGradient = layer.isLinear
            ? gradient
            : builder.addNode("Mul", [gradient, builder.addNode("Sign", [output])]);
        gradients[index] = addParameterGradients(builder, layer, input, convGradient);
        if (index === 0) break;

        // A strided convolution with an odd kernel leaves the last padded row or column unread.
        const outputPadding = layer.kernel.map((size, axis) => size % layer.strides[axis]);
        const attributes = { ...getConvAttributes(layer), output_padding: outputPadding };
        const inputGradient = builder.addNode("ConvTranspose", [convGradient, parameters[index].weight], attributes);
        gradient = layer.isResidual ? builder.addNode("Add", [gradient, inputGradient]) : inputGradient;
    }
    return gradients;
}
