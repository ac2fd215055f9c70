import { NAME_LENGTH, isDisplayName, tidyDisplayName } from "@novanta/rules/account.js";
import { z } from "zod";
import { language } from "../../schemas.js";
import { deleteAccount, updateAccount } from "../../services/accounts/accounts.js";
import { profileOf, profileSchema } from "../../services/accounts/profile.js";

const displayName = z
    .string()
    .overwrite(tidyDisplayName)
    .min(NAME_LENGTH.min)
    .max(NAME_LENGTH.max)
    .refine(isDisplayName, "Use letters, digits, spaces and . ' _ -");

/** Any other field, such as the role or a date, is dropped. */
const changes = z
    .object({ displayName, language, penaltyNotif: z.boolean(), settledNotif: z.boolean(), liveActivity: z.boolean() })
    .partial();

export default async function (app) {
    const config = { access: "account" };
    const response = { 200: profileSchema };

    app.get("/me", { config, schema: { summary: "The profile, plan and today's allowances", response } }, ({ user }) =>
        profileOf(app.ctx, user),
    );

    app.patch(
        "/me",
        { config, schema: { summary: "Change the name, language or alerts", body: changes, response } },
        async ({ user, body }) => profileOf(app.ctx, await updateAccount(app.ctx, user, body)),
    );

    app.delete("/me", { config, schema: { summary: "Delete the account and its data" } }, async ({ user }, reply) => {
        await deleteAccount(app.ctx, user);
        return reply.code(204).send();
    });
}
