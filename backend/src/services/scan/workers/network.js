import { readFile } from "node:fs/promises";
import { simplifyModel } from "./onnx/simplify.js";

const SCALED_LEVELS = new Float32Array(256).map((_, level) => level / 127.5 - 1);

/** Both networks take planes of blue, green and red, scaled to -1..1. */
export function toPlanes({ data, width, height }) {
    const size = width * height;
    const planes = new Float32Array(size * 3);
    for (let pixel = 0; pixel < size; pixel++) {
        planes[pixel] = SCALED_LEVELS[data[pixel * 3 + 2]];
        planes[pixel + size] = SCALED_LEVELS[data[pixel * 3 + 1]];
        planes[pixel + size * 2] = SCALED_LEVELS[data[pixel * 3]];
    }
    return planes;
}

/** Returns a function that runs the ONNX model `modelBytes`. Its inputs and outputs are `{ dims, data }` by name. */
export async function createSession(modelBytes, sessionOptions) {
    // ONNX Runtime reads this variable on import, so the import is dynamic and workers are started with SHARE_ENV.
    process.env.ORT_DISABLE_TELEMETRY = "1";
    const { InferenceSession, Tensor } = await import("onnxruntime-node");
    const session = await InferenceSession.create(modelBytes, {
        enableMemPattern: false,
        logSeverityLevel: 3,
        extra: { session: { set_denormal_as_zero: "1", intra_op: { allow_spinning: "0" } } },
        ...sessionOptions,
    });
    return async function runSession(inputs) {
        const feeds = session.inputNames.map((name) => [name, new Tensor(inputs[name].data, inputs[name].dims)]);
        const outputs = Object.entries(await session.run(Object.fromEntries(feeds)));
        return Object.fromEntries(outputs.map(([name, { dims, data }]) => [name, { dims, data }]));
    };
}

/** Returns a function from a raster to the only output of the ONNX model `modelBytes`, whose input is named "x". */
export async function createNetwork(modelBytes, sessionOptions) {
    const runSession = await createSession(modelBytes, sessionOptions);
    return async function runNetwork(raster) {
        const outputs = await runSession({ x: { dims: [1, 3, raster.height, raster.width], data: toPlanes(raster) } });
        return Object.values(outputs)[0];
    };
}

/** Calls `createNetwork` with the simplified form of the PP-OCRv4 model at `modelPath`. */
export async function loadNetwork(modelPath, sessionOptions) {
    return createNetwork(simplifyModel(await readFile(modelPath)), sessionOptions);
}
