import { randomUUID } from 'node:crypto';

import { startProcess } from './launch';

export const OPTIONS = {
    presetId: null,
    keepAspect: false,
    format: 'jpg',
    quality: 80,
    width: 40,
    height: 30,
};

// The app's subjects without its screens, for suites that start it hundreds of times.
export async function launchApi(phone) {
    startProcess(phone);

    const { history } = require('../../src/api/history');
    const { locations } = require('../../src/api/locations');
    const { outputs } = require('../../src/api/outputs');
    const { settings } = require('../../src/api/settings');
    const { startup } = require('../../src/api/startup');
    // The user agrees to see every picker that the app explains first.
    locations.subscribe(() => locations.get().question?.answer(true));
    await startup.start();

    const api = {
        history,
        locations,
        outputs,
        settings,
        startup,
        entries: () => history.get().entries,
        async setDefault(location) {
            const destination = await locations.connect(locations.destinationOf(location));
            locations.remember(destination);
            locations.setDefault(destination);
        },
        async pick(photos) {
            const { imports } = require('../../src/api/imports');
            phone.answers.photos = photos;
            return (await imports.fromGallery(100)).items;
        },
        // Resolves to the items as the run left them.
        async run(items, options, isCancelled = () => false) {
            const { runBatch } = require('../../src/api/batch/pipeline');
            const results = new Map(items.map((item) => [item.id, item]));
            const onChange = (id, changes) => results.set(id, { ...results.get(id), ...changes });
            const route = await outputs.openRoute();
            function save(item, output) {
                onChange(item.id, { entryId: randomUUID() });
                return outputs.save(route, results.get(item.id).entryId, output);
            }
            await runBatch(items, { ...OPTIONS, ...options }, { save, onChange, isCancelled });
            return [...results.values()];
        },
        resize: async (photos, options) => api.run(await api.pick(photos), options),
    };
    return api;
}
