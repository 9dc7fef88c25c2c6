// What the release of commit d65b4aa stored opens whole. tests/fixtures/record-format1.js made it.
import { createHash } from 'node:crypto';

import { readFixture, restoreFixture } from '../support/storedFormats';
import { photo } from '../support/pictures';
import { install } from '../support/user';

const FIXTURES = {
    android: [28, 34].map((apiLevel) => [`android${apiLevel}`, { apiLevel }]),
    ios: [['ios', {}]],
    browser: [['browser', {}]],
}[PLATFORM];
const LOCATIONS = ['pictures', 'documents', 'custom'];
// Tall enough for the rows before the filling ones.
const TALL = 2000;
const PROBLEM = /File moved or deleted|File changed|Folder unavailable/;

const digestOf = (bytes) =>
    PLATFORM === 'browser'
        ? createHash('sha256').update(bytes).digest('base64')
        : createHash('md5').update(bytes).digest('hex');

// Every file in the user's folders. The 200 that only fill a page are told by name.
async function userFiles(device) {
    const files = {};
    for (const location of LOCATIONS) {
        const folder = device.folder(location);
        for (const name of await folder.names())
            files[`${location}/${name}`] = name.includes('xxx') ? '' : digestOf(await folder.read(name));
    }
    return files;
}

describe.each(FIXTURES)('%s', (fixture, options) => {
    const stored = readFixture(`format1-${fixture}`);
    const named = stored.entries.slice(
        0,
        stored.entries.findIndex(({ fileName }) => fileName.includes('xxx')),
    );
    const entryNamed = (name) => named.find(({ fileName }) => fileName === name);

    async function upgrade() {
        let before;
        const app = await install({ ...options, height: TALL }, async (device) => {
            await restoreFixture(device, stored);
            before = await userFiles(device);
        });
        return { app, before };
    }

    async function openHistory(app) {
        await app.tap('tab-history');
        await app.eventually(async () => {
            await app.layOutLists();
            return (await app.count('history-row')) > named.length;
        });
        // iOS ends access to a picked folder when the app closes.
        if (PLATFORM === 'ios') await app.tapLabel('Reconnect in-custom_40x30.jpg');
        await app.seeNo('Folder unavailable');
        // The save that was killed had written its whole file.
        await app.eventually(async () => (await app.history())[0].location === 'documents');
    }

    async function share(app, name) {
        const count = (await app.shared()).length;
        await app.tapLabel(`Actions for ${name}`);
        await app.chooseFromMenu('Share');
        return app.eventually(async () => (await app.shared())[count]);
    }

    async function selectAll(app) {
        await app.tap('history-select');
        await app.tap('select-all');
        await app.see(`${stored.entries.length} selected`);
    }

    test('the fixture has a page, unsaved outputs and strays', () => {
        expect(stored.pagedEntries.at(-1).fileName).toBe('oldest_40x30.jpg');
        expect(named.filter(({ location }) => location === 'app')).toHaveLength(2);
        expect(named.filter(({ strays }) => strays).length).toBeGreaterThanOrEqual(3);
    });

    test('settings hold, and a run goes to the stored folder without picking it again', async () => {
        const { app } = await upgrade();
        await app.addPhotos([await photo('new.jpg')]);
        await app.tap('resize-start');
        if (PLATFORM === 'ios') await app.tap('dialog-confirm');
        await app.see('1 saved');
        expect(await app.folder('custom').names()).toContain('new_1080x1350.webp');
        expect((await app.history())[0]).toMatchObject({ location: 'custom', quality: 61 });
        expect(await app.prompts()).not.toContain(PLATFORM === 'ios' ? 'photosAdd' : 'folder');
        expect(JSON.parse((await app.storage()).settings)).toMatchObject(JSON.parse(stored.keys.settings));
    });

    test('every entry shows, each shares its own bytes, and old strays delete nothing', async () => {
        const { app, before } = await upgrade();
        // The second launch opens what the first one made of it.
        for (let launch = 0; launch < 2; launch++) {
            if (launch) await app.launch();
            await openHistory(app);
            const names = ['hand-copy_40x30.jpg', 'café banner.jpg'];
            if (!launch)
                names.push(
                    'theirs_40x30.jpg',
                    'killed_40x30.jpg',
                    'unsaved_40x30.jpg',
                    'in-custom_40x30.jpg',
                    'new-name.jpg',
                );
            if (PLATFORM === 'android') names.push('only-copy_40x30.jpg');
            for (const name of names) {
                const shared = await share(app, name);
                expect([shared.name, digestOf(shared.bytes)]).toEqual([name, entryNamed(name).digest]);
            }
            const rows = (await app.texts('history-row')).slice(0, named.length);
            expect(rows.map((row) => row.match(PROBLEM)?.[0])).toEqual(
                named.map(({ fileExists }) => (fileExists ? undefined : 'File moved or deleted')),
            );
            await selectAll(app);
            expect(await userFiles(app)).toEqual(before);
        }
    });

    test('Retry saves each waiting output once', async () => {
        const { app, before } = await upgrade();
        await openHistory(app);
        await app.tap('retry-all');
        await app.eventually(async () => (await app.history()).every(({ location }) => location !== 'app'));
        // Format 1 did not note where an unsaved output was meant to go, so it goes to the default.
        expect(await userFiles(app)).toEqual({
            ...before,
            'custom/unsaved_40x30.jpg': entryNamed('unsaved_40x30.jpg').digest,
        });
    });

    test("deleting every entry removes its file, on a page too, and none of the user's", async () => {
        const { app, before } = await upgrade();
        await app.tap('tab-settings');
        await app.toggle('delete-file');
        await openHistory(app);
        await selectAll(app);
        await app.tap('selection-delete');
        await app.tap('dialog-confirm');
        await app.see('No resized images yet');
        const leftByRename = Object.keys(before).filter((file) => file.includes('old-name'));
        expect(Object.keys(await userFiles(app))).toEqual([
            ...leftByRename,
            'custom/hand-copy_40x30.jpg',
            'custom/theirs_40x30.jpg',
        ]);
    });
});
