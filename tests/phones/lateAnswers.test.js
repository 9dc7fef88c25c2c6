// A native call answers only after the app has given up on it. Whatever the user does meanwhile, the
// picture is saved once.
import { OPTIONS } from '../simulator/api';
import { photos } from '../support/pictures';
import { until } from '../support/until';
import { World } from './world/World';

let world;
afterEach(() => {
    jest.useRealTimers();
    world.dispose();
});

// Resolves to the batch, with one photo queued for that folder.
async function queueOneFor(folder) {
    world?.dispose();
    world = new World({});
    await world.launch();
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'requestIdleCallback'] });
    const { batch } = require('../../src/api/batch');
    world.api.locations.setDefault(await world.whereOf(folder));
    world.phone.answers.photos = await photos(1);
    await batch.add(require('../../src/api/imports').imports.fromGallery);
    await world.phone.calm();
    return batch;
}

async function letPass(seconds) {
    for (let second = 0; second < seconds; second++) {
        await world.phone.calm();
        jest.advanceTimersByTime(1000);
    }
    await world.phone.calm();
}

function stallFirstWrite(folder) {
    const writing = folder === 'pictures' ? /\.create$/ : /^(writeAsStringAsync|File\.copy)$/;
    const isRecorded = () => world.api.entries().some(({ writes }) => writes);
    const stall = world.phone.stall((name) => stall.count === 0 && isRecorded() && writing.test(name));
    return stall;
}

// Resolves to whether the run reached the stall.
async function cancelWhenStuck(batch, stall) {
    batch.run(OPTIONS);
    await until(() => stall.count > 0 || batch.get().phase === 'finished');
    batch.cancel();
    await letPass(10);
    expect(batch.get().phase).toBe('finished');
    return stall.count > 0;
}

const retryAll = (batch) =>
    Promise.all([
        ...batch.get().items.map(({ id }) => batch.retry(id)),
        world.api.outputs.retry(world.api.entries().map(({ id }) => id)),
    ]);

function expectSaved(folder, count, call) {
    const { phone, paths, api } = world;
    const isPhotos = folder === 'pictures' && !phone.isAndroid;
    const files = isPhotos ? phone.photos.size : phone.disk.list(paths[folder]).length;
    const entries = api.entries().filter(({ folderUri }) => world.pathOf(folderUri) === paths[folder]);
    expect({ call, files, entries: entries.length }).toEqual({ call, files: count, entries: count });
}

describe.each(['pictures', 'work'])('in %s', (folder) => {
    test('Retry makes no second file, whichever call of a cancelled run answers late', async () => {
        let at = 0;
        for (; ; at++) {
            const batch = await queueOneFor(folder);
            const calls = [];
            const stall = world.phone.stall(
                (name) => batch.get().phase === 'running' && calls.push(name) === at + 1,
            );
            if (!(await cancelWhenStuck(batch, stall))) break;
            const retrying = retryAll(batch);
            await letPass(2);
            stall.release();
            await retrying;
            batch.close();
            await batch.run(OPTIONS);
            await world.phone.calm();
            expectSaved(folder, 1, `${at}: ${calls[at]}`);
            expect(world.api.entries()).toHaveLength(1);
        }
        expect(at).toBeGreaterThan(10);
    });

    test('a copy that is asked for again while the first is stuck is made once', async () => {
        const batch = await queueOneFor('card');
        await batch.run(OPTIONS);
        const where = await world.whereOf(folder);
        const copy = () => world.api.outputs.copy([batch.get().items[0].entryId], where);
        const stall = stallFirstWrite(folder);
        const first = copy();
        await letPass(60);
        expect((await first).failures).toMatchObject([{ error: { kind: 'stalled' } }]);
        const second = copy();
        await letPass(2);
        stall.release();
        expect((await second).already).toHaveLength(1);
        expectSaved(folder, 1);
    });
});

test('Retry saves anyway after a minute, and History lists whatever the first write leaves later', async () => {
    const batch = await queueOneFor('work');
    const stall = stallFirstWrite('work');
    await cancelWhenStuck(batch, stall);
    const retrying = retryAll(batch);
    await letPass(61);
    await retrying;
    expect(world.api.entries()).toMatchObject([{ location: 'custom' }]);
    stall.release();
    await world.phone.calm();
    // iOS refuses to copy onto the file that Retry made.
    expectSaved('work', world.phone.isAndroid ? 2 : 1);
});
