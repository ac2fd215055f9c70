/** Both networks take planes of blue, green and red, scaled to -1..1. */
function toPlanes({ data, width, height }) {
    const size = width * height;
    const planes = new Float32Array(size * 3);
    for (let pixel = 0; pixel < size; pixel++) {
        planes[pixel] = data[pixel * 3 + 2] / 127.5 - 1;
        planes[pixel + size] = data[pixel * 3 + 1] / 127.5 - 1;
        planes[pixel + size * 2] = data[pixel * 3] / 127.5 - 1;
    }
    return planes;
}

/** Loads one of PP-OCRv4's networks, as a function from a raster to its output tensor. */
export async function loadNetwork(path, options) {
    // The runtime reads this as it loads, hence the late import, and workers that share the process's environment.
    process.env.ORT_DISABLE_TELEMETRY = "1";
    const { InferenceSession, Tensor } = await import("onnxruntime-node");
    const session = await InferenceSession.create(path, {
        enableMemPattern: false,
        logSeverityLevel: 3,
        extra: { session: { set_denormal_as_zero: "1", intra_op: { allow_spinning: "0" } } },
        ...options,
    });
    return async (raster) => {
        const input = new Tensor("float32", toPlanes(raster), [1, 3, raster.height, raster.width]);
        const outputs = await session.run({ [session.inputNames[0]]: input });
        return outputs[session.outputNames[0]];
    };
}
