// A run outlasts whatever the system does to the app short of killing it.
import { cutOut, file, photos } from '../support/pictures';
import { install } from '../support/user';

const COUNT = 12;
const NAMES = Array.from({ length: COUNT }, (_, index) => `photo${index + 1}_40x30.jpg`).sort();

async function withQueue(location = 'pictures') {
    const app = await install();
    await app.chooseLocation(location);
    await app.addPhotos([
        ...(await photos(COUNT - 1)),
        await file(`photo${COUNT}.png`, cutOut(160, 120).png()),
    ]);
    await app.stretchTo(40, 30);
    return { app, folder: app.folder(location) };
}

// As on a slow phone, every loop has used up its slice each time it looks.
function makeEveryLoopYield() {
    let now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 20));
}
afterEach(() => Date.now.mockRestore?.());

// Resolves to a stall that holds the run just after its first file.
async function startAndHold(app, folder) {
    const held = app.phone.stall(() => folder.names().length > 0);
    await app.tap('resize-start');
    await app.eventually(() => held.count > 0);
    return held;
}

async function expectWholeRun(app, folder) {
    await app.seeCount('results-done', 1);
    await app.see(`${COUNT} saved`);
    expect(await folder.names()).toEqual(NAMES);
    expect((await app.history()).map(({ fileName }) => fileName).sort()).toEqual(NAMES);
}

test.each(['pictures', 'documents', 'custom'])('a run to %s finishes in the background', async (location) => {
    const { app, folder } = await withQueue(location);
    const held = await startAndHold(app, folder);
    app.background();
    makeEveryLoopYield();
    held.release();
    await app.eventually(
        () => folder.names().length === COUNT,
        () => `The run stopped after ${folder.names().length} files`,
    );
    app.foreground();
    await expectWholeRun(app, folder);
});

test('a run that the system froze picks up on return', async () => {
    const { app, folder } = await withQueue();
    const held = await startAndHold(app, folder);
    const frozen = app.suspend();
    held.release();
    await app.eventually(() => frozen.count > 0);
    expect(folder.names().length).toBeLessThan(COUNT);
    app.foreground();
    await expectWholeRun(app, folder);
});

if (PLATFORM === 'android') {
    test.each(['pictures', 'custom'])(
        'a run to %s outlives Activities recreated all through it',
        async (location) => {
            const { app, folder } = await withQueue(location);
            // Each photo makes the same calls, so a stride that shares no factor with their number hits them all.
            const STRIDE = 7;
            let recreations = 0;
            let calls = 0;
            const holdNextPoint = () => app.phone.stall(() => calls++ % STRIDE === 0);
            let held = holdNextPoint();
            await app.tap('resize-start');
            while (
                (await app.eventually(async () => held.count > 0 || (await app.count('results-done')) > 0)) &&
                held.count > 0
            ) {
                await app.recreateActivity();
                recreations += 1;
                held.release();
                held = holdNextPoint();
            }
            held.release();
            expect(recreations).toBeGreaterThan(COUNT);
            await expectWholeRun(app, folder);
        },
    );

    test('the queue before a run and Results after it outlive a recreated Activity', async () => {
        const { app, folder } = await withQueue();
        await app.recreateActivity();
        await app.resize();
        await app.recreateActivity();
        await expectWholeRun(app, folder);
        await app.done();
        await app.see('Add images to start');
    });
}
