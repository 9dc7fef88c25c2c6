import fs from 'node:fs';

import { startImageServer } from '../support/imageServer';
import { opaqueKinds } from '../support/kinds';
import { photo, photos } from '../support/pictures';
import { install } from '../support/user';

test('the app asks for nothing beyond its own files and the link that the user typed', async () => {
    const server = await startImageServer();
    const requests = [];
    const app = await install({}, ({ context }) =>
        context.on('request', (request) => requests.push(request)),
    );
    await app.setOnline(true);
    const heicLoads = () => requests.filter((request) => request.url().includes('/heic-')).length;
    await app.importLink(`${server.origin}/beach.jpg`);
    await app.seeCount('queue-item', 1);
    expect(heicLoads()).toBe(0);
    await app.resizeAndFinish([(await opaqueKinds()).at(-1)]);
    await app.openHistory(2);
    await app.tap('history-open');
    await app.tapLabel('Back');
    await app.tap('tab-settings');
    await server.close();

    const sent = requests.filter((request) => !request.url().startsWith('blob:'));
    expect(heicLoads()).toBe(1);
    expect(sent.filter((request) => request.method() !== 'GET')).toEqual([]);
    expect(sent.map((request) => request.url()).filter((url) => !url.startsWith(app.origin))).toEqual([
        `${server.origin}/beach.jpg`,
    ]);
});

test('HEIC with its decoder out of reach says so, and Retry works once it loads', async () => {
    const app = await install();
    await app.addPhotos([(await opaqueKinds()).at(-1)]);
    await app.resize();
    await app.see("The image decoder didn't load");
    await app.setOnline(true);
    await app.tapLabel('Retry quarters-p3.heic');
    await app.seeCount('result-ok', 1);
    expect(await app.folder('pictures').names()).toEqual(['quarters-p3_1080x1350.jpg']);
});

test('with no folder chosen, outputs wait in the app and are saved after a reload', async () => {
    const app = await install();
    await app.cancelFolderPicker();
    await app.addPhotos(await photos(2));
    await app.resize();
    await app.see('Save failed: permission denied');
    expect(await app.prompts()).toEqual(['folder']);

    await app.launch();
    await app.openHistory(2);
    await app.rename(0, 'kept');
    await app.dialogClosed();
    await app.tapLabel('Retry kept.jpg');
    await app.eventually(async () => (await app.history())[0].location === 'pictures');
    expect(await app.folder('pictures').names()).toEqual(['kept.jpg']);
});

test('a folder whose permission lapsed shows as unavailable, and reconnects', async () => {
    const app = await install();
    await app.resizeAndFinish([await photo('one.jpg')]);
    await app.context.addInitScript(() => {
        let state = 'prompt';
        window.FileSystemHandle.prototype.queryPermission = async () => state;
        window.FileSystemHandle.prototype.requestPermission = async () => (state = 'granted');
    });
    await app.launch();
    await app.openHistory(1);
    await app.see('Folder unavailable');
    await app.tapLabel('Reconnect one_1080x1350.jpg');
    await app.seeNo('Folder unavailable');
    expect(await app.prompts()).toEqual([]);
});

test('a run lists its folder no more often for twenty files than for two', async () => {
    const app = await install();
    await app.resizeAndFinish([await photo('first.jpg')]);
    await app.page.evaluate(() => {
        const { prototype } = window.FileSystemDirectoryHandle;
        for (const [name, list] of ['keys', 'values'].map((method) => [method, prototype[method]])) {
            prototype[name] = function () {
                window.listings += 1;
                return list.call(this);
            };
        }
    });
    const counts = [];
    for (const length of [2, 20]) {
        await app.page.evaluate('window.listings = 0');
        await app.resizeAndFinish(await photos(length));
        counts.push(await app.page.evaluate('window.listings'));
    }
    expect(counts[1]).toBeLessThanOrEqual(counts[0]);
});

