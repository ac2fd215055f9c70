import { button, footnote, page } from "./html.js";
import { WORDING } from "./wording.js";

const addressUnder = (base, path, query) => `${base.replace(/\/$/, "")}/${path}?${new URLSearchParams(query)}`;

/** Mail programs do not open an app's own scheme, so the mail links to a page of ours. Null without PUBLIC_URL. */
export function mailLink({ PUBLIC_URL }, { language, token }) {
    return PUBLIC_URL ? addressUnder(PUBLIC_URL, "auth/link", { language, token }) : null;
}

/** Hands the token to the app without using it, since mail scanners fetch every link. */
export function linkPage({ APP_URL }, { language, token }) {
    const words = WORDING[language];
    const open = button(words.openApp, addressUnder(APP_URL, "sign-in", { token }));
    return page({ language, heading: words.linkHeading, parts: [open, footnote(words.otherDevice)] });
}
