import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { followSlips } from "@/utils/slipCache";

/** Follows the account's slips whichever screen is open. It draws nothing. */
export default function SlipWatcher() {
    const client = useQueryClient();
    useEffect(() => followSlips(client), [client]);
    return null;
}
