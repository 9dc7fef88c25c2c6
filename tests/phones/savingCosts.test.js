// What saving and History cost a phone, in native calls and in app storage.
import { launchApi } from '../simulator/api';
import { appFiles, folderOn, folderPath } from '../simulator/folders';
import { Phone } from '../simulator/phone';
import { storedEntry } from '../support/entries';
import { file, noise, photo, photos } from '../support/pictures';
import { until } from '../support/until';

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.disk.dispose()));

async function start(options, permissions) {
    const phone = new Phone({ os: PLATFORM, ...options });
    phones.push(phone);
    Object.assign(phone.permissions, permissions);
    return { phone, api: await launchApi(phone) };
}

async function callsOf(phone, work) {
    const first = phone.calls.length;
    await work();
    return phone.calls.slice(first);
}

const idsIn = (api) => api.entries().map(({ id }) => id);

test('a save to a granted folder makes no blocking call, and a large file arrives whole', async () => {
    const { phone, api } = await start();
    await api.setDefault('custom');
    const { bytes } = await file('', noise(800, 700).png());
    const content = `${phone.disk.cache}/rendered.png`;
    phone.disk.plant(content, bytes);
    const calls = await callsOf(phone, async () => {
        const saver = await api.outputs.openSaver();
        await saver.save(`file://${content}`, {
            fileName: 'big.png',
            width: 800,
            height: 700,
            format: 'png',
        });
    });
    expect(calls.filter(({ blocks }) => blocks)).toEqual([]);
    expect(bytes.length).toBeGreaterThan(1_600_000);
    expect(folderOn(phone, 'custom').read('big.png').equals(bytes)).toBe(true);
});

test.each(['pictures', 'documents', 'custom'])(
    '100 saves to %s cause at most one prompt',
    async (location) => {
        const { phone, api } = await start({ apiLevel: 28 });
        await api.settings.change({ defaultLocation: location });
        await api.resize(await photos(100, 16, 12), { width: 8, height: 8 });
        expect(folderOn(phone, location).names()).toHaveLength(100);
        expect(phone.prompts.length).toBeLessThanOrEqual(1);
    },
);

test('a folder that goes between two files of a run is tried once more, and the rest go to Pictures', async () => {
    const { phone, api } = await start();
    await api.setDefault('custom');
    const stop = api.history.subscribe(() => {
        if (api.entries().length < 2) return;
        stop();
        phone.disk.move(folderPath(phone, 'custom'), '/pocket');
    });
    await api.resize(await photos(4));
    expect(folderOn(phone, '/pocket').names()).toEqual(['photo1_40x30.jpg']);
    expect(folderOn(phone, 'pictures').names()).toEqual(
        [2, 3, 4].map((number) => `photo${number}_40x30.jpg`),
    );
    expect(api.locations.get().notice).toMatchObject({ kind: 'folderLost', location: 'custom' });
    expect(appFiles(phone).staged).toHaveLength(1);
});

test('an output that was half written to a card that never returns is let go after a month', async () => {
    const { phone, api } = await start();
    await api.setDefault('custom');
    phone.beforeCall = (name) => {
        if (/writeAsStringAsync|File.copy/.test(name)) folderOn(phone, 'custom').destroy();
    };
    await api.resize([await photo('one.jpg')]);
    await api.outputs.check();
    expect(appFiles(phone).staged).toHaveLength(1);

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * 24 * 3600_000);
    await api.outputs.check().finally(() => clock.mockRestore());
    expect(appFiles(phone).staged).toEqual([]);
    expect(folderOn(phone, 'pictures').names()).toEqual(['one_40x30.jpg']);
});

test('copies to a folder that has gone keep one staged file, not one each', async () => {
    const { phone, api } = await start();
    await api.resize(await photos(5));
    const where = await api.locations.pick('custom');
    phone.beforeCall = (name) => {
        if (name === 'moveAsync') folderOn(phone, 'custom').destroy();
    };
    const { failures } = await api.outputs.copy(idsIn(api), where);
    expect(failures.map(({ error }) => error.kind)).toEqual(Array(5).fill('folderUnavailable'));
    expect(appFiles(phone).staged.length).toBeLessThanOrEqual(1);
});

test('a write that returns after the app gave up on it is recorded, not repeated', async () => {
    const { phone, api } = await start();
    await api.setDefault('custom');
    const stall = phone.stall(/writeAsStringAsync|File.copy/);
    await api.run(await api.pick([await photo('one.jpg')]), {}, () => stall.count > 0);
    expect(api.entries()).toMatchObject([{ location: 'app', saveError: 'stalled' }]);

    stall.release();
    await until(() => appFiles(phone).staged.length === 0);
    expect(api.entries()).toMatchObject([{ location: 'custom', fileName: 'one_40x30.jpg' }]);
    expect(folderOn(phone, 'custom').names()).toEqual(['one_40x30.jpg']);
});

