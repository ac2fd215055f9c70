import nodemailer from "nodemailer";
import { Refusal } from "../../refusal.js";
import { button, codeBox, footnote, page, paragraph } from "./html.js";
import { mailLink } from "./links.js";
import { WORDING } from "./wording.js";

// A person is waiting for the answer, and the library would wait for minutes.
const TIMEOUTS = { dnsTimeout: 5_000, connectionTimeout: 5_000, greetingTimeout: 5_000, socketTimeout: 8_000 };

export function createMailer({ SMTP_URL, MAIL_FROM }) {
    return nodemailer.createTransport(
        { url: SMTP_URL, ...TIMEOUTS },
        { from: MAIL_FROM, headers: { "Auto-Submitted": "auto-generated" } },
    );
}

function compose({ language, code, link }) {
    const { subject, heading, typeIt, orTap, signIn, notYou } = WORDING[language];
    const linkParts = link ? [paragraph(orTap), button(signIn, link)] : [];
    return {
        subject: subject(code),
        text: [`${heading}: ${code}`, typeIt, link && `${orTap}\n${link}`, notYou].filter(Boolean).join("\n\n"),
        html: page({ language, heading, parts: [codeBox(code), paragraph(typeIt), ...linkParts, footnote(notYou)] }),
    };
}

export async function sendSignInMail({ config, mailer, log }, { email, language, code, token }) {
    const link = mailLink(config, { language, token });
    try {
        await mailer.sendMail({ to: email, ...compose({ language, code, link }) });
    } catch ({ code: fault, command, responseCode }) {
        // The error's own message may quote the address.
        log.error({ fault, command, responseCode }, "a sign-in mail was not sent");
        if (command === "RCPT TO" && responseCode >= 500) {
            throw new Refusal(400, "address_refused", "Mail cannot be delivered to this address.");
        }
        throw new Refusal(503, "mail_unavailable", "The mail could not be sent. Try again shortly.");
    }
}
