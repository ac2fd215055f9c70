import SlipWatcher from "@/components/push/SlipWatcher";
import { useDeferredMount } from "@/hooks/useDeferredMount";
import { useGate } from "@/hooks/useGate";

/** Work that runs whichever screen is open. It renders no view, so its modules load after the first frame. */
export default function BackgroundTasks() {
    const { allows } = useGate();
    const isMounted = useDeferredMount();
    return isMounted && allows("slips") && <SlipWatcher />;
}
