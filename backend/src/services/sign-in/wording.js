import { CODE_MINUTES } from "@novanta/rules/account.js";

export const WORDING = {
    en: {
        subject: (code) => `${code} is your Novanta code`,
        heading: "Your sign-in code",
        typeIt: `Type it in the app. It works once, for ${CODE_MINUTES} minutes.`,
        orTap: "Or, on the phone that has Novanta:",
        signIn: "Sign in to Novanta",
        notYou: "Didn't ask for it? Ignore this e-mail. Never share the code: we will never ask you for it.",
        linkHeading: "Almost there",
        openApp: "Open Novanta",
        otherDevice: "Is Novanta on another device? Type the code from the e-mail there instead.",
    },
    it: {
        subject: (code) => `${code} è il tuo codice Novanta`,
        heading: "Il tuo codice di accesso",
        typeIt: `Inseriscilo nell'app. Vale una sola volta, per ${CODE_MINUTES} minuti.`,
        orTap: "Oppure, dal telefono su cui hai Novanta:",
        signIn: "Accedi a Novanta",
        notYou: "Non l'hai richiesto tu? Ignora questa e-mail. Non condividere il codice: non te lo chiederemo mai.",
        linkHeading: "Ci sei quasi",
        openApp: "Apri Novanta",
        otherDevice: "Hai Novanta su un altro dispositivo? Inserisci lì il codice che trovi nell'e-mail.",
    },
};
