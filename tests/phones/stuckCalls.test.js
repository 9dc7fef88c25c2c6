// A native call that does not answer. On Android it holds every other call too.
import { OPTIONS } from '../simulator/api';
import { photos } from '../support/pictures';
import { until } from '../support/until';
import { World } from './world/World';

let world;
afterEach(() => {
    jest.useRealTimers();
    world.dispose();
});

// Resolves to the batch, with photos queued for that folder.
async function queueFor(folder, count) {
    world?.dispose();
    world = new World({});
    await world.launch();
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'requestIdleCallback'] });
    const { batch } = require('../../src/api/batch');
    world.api.locations.setDefault(await world.destinationOf(folder));
    world.phone.answers.photos = await photos(count);
    await batch.add(require('../../src/api/imports').imports.fromGallery);
    await world.phone.calm();
    return batch;
}

async function runOutTheLimit(stall) {
    await until(() => stall.count > 0);
    await world.phone.calm();
    jest.advanceTimersByTime(60_000);
    await world.phone.calm();
}

test.each(['pictures', 'work'])(
    'Cancel ends a run to %s whichever call is stuck, and the photo is never lost',
    async (folder) => {
        let at = 0;
        for (; ; at++) {
            const batch = await queueFor(folder, 1);
            let callCount = 0;
            const stall = world.phone.block({
                test: () => batch.get().phase === 'running' && callCount++ === at,
            });
            await batch.run(OPTIONS);
            await until(() => stall.count > 0 || batch.get().phase === 'finished');
            if (stall.count === 0) break;
            batch.cancel();
            batch.cancel();
            expect(batch.get().phase).toBe('finished');
            const [{ status, entryId }] = batch.get().items;

            stall.release();
            if (status === 'done') await until(() => world.api.history.find(entryId).location !== 'app');
            batch.close();
            expect(batch.get().items).toHaveLength(status === 'done' ? 0 : 1);
        }
        expect(at).toBeGreaterThan(10);
    },
);

test('after no answer the rest of the run waits too, and Retry finds a write that ended late', async () => {
    const batch = await queueFor('work', 3);
    const { api, phone, paths } = world;
    const stall = phone.block(/^(writeAsStringAsync|File\.copy)$/);
    await batch.run(OPTIONS);
    await runOutTheLimit(stall);
    stall.release();
    await until(() => batch.get().phase === 'finished');
    expect(api.entries()).toMatchObject(Array(3).fill({ location: 'app', saveError: 'stalled' }));
    expect(phone.disk.list(paths.work)).toHaveLength(1);

    const { saved } = await api.outputs.retry(api.entries().map(({ id }) => id));
    expect(saved).toHaveLength(3);
    expect(phone.disk.list(paths.work)).toEqual([1, 2, 3].map((number) => `photo${number}_40x30.jpg`));
});

test('a rename that gets no answer does not speak of a save', async () => {
    await queueFor('work', 1);
    const { api, phone } = world;
    const [{ entryId }] = await api.resize(await photos(1));
    const stall = phone.block(/^(writeAsStringAsync|readDirectoryAsync)$/);
    const renaming = api.outputs.rename(entryId, 'banner').catch((error) => error);
    await runOutTheLimit(stall);
    const { messageFor } = require('../../src/utilities/messages');
    expect(messageFor(await renaming)).toMatch(/^The folder didn't answer/);
});
