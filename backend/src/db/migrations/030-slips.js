export default [
    // One row for each match that has been bet on: how far its settlement has got, and the lock that guards it.
    `create table settlements (
        match_id text primary key references matches (id),
        version bigint not null default 0,
        due_at timestamptz,
        history jsonb not null default '{}',
        penalties jsonb not null default '[]'
    ) with (fillfactor = 70)`,
    `create index on settlements (due_at) where due_at is not null`,
    `create sequence settlement_runs`,
    // Each distinct bet on a match, judged once for all the selections that point to it.
    `create table outcomes (
        id integer generated always as identity primary key,
        match_id text not null references settlements (match_id),
        key text not null,
        attempt smallint not null,
        bet jsonb not null,
        verdict json not null,
        result text,
        run bigint not null default 0,
        unique (match_id, key)
    ) with (fillfactor = 60)`,
    // No column that settlement writes is indexed, and pages have room, so settling a slip touches no index.
    `create table slips (
        id uuid primary key default gen_random_uuid(),
        number bigint generated always as identity,
        owner_id uuid not null references users (id) on delete cascade,
        client_key text,
        source text not null,
        copied_from_id uuid,
        published_at timestamptz,
        created_at timestamptz not null,
        type text not null,
        stake numeric not null,
        currency text not null,
        free_bet boolean not null,
        system_k smallint,
        system_sizes jsonb,
        total_odds numeric not null,
        bonus_percent numeric,
        bonus_amount numeric,
        outcome_ids integer[] not null,
        cash_out numeric,
        manual_return numeric,
        manual_bonus numeric,
        corrected boolean not null default false,
        status text not null default 'open',
        return_amount numeric,
        settled_at timestamptz,
        settled_run bigint,
        computed_status text not null default 'open',
        computed_return numeric
    ) with (fillfactor = 70)`,
    `create index on slips (owner_id, number)`,
    `create unique index on slips (owner_id, client_key) where client_key is not null`,
    // Deleting an account takes its slips in the order that settlement does, or the two could deadlock.
    `create function lock_slips_of_user() returns trigger language plpgsql as $$
        begin
            perform from slips where owner_id = old.id order by number for update;
            return old;
        end
    $$`,
    `create trigger lock_slips before delete on users for each row execute function lock_slips_of_user()`,
    `create table selections (
        slip_id uuid not null references slips (id) on delete cascade,
        position smallint not null,
        id uuid not null,
        owner_id uuid not null references users (id) on delete cascade,
        outcome_id integer references outcomes (id),
        match_id text,
        event_name text,
        market text not null,
        pick text not null,
        line numeric,
        player_id text,
        player_name text,
        with_substitute boolean not null,
        odds numeric,
        banker boolean not null,
        "group" text,
        group_odds numeric,
        manual_result text,
        primary key (slip_id, position)
    )`,
    `create index on selections (outcome_id) include (slip_id, owner_id)`,
    `create index on selections (owner_id, match_id)`,
];
