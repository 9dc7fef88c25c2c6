const JOURNEYS = '<rootDir>/tests/journeys/*.test.js';
// A journey costs five times as much in Chromium, so those about rules that all platforms share wait for the long run.
const BROWSER_JOURNEYS = process.env.LONG
    ? JOURNEYS
    : JOURNEYS.replace('*', '@(acceptance|corpus|crops|format1|format2|images|urlImport)');
const APP_LOG = '<rootDir>/tests/support/appLog.js';
const ENVIRONMENT = '<rootDir>/tests/jest/environment.js';

const phoneProject = (os) => ({
    displayName: os,
    preset: `jest-expo/${os}`,
    testMatch: [JOURNEYS, '<rootDir>/tests/phones/*.test.js', `<rootDir>/tests/phones/${os}/*.test.js`],
    globalSetup: '<rootDir>/tests/jest/compileStyles.js',
    runtime: '<rootDir>/tests/jest/runtime.js',
    testEnvironment: ENVIRONMENT,
    setupFilesAfterEnv: [APP_LOG],
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    transform: { '\\.[jt]sx?$': ['<rootDir>/tests/jest/transformer.js', { platform: os }] },
    setupFiles: ['<rootDir>/tests/simulator/setup.js'],
    moduleNameMapper: { '/support/device$': '<rootDir>/tests/simulator/device.js' },
    globals: { PLATFORM: os },
});

const nodeProject = (displayName, rest) => ({
    displayName,
    testEnvironment: ENVIRONMENT,
    setupFilesAfterEnv: [APP_LOG],
    // Nothing but imports is rewritten, so that functions handed to the browser run there as written.
    transform: {
        '\\.js$': [
            'babel-jest',
            { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
    },
    ...rest,
});

// The journeys run on all three platforms, through the `device` that each project maps in.
module.exports = {
    testTimeout: process.env.LONG ? 3_600_000 : 240_000,
    // Jest would leave a core free, but tests spend part of their time waiting.
    maxWorkers: Math.min(6, require('node:os').availableParallelism()),
    // A limit makes Jest use a worker even when asked to run in band.
    workerIdleMemoryLimit: process.argv.includes('-i') ? undefined : '1500MB',
    projects: [
        nodeProject('unit', { testMatch: ['<rootDir>/tests/unit/*.test.js'] }),
        phoneProject('android'),
        phoneProject('ios'),
        nodeProject('browser', {
            testMatch: [BROWSER_JOURNEYS, '<rootDir>/tests/browser/*.test.js'],
            moduleNameMapper: { '/support/device$': '<rootDir>/tests/browser/device.js' },
            globals: { PLATFORM: 'browser' },
        }),
    ],
};
