import { api } from "@/utils/request";

export const requestCode = ({ email, language }) => api.post("/auth/request", { email, language });

/** `proof` is `{ email, code }`, or a link's `{ token }`. */
export const verifySignIn = (proof) => api.post("/auth/verify", proof);

export const endSession = () => api.post("/auth/sign-out");

export const deleteAccount = () => api.delete("/me");

/** Gives "active", "pending" or "ended". */
export const claimPurchase = async (purchase) => (await api.post("/billing/purchases", purchase)).status;

export const operatorQuery = { queryKey: ["operator"], queryFn: () => api.get("/operator"), meta: { public: true } };
