import { sum } from "../../image/numbers.js";
import { Graph, createFloatAttribute, getAttribute } from "./graph.js";

/** Matches `node` as the operator `opType` on a tensor and a scalar constant. Returns `{ input, scalar }` or null. */
function matchScalarOperation(graph, node, opType) {
    if (node?.opType !== opType) return null;
    const scalars = node.input.map((name) => graph.getScalar(name));
    const scalarIndex = scalars.findIndex((scalar) => scalar !== null);
    return scalarIndex < 0 ? null : { input: node.input[1 - scalarIndex], scalar: scalars[scalarIndex] };
}

/** Matches `input * scale + offset` from the Mul node `multiply`. Returns `{ nodes, input, scale, offset }` or null. */
function matchAffine(graph, multiply) {
    const product = matchScalarOperation(graph, multiply, "Mul");
    const add = product && graph.getSoleConsumer(multiply);
    const total = matchScalarOperation(graph, add, "Add");
    return total && { nodes: [multiply, add], input: product.input, scale: product.scalar, offset: total.scalar };
}

/** The bounds are attributes before opset 11, and inputs from then on. */
function getClipBounds(graph, clip) {
    return ["min", "max"].map((name, index) => getAttribute(clip, name)?.f ?? graph.getScalar(clip.input[index + 1]));
}

function getConvParameters(graph, conv) {
    const { dims, values: weights } = graph.getConstant(conv.input[1]);
    return { dims, weights, biases: graph.getConstant(conv.input[2])?.values ?? new Float32Array(dims[0]) };
}

function createConv(graph, input, attribute, { dims, weights, biases }) {
    const parameters = [graph.addConstant(dims, weights), graph.addConstant([biases.length], biases)];
    return { opType: "Conv", input: [input, ...parameters], attribute };
}

/** Rewrites `x * Clip(x + 3, 0, 6) / 6` as `x * HardSigmoid(x)`. */
function fuseHardSwish(graph, add) {
    const shift = matchScalarOperation(graph, add, "Add");
    if (shift?.scalar !== 3) return;
    const clip = graph.getSoleConsumer(add);
    if (clip?.opType !== "Clip") return;
    const [min, max] = getClipBounds(graph, clip);
    const multiply = graph.getSoleConsumer(clip);
    if (min !== 0 || max !== 6 || multiply?.opType !== "Mul" || !multiply.input.includes(shift.input)) return;
    const divide = graph.getSoleConsumer(multiply);
    if (divide?.opType !== "Div" || graph.getScalar(divide.input[1]) !== 6) return;

    const attribute = [createFloatAttribute("alpha", 1 / 6), createFloatAttribute("beta", 0.5)];
    graph.replaceChain([add, clip], { opType: "HardSigmoid", input: [shift.input], attribute });
    graph.replaceChain([multiply, divide], multiply);
}

/** Folds `Conv(x) * scale + offset` into the convolution's weights and biases. */
function foldAffineAfterConv(graph, conv) {
    const affine = conv.opType === "Conv" && matchAffine(graph, graph.getSoleConsumer(conv));
    if (!affine) return;

    const { dims, weights, biases } = getConvParameters(graph, conv);
    const parameters = {
        dims,
        weights: weights.map((weight) => weight * affine.scale),
        biases: biases.map((bias) => bias * affine.scale + affine.offset),
    };
    graph.replaceChain([conv, ...affine.nodes], createConv(graph, conv.input[0], conv.attribute, parameters));
}

const isPadded = (conv) => getAttribute(conv, "pads")?.ints.some((pad) => Number(pad) > 0);

/** Folds `Conv(x * scale + offset)` likewise. A padded convolution is skipped, because its padding has no offset. */
function foldAffineBeforeConv(graph, multiply) {
    const affine = matchAffine(graph, multiply);
    const conv = affine && graph.getSoleConsumer(affine.nodes.at(-1));
    if (conv?.opType !== "Conv" || isPadded(conv)) return;

    const { dims, weights, biases } = getConvParameters(graph, conv);
    const filterSize = weights.length / biases.length;
    const sumFilter = (channel) => sum(weights.subarray(channel * filterSize, (channel + 1) * filterSize));
    const parameters = {
        dims,
        weights: weights.map((weight) => weight * affine.scale),
        biases: biases.map((bias, channel) => bias + affine.offset * sumFilter(channel)),
    };
    graph.replaceChain([...affine.nodes, conv], createConv(graph, affine.input, conv.attribute, parameters));
}

/**
 * Rewrites the `x * scale + offset` before any other convolution as one BatchNormalization. ONNX Runtime runs that in
 * the blocked memory layout of its convolutions, whereas a scalar Mul or Add costs a conversion in each direction.
 */
function convertAffineToBatchNorm(graph, multiply) {
    const affine = matchAffine(graph, multiply);
    const conv = affine && graph.getConsumers(affine.nodes.at(-1)).find(({ opType }) => opType === "Conv");
    if (!conv) return;

    const channelCount = graph.getConstant(conv.input[1]).dims[1] * Number(getAttribute(conv, "group")?.i ?? 1);
    const [mean, variance] = [0, 1];
    const parameters = [affine.scale, affine.offset, mean, variance].map((value) =>
        graph.addConstant([channelCount], new Float32Array(channelCount).fill(value)),
    );
    graph.replaceChain(affine.nodes, {
        opType: "BatchNormalization",
        input: [affine.input, ...parameters],
        attribute: [createFloatAttribute("epsilon", 0)],
    });
}

const REWRITES = [fuseHardSwish, foldAffineAfterConv, foldAffineBeforeConv, convertAffineToBatchNorm];

/**
 * Returns a mathematically equivalent model with fewer elementwise operators. As exported, PP-OCRv4 follows each
 * convolution with up to eight of them, which ONNX Runtime does not fuse and which take over half of the run time.
 */
export function simplifyModel(modelBytes) {
    const graph = new Graph(modelBytes);
    for (const rewrite of REWRITES) {
        for (const node of [...graph.nodes]) rewrite(graph, node);
    }
    return graph.serialize();
}
