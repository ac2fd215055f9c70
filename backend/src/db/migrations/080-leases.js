// Which instance does a job that only one may do at a time.
export default [
    `create table leases (
        name text primary key,
        instance uuid not null,
        expires_at timestamptz not null
    )`,
];
