import { ModelProto } from "@novanta/backend/services/scan/workers/onnx/graph.js";

const IR_VERSION = 8;
const OPSET_VERSION = 17;
const DATA_TYPES = { float: 1, uint8: 2, int8: 3, int64: 7 };
const ATTRIBUTE_TYPES = { float: 1, int: 2, string: 3, ints: 7 };

function createAttribute([name, value]) {
    if (Array.isArray(value)) return { name, ints: value, type: ATTRIBUTE_TYPES.ints };
    if (typeof value === "string") return { name, s: value, type: ATTRIBUTE_TYPES.string };
    if (Number.isInteger(value)) return { name, i: value, type: ATTRIBUTE_TYPES.int };
    return { name, f: value, type: ATTRIBUTE_TYPES.float };
}

const createValueInfo = (name) => ({ name, type: { tensorType: { elemType: DATA_TYPES.float } } });

/** Builds an ONNX model. A tensor is referred to by the name that the method which added it returned. */
export class ModelBuilder {
    #graph = { node: [], initializer: [], input: [], output: [] };

    #addConstant(dataType, values, dims) {
        const name = `constant_${this.#graph.initializer.length}`;
        this.#graph.initializer.push({ name, dims, dataType, rawData: new Uint8Array(values.buffer) });
        return name;
    }

    addFloats(values, dims = [values.length]) {
        return this.#addConstant(DATA_TYPES.float, Float32Array.from(values), dims);
    }

    addIntegers(values) {
        return this.#addConstant(DATA_TYPES.int64, BigInt64Array.from(values, BigInt), [values.length]);
    }

    /** Adds an Int8Array or a Uint8Array. */
    addBytes(bytes, dims = [bytes.length]) {
        return this.#addConstant(bytes instanceof Int8Array ? DATA_TYPES.int8 : DATA_TYPES.uint8, bytes, dims);
    }

    addInput(name) {
        this.#graph.input.push(createValueInfo(name));
        return name;
    }

    addOutput(name, tensor) {
        this.#graph.node.push({ opType: "Identity", input: [tensor], output: [name] });
        this.#graph.output.push(createValueInfo(name));
    }

    /** Adds an operator. Each of `inputs` is a tensor's name, a float scalar or an array of integers. */
    addNode(opType, inputs, attributes = {}) {
        const input = inputs.map((value) => {
            if (typeof value === "number") return this.addFloats([value], []);
            return Array.isArray(value) ? this.addIntegers(value) : value;
        });
        const name = `${opType}_${this.#graph.node.length}`;
        const attribute = Object.entries(attributes).map(createAttribute);
        this.#graph.node.push({ opType, input, output: [name], attribute });
        return name;
    }

    serialize() {
        const model = { irVersion: IR_VERSION, opsetImport: [{ version: OPSET_VERSION }], graph: this.#graph };
        return ModelProto.encode(model).finish();
    }
}
