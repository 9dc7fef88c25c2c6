import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { startImageServer } from '../support/imageServer';
import { opaqueKinds } from '../support/kinds';
import { photo, photos } from '../support/pictures';
import { install } from '../support/user';
import { pickFiles } from './page';

test('the app asks for nothing beyond its own files and the link that the user typed', async () => {
    const server = await startImageServer();
    const requests = [];
    const app = await install({}, ({ context }) =>
        context.on('request', (request) => requests.push(request)),
    );
    await app.setOnline(true);
    await app.importLink(`${server.origin}/beach.jpg`);
    await app.seeCount('queue-item', 1);
    await app.resizeAndFinish([(await opaqueKinds()).at(-1)]);
    await app.openHistory(2);
    await app.tap('history-open');
    await app.tapLabel('Back');
    await app.tap('tab-settings');
    await server.close();

    const sent = requests.filter((request) => !request.url().startsWith('blob:'));
    expect(sent.filter((request) => request.method() !== 'GET')).toEqual([]);
    expect(sent.map((request) => request.url()).filter((url) => !url.startsWith(app.origin))).toEqual([
        `${server.origin}/beach.jpg`,
    ]);
});

test('a picked file that has since left the disk says so, and the others are resized', async () => {
    const app = await install();
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'resizer-picked-'));
    const files = (await photos(2)).map(({ name, bytes }) => {
        fs.writeFileSync(path.join(folder, name), bytes);
        return path.join(folder, name);
    });
    await pickFiles(app.page, files);
    await app.seeCount('queue-item', 2);
    fs.rmSync(files[0]);
    await app.resize().finally(() => fs.rmSync(folder, { recursive: true }));
    await app.see('This photo is no longer available');
    expect(await app.folder('pictures').names()).toEqual(['photo2_1080x1350.jpg']);
});

test('a second tab takes over, so that History has one writer', async () => {
    const app = await install();
    await app.setOnline(true);
    const second = await app.context.newPage();
    await second.goto(app.origin);
    await app.page.getByText('open in another tab').waitFor();
    expect(await second.getByTestId('tab-resize').isVisible()).toBe(true);
});

test("thumbnails are small copies in the source's shape, made only for the tiles near the view", async () => {
    const app = await install();
    await app.addPhotos(await photos(60, 1200, 600));
    const sizes = () =>
        app.page
            .locator('[data-testid=queue-item] img')
            .evaluateAll((images) => images.map((image) => [image.naturalWidth, image.naturalHeight]));
    await app.eventually(async () => (await sizes()).filter(([width]) => width > 0).length >= 4);
    await app.eventually(async () => (await sizes()).every(([width, height]) => width === 2 * height));
    expect(Math.max(...(await sizes()).map(([, height]) => height))).toBeLessThan(200);
    expect((await sizes()).length).toBeLessThan(40);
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
    await app.addPhotos([await photo(`${'long_name_'.repeat(20)}.jpg`), await photo('short.jpg')]);
    for (const step of [
        'queue-open',
        'crop-apply',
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