if (PLATFORM === 'android') {
    test("before Android 11, deleting many pictures reads the album's rows once", async () => {
        const { phone, api } = await start({ apiLevel: 28 });
        await api.resize(await photos(20));
        folderOn(phone, 'pictures').fill(500);
        phone.mediaRowsRead = 0;
        await api.outputs.delete(await api.outputs.planDelete(idsIn(api), { alsoFiles: true }));
        expect(folderOn(phone, 'pictures').names()).toHaveLength(500);
        expect(phone.mediaRowsRead).toBe(520);
    });

    test('the first save of a launch finds its own row, when the scanner reuses an old one', async () => {
        const { phone, api } = await start({ apiLevel: 28 });
        await api.resize(await photos(2));
        folderOn(phone, 'pictures').remove('photo1_40x30.jpg');
        await (await launchApi(phone)).resize(await photos(1));
        expect(folderOn(phone, 'pictures').names()).toEqual(['photo1_40x30.jpg', 'photo2_40x30.jpg']);
    });
}

if (PLATFORM === 'ios') {
    async function withPhotosEntries(count) {
        const { phone, api } = await start({}, { photosRead: 'granted' });
        await api.resize([await photo('one.jpg')]);
        const [entry] = api.entries();
        for (let index = 1; index < count; index++) {
            const { id, createdAt } = storedEntry(index);
            phone.photos.set(`ph://${id}`, phone.photos.get(entry.assetId));
            api.history.add({ ...entry, id, createdAt, assetId: `ph://${id}`, keptAs: `${id}.jpg` });
        }
        await api.history.store();
        return { phone, api };
    }

    test('opening History takes as many calls for 10,000 pictures in Photos as for 100', async () => {
        const counts = [];
        for (const count of [100, 10000]) {
            const { phone, api } = await withPhotosEntries(count);
            counts.push((await callsOf(phone, api.outputs.check)).length);
            expect(api.entries().filter(api.outputs.problemOf)).toEqual([]);
        }
        expect(counts[1]).toBe(counts[0]);
        expect(counts[0]).toBeLessThan(40);
    });

    test('no save or rename waits for that check', async () => {
        const { phone, api } = await withPhotosEntries(3);
        const stall = phone.stall('Query.exeForMetadata');
        const checking = api.outputs.check();
        await until(() => stall.count);
        await api.resize([await photo('two.jpg')]);
        await api.outputs.rename(idsIn(api)[1], 'banner');
        stall.release();
        await checking;
        expect(api.entries().slice(0, 2)).toMatchObject([
            { fileName: 'two_40x30.jpg', location: 'pictures', fileExists: true },
            { fileName: 'banner.jpg', fileExists: true },
        ]);
    });

    test('a hidden picture, which the query leaves out, is not taken for deleted', async () => {
        const { phone, api } = await withPhotosEntries(1);
        phone.photos.forEach((picture) => (picture.isHidden = true));
        await api.outputs.check();
        expect(api.entries().map(api.outputs.problemOf)).toEqual([null]);
    });

    test.each([
        ['full', { photosRead: 'granted' }, 0],
        ['limited', { photosRead: 'limited' }, 0],
        ['add-only', { photosRead: 'blocked', photosAdd: 'granted' }, 2],
    ])(
        'with %s access, the app keeps a copy only of what it cannot see in Photos',
        async (what, permissions, count) => {
            const { phone, api } = await start({}, permissions);
            await api.resize(await photos(2));
            await api.outputs.tidy();
            expect(appFiles(phone).photoCopies).toHaveLength(count);
            expect(await api.outputs.share(idsIn(api)[0])).toBe(true);
            expect(phone.shared[0].bytes).toEqual(folderOn(phone, 'pictures').read('photo2_40x30.jpg'));
        },
    );

    test('copies that a restore brings back without their entries go, but not while History is unreadable', async () => {
        const { phone, api } = await start({}, { photosRead: 'blocked', photosAdd: 'granted' });
        await api.resize(await photos(2));
        phone.unreadableKeys = ['history'];
        await launchApi(phone);
        expect(appFiles(phone).photoCopies).toHaveLength(2);

        phone.unreadableKeys = [];
        phone.database.clear();
        await launchApi(phone);
        expect(appFiles(phone).photoCopies).toEqual([]);
    });
}
