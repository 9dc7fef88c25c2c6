// Starts the app's process on a phone: fresh JavaScript modules over that phone's native side.
import { createFileSystem } from './fileSystem';
import { createImaging } from './imaging';
import { createKeyValueStore } from './keyValueStore';
import { createLegacyFileSystem } from './legacyFileSystem';
import { startLifecycle } from './lifecycle';
import { createMediaStore } from './mediaStore';
import { createPhotoLibrary } from './photoLibrary';
import { createSystemUi } from './systemUi';

// What a new process evaluates again: the app, and the libraries that hold a native module or state.
// React, React Native and the navigators stay loaded, which is what makes a launch cheap.
const PER_PROCESS = new RegExp(
    [
        '^/App\\.js',
        '^/src/',
        '^/node_modules/expo-(?!modules-core|font|asset|constants)',
        '^/node_modules/expo/src/winter/fetch/',
        '^/node_modules/(@react-native-async-storage|axios|react-native-toast-message)/',
    ].join('|'),
);

let nativeModules = {};

const core = require('expo-modules-core');
for (const name of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireStub = core[name];
    const stubs = new Map();
    core[name] = (moduleName) => {
        if (moduleName in nativeModules) return nativeModules[moduleName];
        if (!stubs.has(moduleName)) stubs.set(moduleName, requireStub(moduleName));
        return stubs.get(moduleName);
    };
}

// Expo's own getter would keep the first process's native module.
Object.defineProperty(global, 'fetch', {
    configurable: true,
    get: () => require('expo/src/winter/fetch').fetch,
});

export function startProcess(phone) {
    const bridge = phone.startProcess();
    startLifecycle(phone);
    nativeModules = {
        FileSystem: createFileSystem(phone, bridge),
        ExponentFileSystem: createLegacyFileSystem(phone, bridge),
        ExpoMediaLibraryNext: (phone.isAndroid ? createMediaStore : createPhotoLibrary)(phone, bridge),
        ExpoObserve: null,
        ...createImaging(phone, bridge),
        ...createSystemUi(phone, bridge),
    };

    jest.forgetModules(PER_PROCESS);
    jest.clearAllMocks();
    const { NativeModules, Platform } = require('react-native');
    NativeModules.RNCAsyncStorage = createKeyValueStore(phone, bridge);
    Object.defineProperty(Platform, 'Version', { value: phone.isAndroid ? phone.apiLevel : '18.0' });
}
