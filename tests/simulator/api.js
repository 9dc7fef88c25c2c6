import { startProcess } from './launch';

// The app's operations without its screens, for suites that start it hundreds of times.
export async function launchApi(phone) {
    startProcess(phone);
    const api = {
        ...require('../../src/api/batch/pipeline'),
        ...require('../../src/api/deleting'),
        ...require('../../src/api/destination'),
        ...require('../../src/api/fileCheck'),
        ...require('../../src/api/fileLane'),
        ...require('../../src/api/folders'),
        ...require('../../src/api/history'),
        ...require('../../src/api/imports'),
        ...require('../../src/api/outputs'),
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
        await api.runBatch(items, { ...defaults, ...options }, await api.outputs.openSaver(), {
            onChange,
            isCancelled: () => false,
        });
        return [...results.values()];
    };
    api.resize = async (photos, options) => api.run(await api.pick(photos), options);
    return api;
}
