import { useEffect } from "react";
import { watchRooms } from "@/utils/socket";

/** Keeps the socket in rooms such as "day:2027-01-10" and "match:m1" while the component is mounted. */
export function useRooms(rooms) {
    const key = JSON.stringify([...new Set(rooms)].sort());
    useEffect(() => watchRooms(JSON.parse(key)), [key]);
}
