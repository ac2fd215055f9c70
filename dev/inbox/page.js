import { notFound } from "@novanta/backend/refusal.js";
import escapeHtml from "escape-html";

const LOOPBACK = /^(localhost|(::ffff:)?127\.0\.0\.1|\[?::1\]?)$/;

const renderMail = ({ to, subject, text, html, receivedAt }, index) => `
    <details ${index === 0 ? "open" : ""}>
        <summary><b>${escapeHtml(subject)}</b><br><small>${escapeHtml(to)} · ${receivedAt.toLocaleTimeString()}</small></summary>
        <iframe title="Mail" sandbox="allow-popups allow-popups-to-escape-sandbox"
            srcdoc="${escapeHtml(`<base target="_blank">${html ?? `<pre>${escapeHtml(text)}</pre>`}`)}"></iframe>
    </details>`;

const renderPage = (mails) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Novanta inbox</title>
<style>
    body { background: #12140e; color: #e2e3d8; font: 16px/1.5 system-ui; max-width: 640px; margin: auto; padding: 16px }
    details { background: #1e201a; border-radius: 16px; padding: 12px 16px; margin-bottom: 12px }
    summary { cursor: pointer }
    iframe { width: 100%; height: 520px; border: 0; border-radius: 12px; margin-top: 12px; background: white }
    a { color: #b1d18a }
</style>
<h1>Inbox</h1>
<p>Every mail that Novanta sends while you try it ends here. <a href="/inbox">Check again</a></p>
${mails.map(renderMail).join("") || "<p>No mail yet. Ask for a sign-in code in the app.</p>"}`;

/** The page holds sign-in codes, so it answers this computer alone, even when the app is open to the local network. */
export function addInboxPage(app, inbox) {
    app.get("/inbox", { config: { access: "public" }, schema: { hide: true } }, (request, reply) => {
        if (!LOOPBACK.test(request.socket.remoteAddress) || !LOOPBACK.test(request.hostname)) throw notFound("route");
        return reply.type("text/html; charset=utf-8").send(renderPage(inbox.mails));
    });
}
