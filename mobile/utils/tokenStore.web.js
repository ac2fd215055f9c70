const KEY = "novanta.token";

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async (token) => (token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY));
