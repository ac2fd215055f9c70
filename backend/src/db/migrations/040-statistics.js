export default [
    `create sequence digest_revisions`,
    // What the statistics need of each finished match. `sides` is null once a correction has reopened it.
    `create table match_digests (
        id text primary key references matches (id),
        revision bigint not null default nextval('digest_revisions'),
        league_id text not null,
        season text not null,
        kickoff_ms bigint not null,
        home_id text not null,
        away_id text not null,
        referee json,
        sides json,
        appearances json not null,
        player_ids text[] not null
    )`,
    `create index on match_digests (revision)`,
    `create index on match_digests using gin (player_ids)`,
    `create table presets (
        id uuid primary key default gen_random_uuid(),
        owner_id uuid not null references users (id) on delete cascade,
        name text not null,
        thresholds jsonb not null,
        created_at timestamptz not null
    )`,
    `create index on presets (owner_id)`,
];
