export const backendUrl = window.location.origin;
