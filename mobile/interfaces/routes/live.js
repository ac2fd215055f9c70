import { api } from "@/utils/request";

const meta = { public: true };

export const dayQuery = (day) => ({
    queryKey: ["day", day],
    queryFn: async () => (await api.get("/matches", { date: day })).items,
    meta,
});

export const calendarQuery = (range) => ({
    queryKey: ["calendar", range],
    queryFn: () => api.get("/calendar", range),
    meta,
});

export const leaguesQuery = { queryKey: ["leagues"], queryFn: async () => (await api.get("/leagues")).items, meta };

export const slipCalendarQuery = (range) => ({
    queryKey: ["slipCalendar", range],
    queryFn: () => api.get("/slips/calendar", range),
});
