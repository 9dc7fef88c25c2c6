// How History is stored: its size limits, and what happens when a read or a write goes wrong.
import { launchApi } from '../simulator/api';
import { appFiles, folderOn } from '../simulator/folders';
import { Phone } from '../simulator/phone';
import { storedEntry } from '../support/entries';
import { photo, photos } from '../support/pictures';
import { install } from '../support/user';

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.disk.dispose()));

function newPhone() {
    phones.push(new Phone({ os: PLATFORM }));
    return phones.at(-1);
}

const longNamed = (index) =>
    storedEntry(index, { fileName: `${'写'.repeat(70)}${index}.jpg`, sourceName: '写'.repeat(80) });
const idsIn = (api) => api.entries().map((entry) => entry.id);
const clear = async ({ outputs }) => outputs.clear(await outputs.planClear());

async function addEntries({ history }, count, first = 0) {
    for (let index = first; index < first + count; index += 200)
        await Promise.all(Array.from({ length: 200 }, (_, offset) => history.add(longNamed(index + offset))));
}

// 400 entries, most of them in one page.
async function withPage() {
    const phone = newPhone();
    const api = await launchApi(phone);
    await addEntries(api, 400);
    return { phone, api, ids: idsIn(api), page: appFiles(phone).historyPages[0] };
}

const failing = (pattern) => (name) => {
    if (pattern.test(name)) throw new Error('disk I/O error');
};

test("10,000 entries survive a restart within Android's storage limits, and stay editable", async () => {
    const phone = newPhone();
    let api = await launchApi(phone);
    await addEntries(api, 10000);
    const before = api.entries();
    expect(Buffer.byteLength(JSON.stringify(before))).toBeGreaterThan(6 * 1024 * 1024);

    api = await launchApi(phone);
    expect(JSON.stringify(api.entries())).toBe(JSON.stringify(before));
    expect(JSON.parse(phone.database.get('history'))[0]).toEqual(before[0]);

    await api.history.change(before[9000].id, { fileName: 'old.jpg' });
    await api.outputs.delete(await api.outputs.planDelete([before[9999].id], { alsoFiles: false }));
    api = await launchApi(phone);
    expect(api.entries()).toHaveLength(9999);
    expect(api.entries()[9000].fileName).toBe('old.jpg');

    await clear(api);
    expect(appFiles(phone).historyPages).toEqual([]);
    expect((await launchApi(phone)).entries()).toEqual([]);
});

test.each([
    ['moving entries to a page', ({ api }) => addEntries(api, 400, 400)],
    ['rewriting a page', ({ api, ids }) => api.history.change(ids.at(-1), { quality: 1 })],
    ['starting', ({ phone }) => launchApi(phone)],
])('no fault while %s loses or doubles an entry', async (what, change) => {
    async function play(faultAt, kind) {
        const scene = await withPage();
        const { phone, ids } = scene;
        const first = phone.calls.length;
        phone.fault = kind && { at: first + faultAt, kind };
        await change(scene).catch(() => {});
        const calls = phone.calls.slice(first);
        phone.fault = null;
        const api = await launchApi(phone);
        expect(idsIn(api).slice(-400)).toEqual(ids);
        expect(api.history.get().isWhole).toBe(true);
        return calls;
    }
    const calls = await play();
    expect(calls.length).toBeGreaterThan(3);
    for (const [at, { writes }] of calls.entries())
        for (const kind of ['fail', 'kill', ...(writes ? ['short', 'kill mid-write'] : [])])
            await play(at, kind);
});

test('while the database refuses every write, saves, renames and deletes still outlast a restart', async () => {
    const phone = newPhone();
    let api = await launchApi(phone);
    await api.setDefault('documents');
    await api.resize(await photos(2));
    const [second, first] = idsIn(api);
    phone.beforeCall = failing(/AsyncStorage.set/);
    await api.resize([await photo('third.jpg')]);
    await api.outputs.rename(second, 'banner');
    await api.outputs.delete(await api.outputs.planDelete([first], { alsoFiles: true }));

    for (const beforeCall of [phone.beforeCall, null, null]) {
        phone.beforeCall = beforeCall;
        api = await launchApi(phone);
        await api.outputs.check();
        expect(api.entries()).toMatchObject(
            ['third_40x30.jpg', 'banner.jpg'].map((fileName) => ({
                fileName,
                location: 'documents',
                fileExists: true,
            })),
        );
    }
    expect(folderOn(phone, 'documents').names()).toEqual(['banner.jpg', 'third_40x30.jpg']);
    expect(appFiles(phone).historyPages).toEqual([]);
});

