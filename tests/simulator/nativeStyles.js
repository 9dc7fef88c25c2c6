// NativeWind's runtime for phones, which it leaves off under Jest. It drops in silence what a browser
// would show, so each class that the app renders is checked here.
import fs from 'node:fs';
import path from 'node:path';

const { interopComponents } = require('react-native-css-interop/dist/runtime/api');
const jsxRuntime = require('react-native-css-interop/dist/runtime/jsx-runtime');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

const SOURCES = path.join(__dirname, '..', '..', 'src');
const styles = JSON.parse(process.env[`NATIVE_STYLES_${PLATFORM}`]);
injectData(styles);
require('react-native-css-interop/dist/runtime/components');

const ownFunctions = new Set(
    fs
        .readdirSync(SOURCES, { recursive: true })
        .filter((file) => file.endsWith('.js'))
        .flatMap(
            (file) =>
                fs.readFileSync(path.join(SOURCES, file), 'utf8').match(/(?<=function |const )[A-Z]\w+/g) ??
                [],
        ),
);

const faults = new Set();
const nameOf = (type) => type.displayName ?? type.name ?? nameOf(type.type ?? type.render ?? { name: type });

function check(type, className) {
    if (!interopComponents.has(type)) {
        if (!ownFunctions.has(nameOf(type))) faults.add(`${nameOf(type)} ignores "${className}" on phones`);
        return;
    }
    for (const name of className.split(/\s+/)) {
        const rule = styles.rules[name];
        const isDead = !rule || rule.warnings?.length > 0;
        if (name && isDead && !name.startsWith('web:')) faults.add(`"${name}" does nothing on phones`);
    }
}

for (const name of ['jsx', 'jsxs', 'jsxDEV']) {
    const create = jsxRuntime[name];
    jsxRuntime[name] = (type, props, ...rest) => {
        const className = `${props.className ?? ''} ${props.contentContainerClassName ?? ''}`.trim();
        if (className) check(type, className);
        return create(type, props, ...rest);
    };
}

export function takeStyleFaults() {
    const found = [...faults];
    faults.clear();
    return found;
}
