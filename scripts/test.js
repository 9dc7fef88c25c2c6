// The whole test command. Arguments are passed on to Jest.
const { spawnSync } = require('node:child_process');

const STEPS = [
    'node scripts/chromium.js',
    'npm run lint',
    'npm run build:web',
    // Hermes has no compiler for Linux on Arm; bundling alone catches imports that only the web accepts.
    `npx expo export --platform android --platform ios --output-dir .tmp/native${process.arch === 'arm64' ? ' --no-bytecode' : ''}`,
    ['npx jest', ...process.argv.slice(2)].join(' '),
];

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
for (const step of STEPS) {
    console.log(`\n$ ${step}`);
    const { status } = spawnSync(step, { shell: true, stdio: 'inherit', env });
    if (status !== 0) process.exit(status ?? 1);
}
