import { fileURLToPath } from "node:url";
import protobuf from "protobufjs";

// The same code in both TensorProto.DataType and AttributeProto.AttributeType.
const FLOAT_TYPE = 1;

const schema = await protobuf.load(fileURLToPath(new URL("./onnx.proto", import.meta.url)));
export const ModelProto = schema.lookupType("ModelProto");

export const getAttribute = (node, name) => node.attribute.find((attribute) => attribute.name === name);

export const createFloatAttribute = (name, value) => ({ name, f: value, type: FLOAT_TYPE });

/** The editable graph of a serialized ONNX model. `nodes` is in topological order and has no Constant nodes. */
export class Graph {
    #model;
    #constants;

    constructor(modelBytes) {
        const reader = protobuf.Reader.create(modelBytes);
        reader.discardUnknown = false;
        this.#model = ModelProto.decode(reader);

        const { node: nodes, initializer: initializers } = this.#model.graph;
        this.#constants = new Map(initializers.map((tensor) => [tensor.name, tensor]));
        for (const node of nodes.filter(({ opType }) => opType === "Constant")) {
            const [name] = node.output;
            this.#constants.set(name, Object.assign(getAttribute(node, "value").t, { name }));
        }
        this.nodes = nodes.filter(({ opType }) => opType !== "Constant");
    }

    /** Returns a copy of the float constant `name` as `{ dims, values }`, or null for any other tensor. */
    getConstant(name) {
        const tensor = this.#constants.get(name);
        if (tensor?.dataType !== FLOAT_TYPE) return null;
        return { dims: tensor.dims.map(Number), values: new Float32Array(new Uint8Array(tensor.rawData).buffer) };
    }

    /** Returns the value of the one-element float constant `name`, or null for any other tensor. */
    getScalar(name) {
        const values = this.getConstant(name)?.values;
        return values?.length === 1 ? values[0] : null;
    }

    /** Adds the Float32Array `values` as a constant of shape `dims`, and returns its name. */
    addConstant(dims, values) {
        const name = `added_constant_${this.#constants.size}`;
        this.#constants.set(name, { name, dims, dataType: FLOAT_TYPE, rawData: new Uint8Array(values.buffer) });
        return name;
    }

    /** Returns the nodes that read the output of `node`. */
    getConsumers(node) {
        return this.nodes.filter(({ input }) => input.includes(node.output[0]));
    }

    /** Returns the one node that reads the output of `node`, or null when there are none or several. */
    getSoleConsumer(node) {
        const consumers = this.getConsumers(node);
        return consumers.length === 1 ? consumers[0] : null;
    }

    /** Replaces the nodes of `chain` with one node, which takes the position and the output of the last. */
    replaceChain(chain, { opType, input, attribute }) {
        const removedNodes = chain.slice(0, -1);
        this.nodes = this.nodes.filter((node) => !removedNodes.includes(node));
        Object.assign(chain.at(-1), { opType, input, attribute });
    }

    /** Serializes the model, without the constants that no node reads. */
    serialize() {
        const usedNames = new Set(this.nodes.flatMap(({ input }) => input));
        this.#model.graph.node = this.nodes;
        this.#model.graph.initializer = [...this.#constants.values()].filter(({ name }) => usedNames.has(name));
        return ModelProto.encode(this.#model).finish();
    }
}
