// Compiles the app's classes for each phone, as Metro does, once before the phone suites.
const { execFile } = require('node:child_process');
const { promisify } = require('node:util');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

async function compile(os, rootDir) {
    const { stdout: css } = await promisify(execFile)(
        process.execPath,
        [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
        { cwd: rootDir, env: { ...process.env, NATIVEWIND_OS: os } },
    );
    const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
    process.env[`NATIVE_STYLES_${os}`] = JSON.stringify(styles);
}

module.exports = (globalConfig, { rootDir }) =>
    Promise.all(['android', 'ios'].map((os) => compile(os, rootDir)));
