import { useTranslation } from "react-i18next";
import { useDialog } from "@/context/dialog";
import { useFormat } from "./useFormat";

/** Words for the statistics. A `metric` is an entry of the rules' tables, and a `figure` is `{ value, total, sample }`. */
export function useFigures() {
    const { t } = useTranslation("analysis");
    const format = useFormat();
    const { inform, confirm } = useDialog();

    const label = (metric) => metric.label[format.language];
    const help = (metric) => metric.help[format.language];
    const value = ({ kind }, amount, digits = 1) =>
        kind === "pct" ? format.percent(amount) : format.number(amount, digits);

    function sample({ kind }, { total, sample: count }) {
        if (kind === "pct") return t("sample.hits", { total, count });
        return t("sample.sum", { total: format.number(total), count });
    }

    /** "Inter: 80%, 8 of 10 matches." */
    const account = (who, metric, figure) =>
        figure && `${who}: ${value(metric, figure.value, 2)} (${sample(metric, figure)})`;

    const paragraphs = (...lines) => lines.filter(Boolean).join("\n\n");

    /** Shows what a number means. With `onAdd`, it also offers to put that market on a slip. */
    async function explain(title, lines, onAdd) {
        const content = { title, message: paragraphs(...lines) };
        if (!onAdd) return inform(content);
        if (await confirm({ ...content, confirmLabel: t("addToSlip"), cancelLabel: t("actions.close") })) onAdd();
    }

    return { label, help, value, sample, account, paragraphs, explain };
}
