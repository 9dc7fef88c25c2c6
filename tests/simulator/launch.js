// Starts the app's process on a phone: fresh JavaScript modules over that phone's native side.
import { createFileSystem } from './fileSystem';
import { createImaging } from './imaging';
import { createKeyValueStore } from './keyValueStore';
import { createLegacyFileSystem } from './legacyFileSystem';
import { createMediaStore } from './mediaStore';
import { createNetworking } from './networking';
import { createPhotoLibrary } from './photoLibrary';
import { createSystemUi } from './systemUi';

const asDefault = (value) => () => ({ __esModule: true, default: value });

export function startProcess(phone) {
    const bridge = phone.startProcess();
    const nativeModules = {
        FileSystem: createFileSystem(phone, bridge),
        ExponentFileSystem: createLegacyFileSystem(phone, bridge),
        ExpoMediaLibraryNext: (phone.isAndroid ? createMediaStore : createPhotoLibrary)(phone, bridge),
        ExpoObserve: null,
        ...createImaging(phone, bridge),
        ...createSystemUi(phone, bridge),
    };

    jest.resetModules();
    const core = require('expo-modules-core');
    for (const name of ['requireNativeModule', 'requireOptionalNativeModule']) {
        const requireStub = core[name];
        core[name] = (moduleName) =>
            moduleName in nativeModules ? nativeModules[moduleName] : requireStub(moduleName);
    }
    const { NativeModules, Platform } = require('react-native');
    NativeModules.RNCAsyncStorage = createKeyValueStore(phone, bridge);
    Object.defineProperty(Platform, 'Version', { value: phone.isAndroid ? phone.apiLevel : '18.0' });
    jest.doMock('react-native/Libraries/Network/RCTNetworking', asDefault(createNetworking(phone)));
    global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
}
