import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

const KEPT_MAILS = 200;

/** A real SMTP server on loopback that keeps what it receives, newest first, and delivers nothing. */
export async function startInbox({ port = 0, onMail } = {}) {
    const mails = [];

    async function receive(stream, { envelope }) {
        const { subject, text, html } = await PostalMime.parse(await buffer(stream));
        const mail = { to: envelope.rcptTo[0].address, subject, text, html, receivedAt: new Date() };
        mails.unshift(mail);
        mails.splice(KEPT_MAILS);
        onMail?.(mail);
    }

    const smtp = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData: (stream, connection, done) => receive(stream, connection).then(() => done(), done),
    });
    smtp.on("error", (error) => console.error(`Inbox: ${error.message}`));
    const server = smtp.listen(port, "127.0.0.1");
    await once(server, "listening");

    const lastMailTo = (address) => mails.find((mail) => mail.to === address);
    return {
        url: `smtp://127.0.0.1:${server.address().port}`,
        mails,
        lastMailTo,
        lastCodeFor: (address) => lastMailTo(address)?.subject.match(/\d{6}/)[0],
        close: () => new Promise((resolve) => smtp.close(resolve)),
    };
}
