export default [
    // A published slip, under the slip's id, or a curated pick. It holds its own copy of the bet, without money,
    // so that it can stay in its author's record when the slip is gone.
    `create table posts (
        id uuid primary key default gen_random_uuid(),
        number bigint generated always as identity,
        kind text not null check (kind in ('slip', 'curated')),
        author_id uuid not null references users (id) on delete cascade,
        published_at timestamptz not null,
        title text,
        note text,
        bet jsonb not null,
        bet_at_kickoff jsonb,
        in_record boolean not null default true,
        late text check (late in ('posted', 'changed')),
        withdrawn boolean not null default false,
        moderation text check (moderation in ('held', 'removed')),
        listed boolean not null generated always as (not withdrawn and moderation is null) stored
    )`,
    `create index on posts (number) where listed`,
    `create index on posts (number) where kind = 'curated'`,
    `create index on posts (author_id, number) include (id, kind, listed)`,
    `create table follows (
        follower_id uuid not null references users (id) on delete cascade,
        author_id uuid not null references users (id) on delete cascade,
        primary key (follower_id, author_id)
    )`,
    `create index on follows (author_id)`,
    `create table blocks (
        blocker_id uuid not null references users (id) on delete cascade,
        blocked_id uuid not null references users (id) on delete cascade,
        primary key (blocker_id, blocked_id)
    )`,
    `create index on blocks (blocked_id)`,
    // A report is about a post or, with no post, about the author.
    `create table reports (
        reporter_id uuid not null references users (id) on delete cascade,
        author_id uuid not null references users (id) on delete cascade,
        post_id uuid references posts (id) on delete cascade,
        subject_id uuid not null generated always as (coalesce(post_id, author_id)) stored,
        reason text not null,
        created_at timestamptz not null,
        ruled boolean not null default false,
        primary key (reporter_id, subject_id)
    )`,
    `create index on reports (author_id)`,
    `create index on reports (post_id)`,
    `create index on reports (subject_id) where not ruled`,
];
