import SlipWatcher from "@/components/push/SlipWatcher";
import { useDeferredMount } from "@/hooks/useDeferredMount";
import { useGate } from "@/hooks/useGate";
import { useImageRecovery } from "@/screens/scan/imageRecovery";

/** Work that runs whichever screen is open. The notification modules load after the first frame. */
export default function BackgroundTasks() {
    const { allows } = useGate();
    const isMounted = useDeferredMount();
    useImageRecovery();
    return isMounted && allows("slips") && <SlipWatcher />;
}
