/** The days from `from` to `to` that have matches, and the nearest such day outside the range on each side. */
export async function calendarOf({ db }, { from, to }) {
    const matches = db.selectFrom("matches");
    const [days, nearest] = await Promise.all([
        matches
            .select(["day", db.fn.countAll().as("matches")])
            .where((eb) => eb.between("day", from, to))
            .groupBy("day")
            .orderBy("day")
            .execute(),
        db
            .selectNoFrom([
                matches.select(db.fn.max("day").as("day")).where("day", "<", from).as("before"),
                matches.select(db.fn.min("day").as("day")).where("day", ">", to).as("after"),
            ])
            .executeTakeFirst(),
    ]);
    return { days, ...nearest };
}

export async function listLeagues({ db }) {
    const items = await db
        .selectFrom("leagues")
        .select(["id", "name", "country"])
        .where((eb) => eb.exists(eb.selectFrom("matches").select("matches.id").whereRef("leagueId", "=", "leagues.id")))
        .orderBy("name")
        .orderBy("id")
        .execute();
    return { items, next: null };
}
