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
        const details = { fileName: 'big.png', width: 800, height: 700, format: 'png' };
        await api.outputs.save(await api.outputs.openRoute(), 'id', {
            content: `file://${content}`,
            details,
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
    expect(appFiles(phone).staged).toEqual([]);
});

test('a listing that fails once is not taken for a lost folder', async () => {
    const { phone, api } = await start();
    await api.setDefault('custom');
    const items = await api.pick(await photos(1));
    phone.beforeCall = (name) => {
        if (!/^read(SAF)?Directory/.test(name)) return;
        phone.beforeCall = null;
        throw new Error('EIO (I/O error)');
    };
    await api.run(items);
    expect(api.entries()).toMatchObject([{ location: 'custom' }]);
});

test('200 outputs moved away and back all recover and go, and a check lists their folder once', async () => {
    const { phone, api } = await start();
    await api.setDefault('custom');
    const folder = folderOn(phone, 'custom');
    await api.resize([await photo('one.jpg')]);
    const [entry] = api.entries();
    const bytes = folder.read(entry.fileName);
    for (let index = 1; index < 200; index++)
        api.history.add({ ...entry, id: `${index}`, fileName: `${index}.jpg` });
    const moveBack = () => api.entries().forEach(({ fileName }) => folder.write(fileName, bytes));
    async function moveAwayAndCheck() {
        folder.names().forEach(folder.remove);
        const calls = await callsOf(phone, () =>
            Promise.all([api.outputs.check(), api.outputs.readRows(idsIn(api))]),
        );
        expect(calls.filter(({ name }) => /Directory/.test(name))).toHaveLength(1);
        expect(api.entries().map(api.outputs.problemOf)).toEqual(Array(200).fill('fileMissing'));
    }

    await moveAwayAndCheck();
    moveBack();
    await api.outputs.check();
    expect(api.entries().filter(api.outputs.problemOf)).toEqual([]);

    // This time Delete comes before any check has seen them return.
    await moveAwayAndCheck();
    moveBack();
    await api.outputs.delete(await api.outputs.planDelete(idsIn(api), { alsoFiles: true }));
    expect(folder.names()).toEqual([]);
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
