import { Callout } from "@/components/base";

export default function Problem({ text, style }) {
    return text ? <Callout tone="lost" icon="alert-circle" text={text} style={style} /> : null;
}
