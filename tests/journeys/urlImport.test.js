import { startImageServer } from '../support/imageServer';
import { install } from '../support/user';

let server;
beforeEach(async () => (server = await startImageServer()));
afterEach(() => server.close());

async function online() {
    const app = await install();
    await app.setOnline(true);
    return app;
}

const requestFor = (app, url) => app.eventually(() => server.requests.find((request) => request.url === url));

test('links become files named after their paths', async () => {
    const app = await online();
    const links = [
        `${server.origin}/redirect`,
        `  ${server.origin.toUpperCase()}/shouting.jpg\n`,
        `${server.origin}/a/my%20trip+1.jpeg?size=large&file=other.png#top`,
        `${server.origin}/?id=7`,
        `${server.origin}/50%_off.jpg`,
    ];
    for (const [index, link] of links.entries()) {
        await app.importLink(link);
        await app.seeCount('queue-item', index + 1);
    }
    await app.resize();
    const bases = ['50%_off', 'image', 'my trip+1', 'redirect', 'shouting'];
    expect(await app.folder('pictures').names()).toEqual(bases.map((base) => `${base}_1080x1350.jpg`));
    expect(server.requests.filter(({ headers }) => headers.cookie || headers.referer)).toEqual([]);
});

test('each failure has its message, and adds nothing', async () => {
    const app = await online();
    for (const [link, message] of [
        ['ftp://127.0.0.1/a.jpg', 'Enter a link that starts with http:// or https://'],
        [`${server.origin}/404`, "Couldn't download (HTTP 404)"],
        [`${server.origin}/500`, "Couldn't download (HTTP 500)"],
        [`${server.origin}/page`, 'Link is not an image\nThe server sent text/html.'],
        [`${server.origin}/download.bin`, 'Link is not an image\nThe server sent application/octet-stream.'],
        [`${server.origin}/untyped`, 'Link is not an image\nThe server sent no content type.'],
        [`${server.origin}/fake.jpg`, 'Not a supported image'],
        [`${server.origin}/huge`, 'Image too large'],
        [`${server.origin}/empty.jpg`, 'Not a supported image'],
        [
            `${server.origin}/loop`,
            PLATFORM === 'browser' ? 'or redirect in a loop' : 'The link redirects in a loop',
        ],
        ['', 'Enter a link that starts with'],
    ]) {
        await app.importLink(link);
        await app.see(message);
    }
    await app.tap('dialog-cancel');
    await app.see('Add images to start');
});

test.each([
    ['/endless', 'Image too large'],
    ['/endless-page', 'Link is not an image'],
    ['/endless-error', "Couldn't download (HTTP 503)"],
])('%s, a body with no length, is cut off', async (path, message) => {
    const app = await online();
    await app.importLink(server.origin + path);
    await app.see(message);
    const request = await requestFor(app, path);
    await app.eventually(() => request.isClosed);
    expect(request.sentMegabytes).toBeLessThan(400);
});

test('a download that the server cuts off says so', async () => {
    const app = await online();
    const hasBegun = app.page?.waitForResponse('**/drip');
    await app.importLink(`${server.origin}/drip`);
    await (hasBegun ??
        app.eventually(() => app.phone.calls.some(({ name }) => name === 'FileHandle.writeBytes')));
    (await requestFor(app, '/drip')).drop();
    await app.see('The download was cut off');
});

test.each(['/stall', '/drip'])('%s times out after 30 seconds in all', async (path) => {
    const app = await online();
    await app.takeOverClock();
    await app.importLink(server.origin + path);
    const request = await requestFor(app, path);
    await app.skipTime(10_000);
    expect(await app.screenText()).not.toContain('Download timed out');
    await app.skipTime(20_000);
    await app.see('Download timed out');
    await app.eventually(() => request.isClosed);
});

test('closing the dialog cancels the download', async () => {
    const app = await online();
    await app.importLink(`${server.origin}/held.jpg`);
    const request = await requestFor(app, '/held.jpg');
    await app.tap('dialog-cancel');
    await app.eventually(() => request.isClosed);
    // The server gives in before the app's timeout could be what closed the connection.
    expect(request.wasAnswered).toBeUndefined();
    await app.see('Add images to start');
});
