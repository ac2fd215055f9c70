const isProjectSource = (filename) => Boolean(filename) && !filename.includes("node_modules");

// Importing `expo` installs its runtime polyfills.
const isLazyImport = (specifier) => specifier !== "expo";

module.exports = (api) => {
    // Jest compiles a module on its first require, so a lazy import would count against a test's timeout.
    if (api.env("test")) return { presets: ["babel-preset-expo"] };

    // A lazy import is evaluated when one of its bindings is first used; `import "module"` stays eager.
    // `true` also keeps a library's relative imports eager, since it may depend on their side effects.
    return {
        presets: [["babel-preset-expo", { lazyImports: true }]],
        overrides: [{ test: isProjectSource, presets: [["babel-preset-expo", { lazyImports: isLazyImport }]] }],
        env: { production: { plugins: ["react-native-paper/babel"] } },
    };
};
