import { appFiles } from '../simulator/folders';
import { launchApi } from '../simulator/api';
import { Phone } from '../simulator/phone';
import { storedEntry } from '../support/entries';
import { photo } from '../support/pictures';
import { install } from '../support/user';

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.disk.dispose()));

function newPhone() {
    phones.push(new Phone({ os: PLATFORM }));
    return phones.at(-1);
}

const longNamed = (index) =>
    storedEntry(index, { fileName: `${'写'.repeat(70)}${index}.jpg`, sourceName: '写'.repeat(80) });
const idsIn = (api) => api.entries.get().map((entry) => entry.id);

async function addEntries(api, count, first = 0) {
    for (let index = first; index < first + count; index++) {
        api.addEntry(longNamed(index));
        if (index % 50 === 49) expect(await api.storeHistory()).toBe(true);
    }
}

test("10,000 entries survive a restart within Android's storage limits, and stay editable", async () => {
    const phone = newPhone();
    let api = await launchApi(phone);
    await addEntries(api, 10000);
    const before = api.entries.get();
    expect(Buffer.byteLength(JSON.stringify(before))).toBeGreaterThan(6 * 1024 * 1024);

    api = await launchApi(phone);
    expect(api.entries.get()).toEqual(before);
    expect(JSON.parse(phone.database.get('history'))[0]).toEqual(before[0]);

    await api.updateEntry(before[9000].id, { fileName: 'old.jpg' });
    await api.removeEntries([before[9999].id]);
    api = await launchApi(phone);
    expect(api.entries.get()).toHaveLength(9999);
    expect(api.entries.get()[9000].fileName).toBe('old.jpg');

    await api.deleteEntries(idsIn(api), { alsoFiles: false });
    expect(appFiles(phone).historyPages).toEqual([]);
    expect((await launchApi(phone)).entries.get()).toEqual([]);
});

test.each([
    ['moving entries to a page', (api) => addEntries(api, 400, 400)],
    ['rewriting a page', (api) => api.updateEntry(idsIn(api).at(-1), { quality: 1 })],
])('no fault while %s loses or doubles an entry', async (what, change) => {
    async function play(faultAt, kind) {
        const phone = newPhone();
        const api = await launchApi(phone);
        await addEntries(api, 400);
        const [ids, first] = [idsIn(api), phone.calls.length];
        phone.fault = kind && { at: first + faultAt, kind };
        await change(api).catch(() => {});
        const callCount = phone.calls.length - first;
        phone.fault = null;
        expect(idsIn(await launchApi(phone)).slice(-400)).toEqual(ids);
        return callCount;
    }
    const callCount = await play();
    for (let at = 0; at < callCount; at++)
        for (const kind of ['fail', 'short', 'kill', 'kill mid-write']) await play(at, kind);
});

test('History that cannot be read is left alone, and rejoins the new entries when it can', async () => {
    const old = JSON.stringify([storedEntry(1)]);
    const app = await install({}, ({ phone }) => {
        phone.database.set('history', old);
        phone.unreadableKeys = ['history'];
    });
    await app.resizeAndFinish([await photo('new.jpg')]);
    await app.launch();
    await app.openHistory(1);
    expect(app.storage().history).toBe(old);

    app.phone.unreadableKeys = [];
    await app.launch();
    await app.openHistory(2);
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

test('when writes fail, a toast says so and the entries in memory stay in use', async () => {
    const app = await install();
    app.phone.beforeCall = (name) => {
        if (name === 'AsyncStorage.set') throw new Error('database or disk is full');
    };
    await app.resizeAndFinish([await photo('one.jpg')]);
    await app.see("Couldn't store your history or settings");
    await app.openHistory(1);
    expect(app.folder('pictures').names()).toEqual(['one_1080x1350.jpg']);
});

test('a damaged page is skipped and kept', async () => {
    const phone = newPhone();
    await addEntries(await launchApi(phone), 400);
    const [page] = appFiles(phone).historyPages;
    phone.disk.plant(page, '[{"id":');
    const api = await launchApi(phone);
    await addEntries(api, 400, 400);
    await api.deleteEntries(idsIn(api), { alsoFiles: false });
    expect(String(phone.disk.read(page))).toBe('[{"id":');
});
