// The exported browser build in Chromium, with the same methods as tests/simulator/device.js.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { launchChromium } from '../../scripts/chromium';
import { serveFolder } from '../support/server';
import { PATIENCE_MS, until } from '../support/until';
import { DIST, folderIn, newPhoneContext, pickFiles } from './page';

export const VARIANTS = [['Chromium', {}]];

// Playwright passes at most this much to a file chooser from memory.
const MAX_INLINE_BYTES = 40 * 1024 * 1024;
// What is behind a dialog or on another tab is out of the user's reach.
const IN_REACH = ':not([aria-hidden=true] *)';

let browser;
let server;
let scratch;
beforeAll(async () => {
    [browser, server] = await Promise.all([launchChromium(), serveFolder(DIST)]);
    scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'resizer-browser-'));
});
afterAll(async () => {
    await Promise.all([browser.close(), server.close()]);
    fs.rmSync(scratch, { recursive: true });
});

function onDisk({ name, bytes }) {
    const file = path.join(fs.mkdtempSync(path.join(scratch, 'pick-')), name);
    fs.writeFileSync(file, bytes);
    return file;
}

// Runs in the page. A headless tab is never really hidden, so this gives only the event.
function setVisibility(value) {
    Object.defineProperty(document, 'visibilityState', { configurable: true, value });
    document.dispatchEvent(new Event('visibilitychange'));
}

// Runs in the page.
function watchTexts(selector) {
    const seen = new Set();
    const look = () => document.querySelectorAll(selector).forEach((node) => seen.add(node.textContent));
    new MutationObserver(look).observe(document.body, {
        subtree: true,
        childList: true,
        characterData: true,
    });
    return seen;
}

// Runs in the page.
const measureClearParts = (pictures) =>
    pictures.map((picture) => {
        const whole = picture.getBoundingClientRect();
        const part = (picture.querySelector('[data-testid=crop-kept]') ?? picture).getBoundingClientRect();
        return {
            x: (part.x - whole.x) / whole.width,
            y: (part.y - whole.y) / whole.height,
            width: part.width / whole.width,
            height: part.height / whole.height,
        };
    });

export async function createDevice({ firstScreen, ...options } = {}) {
    const context = await newPhoneContext(browser, options);
    context.setDefaultTimeout(PATIENCE_MS);
    const page = await context.newPage();
    const crashes = [];
    let isOnline = true;
    page.on('pageerror', (error) => crashes.push(error.message));
    page.on(
        'console',
        (line) => line.text().startsWith('[resizer] unexpected') && console.error(line.text()),
    );
    // A page of the same origin, so that storage can be prepared before the first launch.
    await page.goto(`${server.origin}/other-tab.html`);

    const byId = (id) => page.locator(`[data-testid="${id}"]${IN_REACH}`);
    const byLabel = (label) => page.getByLabel(label, { exact: true }).and(page.locator(IN_REACH)).first();
    const menuItem = (label) => page.getByRole('button', { name: label, exact: true });

    return {
        page,
        context,
        origin: server.origin,
        async launch(awaited = 'tab-resize') {
            await context.setOffline(false);
            await page.goto(server.origin);
            if (awaited) await byId(awaited).waitFor();
            await context.setOffline(!isOnline);
        },
        async dispose() {
            await context.close();
            expect(crashes).toEqual([]);
        },

        // The screen
        screenText: () =>
            page
                .locator(`#root [dir=auto]:not([aria-hidden=true])${IN_REACH}`)
                .allTextContents()
                .then((texts) => texts.join('\n')),
        texts: (id) => byId(id).allInnerTexts(),
        async recordTexts(id) {
            const seen = await page.evaluateHandle(watchTexts, `[data-testid="${id}"]`);
            return () => seen.evaluate((texts) => [...texts]);
        },
        valueOf: (id) => byId(id).inputValue(),
        isDisabled: (id) => byId(id).isDisabled(),
        tap: (id, index = 0) => byId(id).nth(index).click(),
        doubleTap: (id) =>
            byId(id)
                .click({ trial: true })
                .then(() => byId(id).evaluate((node) => [node.click(), node.click()])),
        tapLabel: (label) => byLabel(label).click(),
        type: (id, text) => byId(id).fill(text),
        toggle: (id) => byId(id).click(),
        slide: (id, value) => byId(id).fill(String(value)),
        layOutLists() {},
        clearParts: () => byId('crop-picture').evaluateAll(measureClearParts),
        isMenuItemDisabled: (label) => menuItem(label).isDisabled(),
        async chooseFromMenu(label) {
            const item = await menuItem(label).elementHandle();
            // The menu ignores taps until it has slid in.
            await until(() => item.evaluate((node) => !node.isConnected || node.click()));
        },

        // The app's life
        background: () => page.evaluate(setVisibility, 'hidden'),
        foreground: () => page.evaluate(setVisibility, 'visible'),

        // The world around the app
        pickPhotos(photos) {
            const isLarge = photos.reduce((sum, { bytes }) => sum + bytes.length, 0) > MAX_INLINE_BYTES;
            return pickFiles(page, isLarge ? photos.map(onDisk) : photos);
        },
        folder: (location) => folderIn(page, location),
        cancelFolderPicker: (isCancelled = true) => page.evaluate(`window.cancelsPicker = ${isCancelled}`),
        prompts: () => page.evaluate('window.prompts'),
        async shared() {
            const files = await page.evaluate(
                'Promise.all(shared.map(async (file) => [file.name, file.type, await toBase64(file)]))',
            );
            return files.map(([name, mimeType, base64]) => ({
                name,
                mimeType,
                bytes: Buffer.from(base64, 'base64'),
            }));
        },
        setOnline: (value) => context.setOffline(!(isOnline = value)),
        setClipboard: (text) => page.evaluate(`navigator.clipboard.writeText(${JSON.stringify(text)})`),
        storage: () => page.evaluate('({ ...localStorage })'),
        store: (key, text) =>
            page.evaluate(([name, value]) => localStorage.setItem(name, value), [key, text]),
        takeOverClock: () => page.clock.install(),
        setTime: (time) => page.clock.setSystemTime(time),
        skipTime: (milliseconds) => page.clock.fastForward(milliseconds),
    };
}
