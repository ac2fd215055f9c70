import { CLASSES } from "@novanta/backend/services/scan/model/classes.js";

export const INPUT_HEIGHT = 32;
export const COLUMNS_PER_FRAME = 4;

const CONTEXT_LAYER = { channelCount: 192, kernel: [1, 3], isResidual: true };

// Pairs are [vertical, horizontal]. The layers reduce the height to 1, and then widen the horizontal context.
const LAYER_OPTIONS = [
    { channelCount: 32, kernel: [4, 4], strides: [2, 2], padding: [1, 1] },
    { channelCount: 64, kernel: [3, 3], strides: [2, 2], padding: [1, 1] },
    { channelCount: 64, kernel: [3, 3], padding: [1, 1], isResidual: true },
    { channelCount: 96, kernel: [3, 3], strides: [2, 1], padding: [1, 1] },
    { channelCount: 96, kernel: [3, 3], padding: [1, 1], isResidual: true },
    { channelCount: 192, kernel: [4, 1] },
    { ...CONTEXT_LAYER, padding: [0, 1] },
    { ...CONTEXT_LAYER, padding: [0, 2], dilations: [1, 2] },
    { ...CONTEXT_LAYER, padding: [0, 4], dilations: [1, 4] },
    { ...CONTEXT_LAYER, padding: [0, 1] },
    { channelCount: CLASSES.length, kernel: [1, 1], isLinear: true },
];

/** The convolutions of the network, in order. Each is followed by ReLU unless `isLinear`. */
export const LAYERS = LAYER_OPTIONS.map((options, index) => {
    const inputChannelCount = LAYER_OPTIONS[index - 1]?.channelCount ?? 3;
    const weightDims = [options.channelCount, inputChannelCount, ...options.kernel];
    const fanIn = inputChannelCount * options.kernel[0] * options.kernel[1];
    return { strides: [1, 1], padding: [0, 0], dilations: [1, 1], ...options, inputChannelCount, weightDims, fanIn };
});

export function getConvAttributes({ kernel, strides, padding, dilations }) {
    return { kernel_shape: kernel, strides, pads: [...padding, ...padding], dilations };
}
