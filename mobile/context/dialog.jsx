import { createContext, useContext, useState } from "react";
import { createStore } from "@/utils/store";

const DialogContext = createContext(null);

function createDialogs() {
    const current = createStore(null);

    const open = (content) =>
        new Promise((resolve) => {
            current.get()?.answer(false);
            current.set({
                ...content,
                answer(accepted) {
                    current.set(null);
                    resolve(accepted);
                },
            });
        });

    return { current, inform: open, confirm: (content) => open({ ...content, cancellable: true }) };
}

export function DialogProvider({ children }) {
    const [dialogs] = useState(createDialogs);
    return <DialogContext value={dialogs}>{children}</DialogContext>;
}

/**
 * `inform({ title, message })` explains something.
 * `await confirm({ title, message, confirmLabel, cancelLabel, destructive })` gives true or false.
 */
export const useDialog = () => useContext(DialogContext);
