// Steps for tests of folders and History, the same on every platform. Outputs are 40×30, to keep them quick.
import { ICLOUD, PRIMARY } from '../simulator/disk';
import { photos } from './pictures';
import { install } from './user';

export const IS_BROWSER = PLATFORM === 'browser';
export const IS_IOS = PLATFORM === 'ios';
// A phone on which saving to Pictures needs a permission.
export const ASKING = PLATFORM === 'android' ? { apiLevel: 28 } : {};
export const [ONE, TWO, THREE] = [1, 2, 3].map((number) => `photo${number}_40x30.jpg`);

// What `app.folder` and the mishaps take for a custom folder of that name.
export const pathOf = (name) =>
    ({ android: `${PRIMARY}/${name}`, ios: `${ICLOUD}/${name}` })[PLATFORM] ?? name;
export const WORK = pathOf('Work');

export const installSmall = (options, prepare, settings) =>
    install(options, async (device) => {
        await device.store('settings', JSON.stringify({ lastSize: { width: 40, height: 30 }, ...settings }));
        await prepare?.(device);
    });

export const withStored = (entries) =>
    installSmall({}, (device) => device.store('history', JSON.stringify(entries)));

// The folder picker's answer from now on. With no name it accepts the folder that it opens at.
export async function willPick(app, name) {
    if (IS_BROWSER) await app.page.evaluate((next) => (window.nextFolder = next), name);
    else app.phone.answers.folder = name && pathOf(name);
}

// In an open location sheet.
export async function pickFolder(app, name) {
    await willPick(app, name);
    await app.tap('location-pick');
    await app.seeCount('sheet-close', 0);
}

export async function pickDefaultFolder(app, name) {
    await app.tap('tab-settings');
    await app.tap('default-location');
    await pickFolder(app, name);
    await app.tap('tab-resize');
}

// The default is the custom folder Work, and Pictures needs no picker.
export async function withWorkFolder(options) {
    const app = await installSmall(options);
    if (IS_BROWSER) await app.chooseLocation('pictures');
    await pickDefaultFolder(app, 'Work');
    return { app, work: app.folder(WORK) };
}

// History is open, on that many outputs.
export async function withOutputs(count, location = 'documents', options = {}) {
    const app = await installSmall(options, null, { defaultLocation: location });
    await app.resizeAndFinish(await photos(count));
    await app.openHistory(count);
    return { app, folder: app.folder(location) };
}

// After a restart, iOS has the user confirm a custom folder before its first save.
export async function confirmOnIos(app) {
    if (!IS_IOS) return;
    await app.see('Confirm the folder');
    await app.tapLabel('Continue');
    await app.seeNo('Confirm the folder');
}

export async function resizeAfterRestart(app, sources) {
    await app.launch();
    await app.addPhotos(sources);
    await app.tap('resize-start');
    await confirmOnIos(app);
    await app.seeCount('results-done', 1);
}

export async function select(app, rows) {
    await app.tap('history-select');
    await app.seeCount('select-all', 1);
    for (const row of rows) await app.tap('history-open', row);
    await app.see(`${rows.length} selected`);
}

export async function leaveAndReturn(app) {
    await app.background();
    await app.foreground();
}

export const seeNames = (app, folder, names) =>
    app.eventually(
        async () => String(await folder.names()) === String(names),
        async () => `The folder holds [${await folder.names()}], not [${names}]`,
    );
