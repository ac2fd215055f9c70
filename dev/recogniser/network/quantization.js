// Static 8-bit quantization in ONNX's QDQ format, which ONNX Runtime runs as integer convolutions.
import { getMean, range } from "@novanta/backend/services/scan/image/numbers.js";
import { createSession } from "@novanta/backend/services/scan/workers/network.js";
import { ModelBuilder } from "./builder.js";
import { addForwardPass } from "./forward.js";
import { addParameterInputs } from "./trainer.js";

// Seven bits, because a sum of two 8-bit products can saturate on x86 processors without VNNI.
const MAX_WEIGHT_LEVEL = 63;
const MAX_FEATURE_LEVEL = 255;

/** Returns the `{ min, max }` of each tensor that `addForwardPass` maps, in order, averaged over `batches`. */
export async function measureFeatureRanges(state, batches) {
    const builder = new ModelBuilder();
    const tensors = [];
    addForwardPass(builder, builder.addInput("pixels"), addParameterInputs(builder), (tensor) => {
        builder.addOutput(`min_${tensor}`, builder.addNode("ReduceMin", [tensor]));
        builder.addOutput(`max_${tensor}`, builder.addNode("ReduceMax", [tensor]));
        tensors.push(tensor);
        return tensor;
    });
    const runSession = await createSession(builder.serialize(), { intraOpNumThreads: 1 });
    const outputsByBatch = await Promise.all(batches.map(({ pixels }) => runSession({ ...state, pixels })));
    const averageOutput = (name) => getMean(outputsByBatch.map((outputs) => outputs[name].data[0]));
    return tensors.map((tensor) => ({ min: averageOutput(`min_${tensor}`), max: averageOutput(`max_${tensor}`) }));
}

/** Adds the weights of a convolution, with one scale for each output channel. */
export function addQuantizedWeights(builder, { data, dims }) {
    const [channelCount] = dims;
    const filterSize = data.length / channelCount;
    const scales = range(0, channelCount - 1)
        .map((channel) => data.subarray(channel * filterSize, (channel + 1) * filterSize))
        .map((filter) => Math.max(...filter.map(Math.abs)) / MAX_WEIGHT_LEVEL);
    const levels = Int8Array.from(data, (weight, index) => Math.round(weight / scales[Math.floor(index / filterSize)]));
    const zeroPoints = builder.addBytes(new Int8Array(channelCount));
    const inputs = [builder.addBytes(levels, dims), builder.addFloats(scales), zeroPoints];
    return builder.addNode("DequantizeLinear", inputs, { axis: 0 });
}

/** Rounds `tensor` to 256 levels from `min` to `max`. */
export function addQuantizedFeatures(builder, tensor, { min, max }) {
    const scale = (max - min) / MAX_FEATURE_LEVEL;
    const zeroPoint = builder.addBytes(Uint8Array.of(Math.round(-min / scale)), []);
    const levels = builder.addNode("QuantizeLinear", [tensor, scale, zeroPoint]);
    return builder.addNode("DequantizeLinear", [levels, scale, zeroPoint]);
}
