// Jest's module system, able to evaluate chosen modules again without finding or compiling them again.
const Runtime = require('jest-runtime').default;

// Makes `target[name]` answer once for each pair of keys.
function remember(target, name, keysOf = (...args) => args, answers = new Map()) {
    const find = target[name].bind(target);
    target[name] = (...args) => {
        const [first, second] = keysOf(...args);
        const known = answers.get(first) ?? answers.set(first, new Map()).get(first);
        if (!known.has(second)) known.set(second, find(...args));
        return known.get(second);
    };
}

// By resolver: a project has one in each worker, and it outlives a test file.
const scripts = new WeakMap();

module.exports = class extends Runtime {
    constructor(...args) {
        super(...args);
        const resolver = this._resolver;
        if (!scripts.has(resolver)) {
            scripts.set(resolver, new Map());
            remember(resolver, 'getModuleID', (virtualMocks, from, name) => [from, name]);
            for (const name of ['getModule', 'getMockModule', 'resolveStubModuleName'])
                remember(resolver, name);
        }
        remember(this, 'createScriptFromCode', (code, file) => [file, code], scripts.get(resolver));
        remember(this, 'transformFile', (file, options) => [file, options?.isInternalModule]);
        remember(this, '_resolveCjsModule');
        remember(this, '_createJestObjectFor');
    }

    // `jest.forgetModules(pattern)` is `jest.resetModules()` for the paths that match.
    _createJestObjectFor(from) {
        const forgetModules = (pattern) => {
            for (const file of this._moduleRegistry.keys()) {
                if (pattern.test(file.slice(this._config.rootDir.length).replaceAll('\\', '/')))
                    this._moduleRegistry.delete(file);
            }
        };
        return Object.assign(super._createJestObjectFor(from), { forgetModules });
    }
};
