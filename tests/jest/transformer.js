// Babel as Metro calls it. A file that is the same on both phones is compiled once for the two.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');

const hash = (...parts) => createHash('md5').update(parts.join('\0')).digest('hex');
const toolchain = hash(
    ...[__filename, '../../babel.config.js', '../../package-lock.json'].map((file) =>
        fs.readFileSync(path.resolve(__dirname, file)),
    ),
);

// Workers start on the same files at the same moment, so one compiles each while the others wait.
// They give up in the end, since the one that claimed it may have been stopped.
function claimOrAwait(shared) {
    try {
        fs.mkdirSync(path.dirname(shared), { recursive: true });
        fs.writeFileSync(`${shared}.claimed`, '', { flag: 'wx' });
    } catch {
        for (let waits = 0; waits < 500 && !fs.existsSync(shared); waits++)
            Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);
    }
}

exports.createTransformer = ({ platform }) => {
    const babel = babelJest.createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });
    const getCacheKey = (source, file, { instrument }) =>
        hash(
            toolchain,
            path.relative(__dirname, file),
            source,
            instrument,
            source.includes('EXPO_OS') && platform,
        );

    function compile(source, file, options) {
        const shared = path.join(options.config.cacheDirectory, 'phones', getCacheKey(source, file, options));
        claimOrAwait(shared);
        if (fs.existsSync(shared)) return JSON.parse(fs.readFileSync(shared, 'utf8'));
        const { code, map } = babel.process(source, file, options);
        // Moved into place whole, since other workers read it.
        fs.writeFileSync(`${shared}.${process.pid}`, JSON.stringify({ code, map }));
        fs.renameSync(`${shared}.${process.pid}`, shared);
        return { code, map };
    }

    return { canInstrument: true, getCacheKey, process: compile };
};
