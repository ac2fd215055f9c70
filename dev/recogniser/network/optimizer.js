// Muon (Keller Jordan, 2024): Nesterov momentum, with each weight matrix's update orthogonalized.
const MOMENTUM = 0.95;
const NEWTON_SCHULZ = { stepCount: 4, linear: 3.4445, cubic: -4.775, quintic: 2.0315 };
const WEIGHT_DECAY = 0.05;
const BIAS_UPDATE_NORM = 0.5;

function addUnitNorm(builder, tensor) {
    const norm = builder.addNode("ReduceL2", [tensor], { keepdims: 0 });
    return builder.addNode("Div", [tensor, builder.addNode("Add", [norm, Number.EPSILON])]);
}

/** Moves the singular values of `tensor`, as a matrix of one row for each output channel, close to 1. */
function addOrthogonalization(builder, tensor, { channelCount, weightDims }) {
    const { stepCount, linear, cubic, quintic } = NEWTON_SCHULZ;
    let matrix = addUnitNorm(builder, builder.addNode("Reshape", [tensor, [channelCount, -1]]));
    for (let step = 0; step < stepCount; step++) {
        const gram = builder.addNode("Gemm", [matrix, matrix], { transB: 1 });
        const polynomial = builder.addNode("Gemm", [gram, gram, gram], { alpha: quintic, beta: cubic });
        matrix = builder.addNode("Gemm", [polynomial, matrix, matrix], { beta: linear });
    }
    return builder.addNode("Reshape", [matrix, weightDims]);
}

/** Adds one step for the "weight" or "bias" of `layer`, and returns its next `{ value, momentum }`. */
export function addUpdate(builder, { layer, kind, value, gradient, momentum, learningRate }) {
    const nextMomentum = builder.addNode("Add", [builder.addNode("Mul", [momentum, MOMENTUM]), gradient]);
    const lookahead = builder.addNode("Add", [builder.addNode("Mul", [nextMomentum, MOMENTUM]), gradient]);
    const direction =
        kind === "weight"
            ? addOrthogonalization(builder, lookahead, layer)
            : builder.addNode("Mul", [addUnitNorm(builder, lookahead), BIAS_UPDATE_NORM]);
    const update = builder.addNode("Add", [direction, builder.addNode("Mul", [value, WEIGHT_DECAY])]);
    return {
        value: builder.addNode("Sub", [value, builder.addNode("Mul", [update, learningRate])]),
        momentum: nextMomentum,
    };
}
