import addressparser from "nodemailer/lib/addressparser";
import { z } from "zod";

export default async function (app) {
    const { OPERATOR_NAME, CONTACT_EMAIL, MAIL_FROM } = app.ctx.config;
    const operator = { name: OPERATOR_NAME, email: CONTACT_EMAIL ?? addressparser(MAIL_FROM)[0].address };
    const schema = {
        summary: "Who runs this service, and where to write",
        response: { 200: z.object({ name: z.string(), email: z.string() }) },
    };

    app.get("/operator", { config: { access: "public" }, schema }, () => operator);
}
