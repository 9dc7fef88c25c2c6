const JOURNEYS = '<rootDir>/tests/journeys/*.test.js';
const APP_LOG = '<rootDir>/tests/support/appLog.js';
const ENVIRONMENT = '<rootDir>/tests/jest/environment.js';

// Only the long run plays a suite where it would mostly repeat Android's. In Chromium it costs five times as much.
const REPEATS = {
    android: [],
    ios: ['journeys/(exactSizes|history|resizing|urlImport)', 'phones/(lifecycle|running|storage)'],
    browser: ['journeys/(?!acceptance|corpus|crops|format|images|urlImport)', 'browser/cropPixels'],
};
const skippedOn = (platform) => ['/node_modules/', ...(process.env.LONG ? [] : REPEATS[platform])];

const phoneProject = (os) => ({
    displayName: os,
    preset: `jest-expo/${os}`,
    testMatch: [JOURNEYS, '<rootDir>/tests/phones/*.test.js', `<rootDir>/tests/phones/${os}/*.test.js`],
    testPathIgnorePatterns: skippedOn(os),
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
            testMatch: [JOURNEYS, '<rootDir>/tests/browser/*.test.js'],
            testPathIgnorePatterns: skippedOn('browser'),
            moduleNameMapper: { '/support/device$': '<rootDir>/tests/browser/device.js' },
            globals: { PLATFORM: 'browser' },
        }),
    ],
};
