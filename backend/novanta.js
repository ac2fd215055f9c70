#!/usr/bin/env -S MALLOC_ARENA_MAX=1 node --max-old-space-size=1536
// Both options lower peak memory and must be set before Node starts. With one malloc arena, threads reuse each
// other's freed image buffers. With a heap limit under 2 GB, V8 collects garbage before the heap doubles.
const COMMANDS = new Map([
    ["serve", "./server.js"],
    ["import", "./import.js"],
    ["curator", "./curator.js"],
]);

const USAGE = `novanta serve                        run the backend
novanta import PATH...               load files or folders of match data
novanta curator grant|remove EMAIL   give or take the curator's role
novanta curator list                 list the curators

Settings come from the environment. Each command needs DATABASE_URL.`;

// Taken out, so that the command finds its own arguments first.
const [name] = process.argv.splice(2, 1);

if (COMMANDS.has(name)) {
    await import(COMMANDS.get(name));
} else if (name === "--help") {
    console.log(USAGE);
} else {
    console.error(USAGE);
    process.exitCode = 1;
}
