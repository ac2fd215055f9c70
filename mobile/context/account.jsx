import { HOUR_MS } from "@novanta/rules/days.js";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useMemo, useRef, useState } from "react";
import { useOnline } from "@/hooks/useOnline";
import { useSocketEvent } from "@/hooks/useSocketEvent";
import { patchProfile, profileQuery } from "@/interfaces/routes/profile";
import { forgetCachedFiles } from "@/utils/cachedFiles";
import { applyLanguage } from "@/utils/i18n";
import { forgetAccountData } from "@/utils/queryCache";
import { changeSession, sessionToken } from "@/utils/session";
import { connectSocket } from "@/utils/socket";
import { useStore } from "@/utils/store";
import { useClock } from "./clock";

const SOON_MS = 3000;
const { queryKey: profileKey } = profileQuery;

const AccountContext = createContext(null);

/** How long the profile can go unread: until Premium ends or the daily counters reset. */
function profileLifetime(profile, now) {
    if (!profile) return SOON_MS;
    const { premium, trialEndsAt, premiumUntil, usage } = profile;
    const premiumEnd = premium ? Math.max(new Date(trialEndsAt), new Date(premiumUntil ?? 0)) : Infinity;
    const end = Math.min(premiumEnd, new Date(usage.resetsAt));
    return Math.min(Math.max(end - now, SOON_MS), HOUR_MS);
}

function useProfile(token) {
    const client = useQueryClient();
    const { now } = useClock();
    const { data, isFetched } = useQuery({
        ...profileQuery,
        enabled: Boolean(token),
        refetchInterval: ({ state }) => profileLifetime(state.data, now()),
    });
    const profile = (token && data) || null;
    const { language, premium } = profile ?? {};
    useSocketEvent("profile", () => client.invalidateQueries({ queryKey: profileKey }));

    useEffect(() => {
        if (language) applyLanguage(language);
    }, [language]);

    // Most answers depend on the tier, so all are read again when Premium starts or ends.
    const lastPremium = useRef(premium);
    useEffect(() => {
        if (premium !== undefined && lastPremium.current === !premium) client.invalidateQueries();
        lastPremium.current = premium;
    }, [client, premium]);

    return { profile, loading: Boolean(token) && !profile && !isFetched };
}

function useConnection(token) {
    const client = useQueryClient();
    const online = useOnline();
    useEffect(() => {
        // Whatever was pushed while the socket was down is caught up by reading it again.
        if (online) return connectSocket(token, () => client.invalidateQueries());
    }, [client, online, token]);
}

/** Counts the sessions that have ended, and forgets the data of each. */
function useSignOutCount() {
    const client = useQueryClient();
    const [count, setCount] = useState(0);
    useEffect(
        () =>
            sessionToken.subscribe((token) => {
                if (token) return;
                forgetAccountData(client);
                forgetCachedFiles();
                setCount((last) => last + 1);
            }),
        [client],
    );
    return count;
}

function createActions(client) {
    const setProfile = (profile) => client.setQueryData(profileKey, profile);

    async function updateProfile(changes) {
        const profile = await patchProfile(changes);
        await client.cancelQueries({ queryKey: profileKey, exact: true });
        return setProfile(profile);
    }

    return {
        setProfile,
        updateProfile,
        refresh: () => client.invalidateQueries({ queryKey: profileKey }),
        setLanguage: (language) => (sessionToken.get() ? updateProfile({ language }) : applyLanguage(language)),
        signOut: () => changeSession(null),
        signIn({ token, profile }) {
            forgetAccountData(client);
            setProfile(profile);
            return changeSession(token);
        },
    };
}

export function AccountProvider({ children }) {
    const client = useQueryClient();
    const token = useStore(sessionToken);
    const { profile, loading } = useProfile(token);
    const signOutCount = useSignOutCount();
    useConnection(token);

    const actions = useMemo(() => createActions(client), [client]);
    const account = useMemo(
        () => ({ profile, signedIn: Boolean(profile), loading, signOutCount, ...actions }),
        [profile, loading, signOutCount, actions],
    );
    return <AccountContext value={account}>{children}</AccountContext>;
}

/** `profile` is null for a guest. */
export const useAccount = () => useContext(AccountContext);
