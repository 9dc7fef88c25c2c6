// The whole test command. Arguments are passed on to Jest; `--long` runs everything at full depth.
const { spawn } = require('node:child_process');

const isLong = process.argv.includes('--long');
const jestArguments = process.argv.slice(2).filter((argument) => argument !== '--long');
const env = {
    ...process.env,
    // A larger young generation, since compiling and rendering make much short-lived garbage.
    NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...(isLong && { LONG: '1' }),
};
const verdicts = [];

// Steps overlap, so a quiet one keeps its output until it fails. Resolves to whether it passed.
function run(command, { isQuiet = true } = {}) {
    const started = Date.now();
    const child = spawn(command, { shell: true, env });
    const output = [];
    for (const stream of [child.stdout, child.stderr])
        stream.on('data', (chunk) => (isQuiet ? output.push(chunk) : process.stdout.write(chunk)));
    return new Promise((resolve) =>
        child.on('close', (status) => {
            const seconds = Math.round((Date.now() - started) / 1000);
            verdicts.push(`${status === 0 ? 'passed' : 'FAILED'} in ${seconds} s: ${command}`);
            if (status !== 0) {
                process.stdout.write(Buffer.concat(output));
                process.exitCode = 1;
            }
            resolve(status === 0);
        }),
    );
}

function jest(projects, ...options) {
    // A filter may match the files of only one of the two runs.
    const given = jestArguments.length > 0 ? [...jestArguments, '--passWithNoTests'] : [];
    return run(['npx jest', ...options, ...given, '--selectProjects', projects].join(' '), {
        isQuiet: false,
    });
}

async function testInBrowser() {
    const needed = await Promise.all([run('node scripts/chromium.js'), run('npm run build:web')]);
    if (needed.every(Boolean)) await jest('browser');
}

// With a cold cache every worker would compile React Native at once, so one test does that first.
async function testOnPhones() {
    await run('npx jest journeys/acceptance -i -t "check 1:" --selectProjects android ios');
    await jest('unit android ios');
}

// Bundling catches imports that only the web accepts. Hermes has no compiler for Linux on Arm.
const bundles = isLong ? '-p android -p ios' : '-p android --no-minify';
const bytecode = isLong && process.arch !== 'arm64' ? '' : ' --no-bytecode';
const exportForPhones = () =>
    run(`npx expo export ${bundles}${bytecode} --max-workers 1 --output-dir .tmp/native`);

Promise.all([testInBrowser(), testOnPhones(), exportForPhones(), run('npm run lint')]).then(() =>
    console.log(`\n${verdicts.join('\n')}`),
);
