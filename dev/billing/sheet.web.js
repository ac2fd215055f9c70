import { sheetWords } from "./sheet-words";

const SHEET = `margin:auto auto 0;width:100%;max-width:480px;box-sizing:border-box;padding:24px 16px;border:0;
    border-radius:24px 24px 0 0;background:#F2F2F7;color:#1C1C1E;font:15px Inter-Regular,system-ui;text-align:center`;
const BUTTON =
    "display:block;width:100%;height:48px;margin-top:8px;border:0;border-radius:14px;font:16px Inter-SemiBold,system-ui";

function button([outcome, label]) {
    const colors = outcome === "paid" ? "background:#0060DF;color:#FFF" : "background:#FFF;color:#0060DF";
    return `<button value="${outcome}" style="${BUTTON};${colors}">${label}</button>`;
}

/** Stands where the store's payment sheet would, and looks unlike the app on purpose. */
export function askForOutcome() {
    const { title, message, choices, cancel } = sheetWords();
    const buttons = Object.entries({ ...choices, cancelled: cancel }).map(button);
    const sheet = Object.assign(document.createElement("dialog"), {
        style: SHEET,
        ariaLabel: title,
        innerHTML: `<form method="dialog"><h2 style="margin:0">${title}</h2><p>${message}</p>${buttons.join("")}</form>`,
    });
    document.body.append(sheet);
    sheet.showModal();

    return new Promise((resolve) => {
        sheet.addEventListener("close", () => {
            sheet.remove();
            resolve(sheet.returnValue || "cancelled");
        });
    });
}
