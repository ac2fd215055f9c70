/** For the operator's command alone: no route changes a role. */
export async function setRole({ db, bus }, email, role) {
    const user = await db
        .updateTable("users")
        .set({ role })
        .where("email", "=", email)
        .returning("id")
        .executeTakeFirst();
    if (!user) throw new Error(`No account has the address ${email}. Its owner must sign in once first.`);
    await bus.publish("user", { userId: user.id, event: "profile", payload: {} });
}

export async function listCurators({ db }) {
    const curators = await db
        .selectFrom("users")
        .select("email")
        .where("role", "=", "curator")
        .orderBy("email")
        .execute();
    return curators.map(({ email }) => email);
}
