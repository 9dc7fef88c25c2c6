// Jest's module system, able to evaluate chosen modules again without finding or compiling them again.
const Runtime = require('jest-runtime').default;

// Makes `target[name]` answer once for each key.
function remember(target, name, keyOf, answers = new Map()) {
    const find = target[name].bind(target);
    target[name] = (...args) => {
        const key = keyOf(...args);
        if (!answers.has(key)) answers.set(key, find(...args));
        return answers.get(key);
    };
}

const joined = (from, name) => `${from}\n${name}`;
// By resolver: a project has one in each worker, and it outlives a test file.
const compiledFiles = new WeakMap();

module.exports = class extends Runtime {
    constructor(...args) {
        super(...args);
        const resolver = this._resolver;
        if (!compiledFiles.has(resolver)) {
            compiledFiles.set(resolver, new Map());
            remember(resolver, 'getModuleID', (virtualMocks, from, name) => joined(from, name));
            remember(resolver, 'getMockModule', joined);
            remember(resolver, 'resolveStubModuleName', joined);
        }
        remember(
            this,
            'createScriptFromCode',
            (code, file) => joined(file, code.length),
            compiledFiles.get(resolver),
        );
        remember(this, 'transformFile', (file, options) => joined(file, options?.isInternalModule));
        remember(this, '_resolveCjsModule', joined);
        remember(this, '_createJestObjectFor', (file) => file);
    }

    // `jest.forgetModules(pattern)` is `jest.resetModules()` for the paths that match.
    _createJestObjectFor(from) {
        const forgetModules = (pattern) => {
            for (const file of this._moduleRegistry.keys())
                if (pattern.test(file.slice(this._config.rootDir.length).replaceAll('\\', '/')))
                    this._moduleRegistry.delete(file);
        };
        return Object.assign(super._createJestObjectFor(from), { forgetModules });
    }
};
