export const backendUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "");

if (!backendUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the backend's address before building the app.");
