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

// The app's operations without its screens, for suites that start it hundreds of times.
export async function launchApi(phone) {
    startProcess(phone);
    const api = {
        ...require('../../src/api/batch'),
        ...require('../../src/api/deleting'),
        ...require('../../src/api/destination'),
        ...require('../../src/api/fileCheck'),
        ...require('../../src/api/fileLane'),
        ...require('../../src/api/folders'),
        ...require('../../src/api/history'),
        ...require('../../src/api/importing'),
        ...require('../../src/api/renaming'),
        ...require('../../src/api/saving'),
        ...require('../../src/api/startup'),
    };
    await api.startApp();
    await api.inFileLane(() => {});

    api.pick = async (photos) => {
        phone.answers.photos = photos;
        return (await api.importFiles(await api.pickFromGallery(100), 100)).items;
    };
    // Resolves to the items as the run left them.
    api.run = async (items, options) => {
        const results = new Map(items.map((item) => [item.id, item]));
        const onChange = (id, changes) => results.set(id, { ...results.get(id), ...changes });
        const defaults = {
            presetId: null,
            keepAspect: false,
            format: 'jpg',
            quality: 80,
            width: 40,
            height: 30,
        };
        await api.runBatch(items, { ...defaults, ...options }, await api.openDestination(), {
            onChange,
            isCancelled: () => false,
        });
        return [...results.values()];
    };
    api.resize = async (photos, options) => api.run(await api.pick(photos), options);
    return api;
}
