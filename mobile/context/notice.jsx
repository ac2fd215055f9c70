import { createContext, useContext, useState } from "react";
import { createStore } from "@/utils/store";

const NoticeContext = createContext(null);

function createNotices() {
    const current = createStore(null);
    return { current, show: current.set, dismiss: () => current.set(null) };
}

export function NoticeProvider({ children }) {
    const [notices] = useState(createNotices);
    return <NoticeContext value={notices}>{children}</NoticeContext>;
}

/** The banner at the top: `show({ text, tone, icon, action: { label, onPress } })`. */
export const useNotice = () => useContext(NoticeContext);
