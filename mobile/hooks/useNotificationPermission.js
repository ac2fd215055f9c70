import { useQuery } from "@tanstack/react-query";
import { askPermission, readPermission } from "@/utils/notifications";

/** `{ permission, ask() }`. It is read again whenever the app comes back, as from the phone's settings. */
export function useNotificationPermission() {
    const { data: permission, refetch } = useQuery({
        queryKey: ["notificationPermission"],
        queryFn: readPermission,
        staleTime: 0,
        meta: { public: true, persist: false },
    });

    async function ask() {
        await askPermission();
        return (await refetch()).data;
    }

    return { permission, ask };
}
