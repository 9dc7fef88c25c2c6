import sharp from 'sharp';

import { storedEntry } from '../support/entries';
import { photos } from '../support/pictures';
import { installSmall, IS_BROWSER, leaveAndReturn, ONE, withOutputs, withStored } from '../support/saving';

test('malformed folder URIs and locations count as folders that are out of reach', async () => {
    const uris = [
        '%E0%A4%A',
        'content://com.android.externalstorage.documents/tree/%',
        'folder://x/%/',
        'file:///%',
    ];
    const entries = uris.map((folderUri, index) =>
        storedEntry(index, { folderUri, location: index ? 'custom' : 'moon' }),
    );
    const app = await installSmall({}, (device) => device.store('history', JSON.stringify(entries)), {
        defaultLocation: 'custom',
        customFolderUri: uris[0],
        documentsFolderUri: uris[1],
        recentFolderUris: uris,
    });
    await app.openHistory(4);
    await app.see('Folder unavailable');
    await app.tap('tab-settings');
    await app.tap('default-location');
    await app.seeCount('location-recent', 3);
    await app.tap('location-pictures');
    await app.see('Default save location\nPictures');
});

test('an output rotated elsewhere shows as it is now', async () => {
    const { app, folder } = await withOutputs(1);
    await folder.write(
        ONE,
        await sharp(await folder.read(ONE))
            .rotate(90)
            .toBuffer(),
    );
    await leaveAndReturn(app);
    await app.see(/30×40 · JPG[^]*File changed/);
    await app.tap('history-open');
    await app.seeCount('preview-details', 1);
    await app.see('30×40 · JPG');
    if (!app.page) return;
    const picture = app.page.locator('img:not([aria-hidden=true] *)');
    await app.eventually(() => picture.evaluate((image) => image.naturalWidth === 30));
    // The view is a square around the picture, whose long side is now its height.
    const [view, details] = await Promise.all([
        picture.boundingBox(),
        app.page.getByTestId('preview-details').boundingBox(),
    ]);
    expect([view.y > 0, view.y + view.height <= details.y, Math.round(view.height * 0.75)]).toEqual([
        true,
        true,
        390,
    ]);
});

test('a file that is put back recovers its row, though its name was used meanwhile', async () => {
    const { app, folder } = await withOutputs(1);
    const original = await folder.read(ONE);
    await folder.remove(ONE);
    await app.tap('tab-resize');
    await app.slide('quality', 30);
    await app.resizeAndFinish(await photos(1));
    await app.openHistory(2);
    const seeMissing = (row) =>
        app.eventually(async () =>
            (await app.texts('history-row')).every(
                (text, index) =>
                    /File/.test(text.replace('Files', '')) === (index === row) && !text.includes('changed'),
            ),
        );
    await seeMissing(1);
    await folder.write(ONE, original);
    await leaveAndReturn(app);
    await seeMissing(0);
});

// Only a browser has a scroll position here.
if (IS_BROWSER) {
    test('History opens at a new output, wherever it was scrolled to', async () => {
        const app = await withStored(Array.from({ length: 40 }, (_, index) => storedEntry(40 - index)));
        await app.tap('tab-history');
        await app.page.getByTestId('history-row').nth(15).scrollIntoViewIfNeeded();
        await app.tap('tab-resize');
        await app.resizeAndFinish(await photos(1));
        await app.tap('tab-history');
        const menu = app.page.getByLabel(`Actions for ${ONE}`);
        await app.eventually(async () => (await menu.boundingBox())?.y > 0);
    });
}
