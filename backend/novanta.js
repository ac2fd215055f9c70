#!/usr/bin/env node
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
