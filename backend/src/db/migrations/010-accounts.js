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
];