test('a full disk says so and leaves no partial file', async () => {
    const app = await install();
    await app.page.evaluate(() => {
        window.FileSystemWritableFileStream.prototype.write = () =>
            Promise.reject(new DOMException('', 'QuotaExceededError'));
    });
    await app.addPhotos([await photo('one.jpg')]);
    await app.resize();
    await app.see('Not enough storage');
    expect(await app.folder('pictures').names()).toEqual([]);
});

test('a tab closed in the middle of a write leaves the output kept, and no empty file', async () => {
    const app = await install();
    await app.page.evaluate(() => {
        window.FileSystemWritableFileStream.prototype.write = () =>
            new Promise(() => (window.isStuck = true));
    });
    await app.addPhotos([await photo('one.jpg')]);
    await app.tap('resize-start');
    await app.page.waitForFunction('window.isStuck');
    await app.launch();
    await app.openHistory(1);
    await app.see('Not saved yet');
    await app.eventually(async () => (await app.folder('pictures').names()).length === 0);
    await app.tapLabel('Retry one_1080x1350.jpg');
    await app.seeNo('Not saved yet');
    expect(await app.folder('pictures').names()).toEqual(['one_1080x1350.jpg']);
});

test('a browser with no folder picker downloads, keeps a copy, and says so', async () => {
    const app = await install({}, ({ context }) =>
        context.addInitScript(() => (window.showDirectoryPicker = undefined)),
    );
    await app.tap('location-change');
    await app.see("This browser can't open folders, so files are downloaded");
    await app.tap('location-documents');
    await app.addPhotos([await photo('one.jpg')]);
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.resize()]);
    await app.see('1 saved to Downloads');
    expect(download.suggestedFilename()).toBe('one_1080x1350.jpg');

    await app.launch();
    await app.openHistory(1);
    await app.fromMenu(0, 'Share');
    const shared = await app.eventually(async () => (await app.shared())[0]);
    expect(shared.bytes).toEqual(fs.readFileSync(await download.path()));
});

test('a second tab takes over, so that History has one writer', async () => {
    const app = await install();
    await app.setOnline(true);
    const second = await app.context.newPage();
    await second.goto(app.origin);
    await app.page.getByText('open in another tab').waitFor();
    expect(await second.getByTestId('tab-resize').isVisible()).toBe(true);
});

test('thumbnails are small copies, made only for the tiles near the view', async () => {
    const app = await install();
    await app.addPhotos(await photos(40, 2000, 1500));
    const widths = () =>
        app.page
            .locator('[data-testid=queue-item] img')
            .evaluateAll((images) => images.map((image) => image.naturalWidth));
    await app.eventually(async () => (await widths()).filter(Boolean).length === 8);
    expect(Math.max(...(await widths()))).toBeLessThan(300);
});

test('at 320 points every control has a name and a 48-point target, and nothing is wider than the screen', async () => {
    const app = await install({ width: 320, height: 568 });
    const faults = [];
    async function inspect() {
        const controls = app.page.locator(
            ':is([role=button], [role=tab], [role=radio], button, input:not([role=switch])):not([aria-hidden=true] *)',
        );
        faults.push(
            ...(await controls.evaluateAll((nodes) =>
                nodes.flatMap((node) => {
                    const { width, height, left, right } = node.getBoundingClientRect();
                    const name = node.ariaLabel || node.textContent;
                    return name && width >= 48 && height >= 48 && left >= 0 && right <= 320
                        ? []
                        : `${name}: ${width}×${height} at ${left}`;
                }),
            )),
        );
    }
    await app.addPhotos([await photo(`${'long_name_'.repeat(20)}.jpg`)]);
    for (const step of [
        'size-open',
        'size-custom',
        'sheet-close',
        'location-change',
        'sheet-close',
        'add-url',
        'dialog-cancel',
        'resize-start',
    ]) {
        await inspect();
        await app.tap(step);
    }
    await app.seeCount('results-done', 1);
    for (const step of ['results-done', 'tab-settings', 'tab-history', 'history-open']) {
        await inspect();
        await app.tap(step);
    }
    await inspect();
    expect(faults).toEqual([]);
});
