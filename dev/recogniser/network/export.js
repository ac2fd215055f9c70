import { STEP } from "@novanta/backend/services/scan/image/glyphs.js";
import { STRIP_HEIGHT } from "@novanta/backend/services/scan/image/strip.js";
import { ModelBuilder } from "./builder.js";
import { addForwardPass } from "./forward.js";
import { COLUMNS_PER_FRAME, INPUT_HEIGHT, LAYERS } from "./layers.js";
import { addQuantizedFeatures, addQuantizedWeights, measureFeatureRanges } from "./quantization.js";

/**
 * Returns the 8-bit ONNX model of a training `state`, calibrated on the `pixels` of `batches`. It has the input and
 * output formats of PP-OCRv4's recogniser.
 */
export async function exportModel(state, batches) {
    const featureRanges = await measureFeatureRanges(state, batches);
    const builder = new ModelBuilder();
    const parameters = LAYERS.map(({ isLinear }, index) => {
        const weights = state[`weight${index}`];
        return {
            weight: isLinear ? builder.addFloats(weights.data, weights.dims) : addQuantizedWeights(builder, weights),
            bias: builder.addFloats(state[`bias${index}`].data),
        };
    });
    const scales = builder.addFloats([1, 1, INPUT_HEIGHT / STRIP_HEIGHT, COLUMNS_PER_FRAME / STEP]);
    const pixels = builder.addNode("Resize", [builder.addInput("x"), "", scales], { mode: "linear" });
    const quantizeFeatures = (tensor) => addQuantizedFeatures(builder, tensor, featureRanges.shift());
    builder.addOutput("probabilities", addForwardPass(builder, pixels, parameters, quantizeFeatures).probabilities);
    return builder.serialize();
}
