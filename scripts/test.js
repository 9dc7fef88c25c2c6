// The whole test command. Arguments are passed on to Jest; `--long` runs only the long sweeps.
const { spawn } = require('node:child_process');

const isLong = process.argv.includes('--long');
const jestArguments = process.argv.slice(2).filter((argument) => argument !== '--long');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...(isLong && { LONG: '1' }) };

// Steps overlap, so a quiet one keeps its output until it fails.
function run(command, { isQuiet = true } = {}) {
    const started = Date.now();
    const child = spawn(command, { shell: true, stdio: isQuiet ? 'pipe' : 'inherit', env });
    const output = [];
    [child.stdout, child.stderr].forEach((stream) => stream?.on('data', (chunk) => output.push(chunk)));
    return new Promise((resolve) =>
        child.on('close', (status) => {
            const seconds = Math.round((Date.now() - started) / 1000);
            if (status !== 0) process.stderr.write(Buffer.concat(output));
            console.log(`${status === 0 ? 'passed' : 'FAILED'} in ${seconds} s: ${command}`);
            if (status !== 0) process.exitCode = 1;
            resolve(status === 0);
        }),
    );
}

const jest = (...args) => run(['npx jest', ...args, ...jestArguments].join(' '), { isQuiet: false });

async function testEverything() {
    // Hermes has no compiler for Linux on Arm; bundling alone catches imports that only the web accepts.
    const bytecode = process.arch === 'arm64' ? ' --no-bytecode' : '';
    run(`npx expo export --platform android --platform ios --output-dir .tmp/native${bytecode}`);
    run('npm run lint');
    const needed = await Promise.all([run('node scripts/chromium.js'), run('npm run build:web')]);
    if (needed.every(Boolean)) await jest();
}

if (isLong) jest('"sweep|model"', '--testTimeout 14400000', '--selectProjects android ios');
else testEverything();
