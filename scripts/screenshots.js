// Redraws docs/screens.png from the browser build: npm run build:web && node scripts/screenshots.js
const path = require('node:path');
const sharp = require('sharp');

const { DIST, newPhoneContext, pickFiles } = require('../tests/browser/page');
const { serveFolder } = require('../tests/support/server');
const { launchChromium } = require('./chromium');

const [WIDTH, HEIGHT, GAP] = [390, 844, 16];
const SHAPES = [
    [4000, 3000],
    [2268, 4032],
    [3000, 3000],
    [3024, 4032],
];
const SCENES = {
    dunes: ['#ffd9a0', '#ff8c61', '#ce6a85', '#5c374c'],
    fjord: ['#cfe8ff', '#6aa9d8', '#35699a', '#17324d'],
    meadow: ['#fff6c9', '#a7d477', '#58a05c', '#255c42'],
    dusk: ['#3b2a6b', '#8a4f9e', '#4a2f73', '#1d1440'],
    coast: ['#d7fbf4', '#5fd3c4', '#1f9aa3', '#f3dfb0'],
    orchard: ['#ffe9ec', '#f7a8b8', '#d96b8a', '#6b8e4e'],
};

async function drawScene([name, [sky, far, middle, near]], index) {
    const ridge = (y, colour, swing) =>
        `<path d="M0 ${y}Q100 ${y - swing} 200 ${y}T400 ${y}V300H0z" fill="${colour}"/>`;
    const swing = index % 2 ? 60 : -60;
    const [width, height] = SHAPES[index % SHAPES.length];
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
        <rect width="400" height="300" fill="${sky}"/><circle cx="${150 + index * 25}" cy="90" r="30" fill="#fff"/>
        ${ridge(150, far, swing)}${ridge(195, middle, -swing)}${ridge(245, near, swing)}</svg>`;
    return { name: `${name}.jpg`, bytes: await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer() };
}

async function main() {
    const [browser, server] = await Promise.all([launchChromium(), serveFolder(DIST)]);
    const page = await (await newPhoneContext(browser)).newPage();
    const shots = [];
    async function shootAfter(...testIds) {
        for (const id of testIds) await page.getByTestId(id).first().click();
        await page.waitForTimeout(2000);
        shots.push({ input: await page.screenshot(), left: GAP + shots.length * (WIDTH + GAP), top: GAP });
    }

    await page.goto(server.origin);
    await pickFiles(page, await Promise.all(Object.entries(SCENES).map(drawScene)));
    await shootAfter();
    await shootAfter('size-open');
    await page.getByTestId('sheet-close').click();
    await page.getByTestId('queue-open').first().click();
    await page.getByTestId('crop-position').fill('20');
    await shootAfter();
    await shootAfter('crop-apply', 'resize-start');
    await shootAfter('results-done', 'tab-history');
    const sheet = {
        width: GAP + shots.length * (WIDTH + GAP),
        height: HEIGHT + 2 * GAP,
        channels: 3,
        background: '#ddd',
    };
    await sharp({ create: sheet })
        .composite(shots)
        .png({ palette: true })
        .toFile(path.join(__dirname, '../docs/screens.png'));
    await Promise.all([browser.close(), server.close()]);
}

main();
