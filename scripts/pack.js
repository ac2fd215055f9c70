// `npm run pack [-- FOLDER]`: the backend as one installable package, in dist/ unless a folder is named.
import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const output = resolve(process.env.INIT_CWD ?? "", process.argv[2] ?? join(root, "dist"));
const stage = mkdtempSync(join(tmpdir(), "novanta-package-"));
const systems = [...new Set(["linux", process.platform])];

const manifestOf = (folder) => JSON.parse(readFileSync(join(root, folder, "package.json"), "utf8"));

function stagePackage(source, files, target, manifest) {
    for (const file of files) cpSync(join(root, source, file), join(target, file), { recursive: true });
    writeFileSync(join(target, "package.json"), JSON.stringify(manifest, null, 4));
}

/** npm takes a bundled package's dependencies to be bundled too, so ours declares them in its place. */
function bundle(source, files) {
    const { scripts, dependencies, devDependencies, ...manifest } = manifestOf(source);
    stagePackage(source, files, join(stage, "node_modules", manifest.name), manifest);
    return manifest.name;
}

function stageBackend() {
    const backend = manifestOf("backend");
    // From the registry, its install script would download GPU libraries from NuGet. The CPU runtime needs no script.
    const runtime = "node_modules/onnxruntime-node";
    const runtimeFiles = ["README.md", "dist", ...systems.map((system) => `bin/napi-v6/${system}`)];
    const commands = readdirSync(join(root, "backend")).filter((file) => file.endsWith(".js"));

    stagePackage("backend", ["src", ...commands], stage, {
        ...backend,
        bin: { novanta: "novanta.js" },
        engines: manifestOf(".").engines,
        os: systems,
        dependencies: {
            ...manifestOf("rules").dependencies,
            ...backend.dependencies,
            "onnxruntime-common": manifestOf(runtime).dependencies["onnxruntime-common"],
        },
        bundleDependencies: [bundle("rules", ["src"]), bundle(runtime, runtimeFiles)],
    });
    cpSync(join(root, "docs/production.md"), join(stage, "README.md"));
}

try {
    stageBackend();
    mkdirSync(output, { recursive: true });
    const name = execFileSync("npm", ["pack", "--loglevel=error", "--pack-destination", output], {
        cwd: stage,
        encoding: "utf8",
    });
    console.log(join(output, name.trim()));
} finally {
    rmSync(stage, { recursive: true });
}
