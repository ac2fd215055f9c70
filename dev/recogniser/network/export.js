import { STEP } from "@novanta/backend/services/scan/image/glyphs.js";
import { STRIP_HEIGHT } from "@novanta/backend/services/scan/image/strip.js";
import { ModelBuilder } from "./builder.js";
import { addForwardPass } from "./forward.js";
import { COLUMNS_PER_FRAME, INPUT_HEIGHT, LAYERS } from "./layers.js";

/** Returns the ONNX model of a training `state`. It has the input and output formats of PP-OCRv4's recogniser. */
export function exportModel(state) {
    const builder = new ModelBuilder();
    const addParameter = (name) => builder.addFloats(state[name].data, state[name].dims);
    const parameters = LAYERS.map((_, index) => ({
        weight: addParameter(`weight${index}`),
        bias: addParameter(`bias${index}`),
    }));
    const scales = builder.addFloats([1, 1, INPUT_HEIGHT / STRIP_HEIGHT, COLUMNS_PER_FRAME / STEP]);
    const pixels = builder.addNode("Resize", [builder.addInput("x"), "", scales], { mode: "linear" });
    builder.addOutput("probabilities", addForwardPass(builder, pixels, parameters).probabilities);
    return builder.serialize();
}
