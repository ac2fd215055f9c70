export default [
    // An answer keeps its cards in `reply`, and in `understood` what a follow-up needs of its question.
    `create table assistant_messages (
        number bigint generated always as identity primary key,
        id uuid not null,
        user_id uuid not null references users (id) on delete cascade,
        role text not null check (role in ('user', 'assistant')),
        text text not null,
        question_id uuid,
        reply jsonb,
        understood jsonb,
        created_at timestamptz not null,
        unique (user_id, id)
    )`,
    `create index on assistant_messages (user_id, number)`,
];
