import { useEffect, useId } from "react";
import { useDialog } from "@/context/dialog";
import { useNotice } from "@/context/notice";
import { createStore, useStore } from "@/utils/store";
import Dialog from "./Dialog";
import NoticeBanner from "./NoticeBanner";

const sheetHosts = createStore([]);

/** Draws the open dialog and banner. A sheet covers the app, so each holds a host too, and only the top one draws. */
export default function MessageHost({ inSheet = false }) {
    const id = useId();
    const notices = useNotice();
    const notice = useStore(notices.current);
    const dialog = useStore(useDialog().current);
    const topSheet = useStore(sheetHosts).at(-1);

    useEffect(() => {
        if (!inSheet) return;
        sheetHosts.set([...sheetHosts.get(), id]);
        return () => sheetHosts.set(sheetHosts.get().filter((other) => other !== id));
    }, [id, inSheet]);

    if (topSheet !== (inSheet ? id : undefined)) return null;
    return (
        <>
            {notice && <NoticeBanner notice={notice} onDismiss={notices.dismiss} />}
            {dialog && <Dialog {...dialog} />}
        </>
    );
}
