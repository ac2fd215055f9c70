import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";
import { useSlipRooms } from "@/hooks/useSlipRooms";
import { pushChannel } from "@/interfaces/PushChannel";
import { setLockScreen } from "./lockScreen";
import { activityContent } from "./wording";

// The system refuses when the user has switched these off, and iOS starts none from the background.
// The next update tries again.
const draw = (content) => setLockScreen(content).catch(() => {});

/** Keeps the slip in play on the lock screen while `enabled`. */
export function useLiveActivity(enabled) {
    const { t } = useTranslation("slips");
    const format = useFormat();
    const [slip, setSlip] = useState(null);
    useSlipRooms(enabled && slip?.status === "open" ? [slip] : []);

    const onActivity = useEffectEvent((activity) => {
        setSlip(activity?.slip);
        draw(activity && activityContent(activity, { t, format }));
    });

    useEffect(() => {
        if (!enabled) draw(null);
    }, [enabled]);

    useEffect(() => {
        const stop = pushChannel.onActivity((activity) => onActivity(activity));
        return () => {
            stop();
            draw(null);
        };
    }, []);
}
