export default [
    `create table users (
        id uuid primary key default gen_random_uuid(),
        email text not null unique,
        display_name text not null,
        role text not null default 'user' check (role in ('user', 'curator')),
        language text not null check (language in ('it', 'en')),
        trial_ends_at timestamptz not null,
        premium_until timestamptz,
        penalty_notif boolean not null default true,
        settled_notif boolean not null default true,
        live_activity boolean not null default true,
        created_at timestamptz not null
    )`,
    `create table sessions (
        token_hash text primary key,
        user_id uuid not null references users (id) on delete cascade,
        created_at timestamptz not null
    )`,
    `create index on sessions (user_id)`,
    // Outlives the account, so that an address has one trial.
    `create table trials (
        email_hash text primary key,
        ends_at timestamptz not null
    )`,
    `create table sign_in_codes (
        email text primary key,
        language text not null,
        code_hash text not null,
        link_hash text not null unique,
        tries integer not null,
        expires_at timestamptz not null
    )`,
    `create table request_counts (
        key text primary key,
        count integer not null,
        resets_at timestamptz not null
    )`,
    `create table usage (
        user_id uuid not null references users (id) on delete cascade,
        day date not null,
        questions_used integer not null,
        unlocked_match_ids text[] not null,
        primary key (user_id, day)
    )`,
];
