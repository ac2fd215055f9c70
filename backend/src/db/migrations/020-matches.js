export default [
    // `source` is the most trusted source that gave the row: its name is the one shown.
    `create table leagues (
        id text primary key,
        name text not null,
        country text,
        source text not null
    )`,
    `create table teams (
        id text primary key,
        name text not null,
        aliases jsonb not null,
        country text,
        squad text not null default 'first',
        source text not null
    )`,
    // Every id under which a source knows a league or a team.
    `create table league_ids (
        id text primary key,
        source text not null,
        known_as text not null references leagues (id) on update cascade
    )`,
    `create table team_ids (
        id text primary key,
        source text not null,
        known_as text not null references teams (id) on update cascade
    )`,
    `create index on team_ids (known_as)`,
    // Lists of clubs' names that an operator has imported. A club listed here becomes a team with its first match.
    `create table listed_clubs (
        name text not null,
        country text not null,
        aliases jsonb not null,
        primary key (name, country)
    )`,
    `create table players (
        id text primary key,
        name text not null,
        role text,
        team_id text not null references teams (id) on update cascade,
        last_listed_at timestamptz not null
    )`,
    `create index on players (team_id)`,
    `create sequence match_versions`,
    `create table matches (
        id text primary key,
        league_id text not null references leagues (id) on update cascade,
        season text not null,
        home_id text not null references teams (id) on update cascade,
        away_id text not null references teams (id) on update cascade,
        kickoff timestamptz not null,
        day date not null,
        status text not null,
        summary jsonb not null,
        snapshot jsonb not null,
        version bigint not null default nextval('match_versions'),
        updated_at timestamptz not null,
        called_off_kickoff timestamptz,
        call_offs jsonb not null,
        finished_at timestamptz
    )`,
    `create index on matches (day)`,
    `create index on matches (version)`,
    `create index on matches (kickoff) where status in ('scheduled', 'live', 'ht')`,
    `create index on matches (league_id, season)`,
    `create index on matches (home_id, kickoff)`,
    `create index on matches (away_id, kickoff)`,
    // What each source last said of a match. While it is the only source, `snapshot` is null and the match holds it.
    `create table match_reports (
        id text not null,
        source text not null,
        match_id text not null references matches (id),
        seq bigint not null,
        snapshot jsonb,
        primary key (id, source)
    )`,
    `create index on match_reports (match_id)`,
];
