export default [
    // A store's latest word on a subscription. It outlives its owner, so an old receipt cannot undo a refund.
    `create table subscriptions (
        store text not null check (store in ('app_store', 'google_play')),
        id text not null,
        period text not null,
        order_id text,
        sandbox boolean not null,
        renews boolean not null,
        ends_at timestamptz,
        purchased_at timestamptz not null,
        stated_at timestamptz not null,
        check_at timestamptz,
        primary key (store, id)
    )`,
    `create index on subscriptions (check_at)`,
    `create table subscription_owners (
        store text not null,
        subscription_id text not null,
        user_id uuid not null references users (id) on delete cascade,
        primary key (store, subscription_id),
        foreign key (store, subscription_id) references subscriptions (store, id)
    )`,
    `create index on subscription_owners (user_id)`,
    // Replaced subscriptions and voided orders, by their id. Either may be reported before the purchase itself.
    `create table revocations (
        store text not null,
        reference text not null,
        revoked_at timestamptz not null,
        primary key (store, reference)
    )`,
];
