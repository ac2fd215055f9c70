import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "@/context/account";
import { pushChannel } from "@/interfaces/PushChannel";
import { followSlips } from "@/utils/slipCache";
import { useAlerts } from "./useAlerts";
import { useLiveActivity } from "./useLiveActivity";

/** Follows the account's slips whichever screen is open: in the cache, in notifications and on the lock screen. */
export default function SlipWatcher() {
    const client = useQueryClient();
    const { id, penaltyNotif, settledNotif, liveActivity } = useAccount().profile;
    useAlerts();
    useLiveActivity(liveActivity);

    useEffect(() => {
        pushChannel.setEnabled(penaltyNotif, "penalty");
        pushChannel.setEnabled(settledNotif, "settled");
        pushChannel.setEnabled(liveActivity, "activity");
    }, [penaltyNotif, settledNotif, liveActivity]);

    useEffect(() => pushChannel.register(), [id]);
    useEffect(() => followSlips(client), [client]);
    return null;
}