test('a rename that cannot be recorded anywhere is not made', async () => {
    const phone = newPhone();
    const api = await launchApi(phone);
    await api.setDefault('documents');
    await api.resize([await photo('one.jpg')]);
    phone.beforeCall = failing(/AsyncStorage.set|moveAsync/);
    await expect(api.outputs.rename(idsIn(api)[0], 'banner')).rejects.toMatchObject({
        kind: 'renameNotStored',
    });
    expect(folderOn(phone, 'documents').names()).toEqual(['one_40x30.jpg']);
});

test('History that cannot be read is left alone, and rejoins the new entries when it can', async () => {
    const phone = newPhone();
    const old = JSON.stringify([storedEntry(1)]);
    phone.database.set('history', old);
    phone.unreadableKeys = ['history'];
    await (await launchApi(phone)).resize([await photo('new.jpg')]);
    expect((await launchApi(phone)).history.get()).toMatchObject({ entries: { length: 1 }, isWhole: false });
    expect(phone.database.get('history')).toBe(old);

    phone.unreadableKeys = [];
    expect((await launchApi(phone)).history.get()).toMatchObject({ entries: { length: 2 }, isWhole: true });
});

test('an output retried while its entry was unreadable is saved, also after a restart', async () => {
    const phone = newPhone();
    let api = await launchApi(phone);
    await api.setDefault('documents');
    const folder = folderOn(phone, 'documents');
    folder.setReadOnly();
    await api.resize([await photo('one.jpg')]);
    folder.setReadOnly(false);

    phone.unreadableKeys = ['history'];
    api = await launchApi(phone);
    await api.outputs.retry(idsIn(api));
    phone.unreadableKeys = [];
    for (let launch = 0; launch < 2; launch++) {
        api = await launchApi(phone);
        await api.outputs.check();
        expect(api.entries()).toMatchObject([{ location: 'documents', fileExists: true }]);
    }
    expect(folder.names()).toEqual(['one_40x30.jpg']);
});

test('settings that cannot be read are left alone, and a change says it was not stored', async () => {
    const app = await install({}, ({ phone }) => {
        phone.database.set('settings', '{"defaultQuality":12}');
        phone.unreadableKeys = ['settings'];
    });
    await app.tap('tab-settings');
    await app.tap('default-format-png');
    await app.see("Couldn't store your history or settings");
    expect(app.storage().settings).toBe('{"defaultQuality":12}');
});

test.each([
    [
        'one bad field',
        (entries) => JSON.stringify(entries.with(3, { ...entries[3], width: 'wide' })),
        () => 1,
    ],
    ['no JSON', () => '[{"id":', (entries) => entries.length],
])('a page with %s is kept aside, and the rest of History shows', async (what, damage, lostCount) => {
    const { phone, page } = await withPage();
    const entries = JSON.parse(phone.disk.read(page));
    phone.disk.plant(page, damage(entries));
    const api = await launchApi(phone);
    expect(api.history.get()).toMatchObject({
        entries: { length: 400 - lostCount(entries) },
        isWhole: false,
    });

    await clear(api);
    expect((await launchApi(phone)).history.get()).toMatchObject({ entries: [], isWhole: true });
    expect(String(phone.disk.read(page.replace('/history/', '/unreadable/')))).toBe(damage(entries));
});

test('a page that cannot be read is back at the next start, unless History was cleared', async () => {
    const { phone, ids } = await withPage();
    const launchWithoutPage = async () => {
        phone.beforeCall = failing(/File.text/);
        return launchApi(phone).finally(() => (phone.beforeCall = null));
    };
    expect((await launchWithoutPage()).history.get().isWhole).toBe(false);
    expect(idsIn(await launchApi(phone))).toEqual(ids);

    await clear(await launchWithoutPage());
    expect((await launchApi(phone)).entries()).toEqual([]);
});

test('an output made after the clock was set back goes in by its time', async () => {
    const { history } = await launchApi(newPhone());
    [5, 9, 7].forEach((index) => history.add(storedEntry(index)));
    expect(history.get().entries).toEqual([9, 7, 5].map((index) => storedEntry(index)));
});
