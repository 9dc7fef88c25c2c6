// Makes each native call of a save, and of a rename, go wrong in turn. Then restarts the app and looks.
import { appFiles, folderOn } from '../simulator/folders';
import { launchApi } from '../simulator/api';
import { Phone } from '../simulator/phone';
import { VARIANTS } from '../support/device';
import { photo } from '../support/pictures';

const THEIRS = { name: 'holiday.jpg', bytes: Buffer.from('not ours') };
let caseCount = 0;
afterAll(() => process.stdout.write(`Fault sweep on ${PLATFORM}: ${caseCount} cases\n`));

const faultsFor = (calls, firstIndex) =>
    calls.flatMap(({ name, writes }, index) =>
        ['fail', 'kill', ...(writes ? ['short', 'kill mid-write'] : [])].map((kind) => ({
            at: firstIndex + index,
            kind,
            name,
        })),
    );

// A phone with one earlier output and one foreign file in the location.
async function prepare(options, location) {
    const phone = new Phone({ os: PLATFORM, ...options });
    const api = await launchApi(phone);
    await api.chooseLocation(location, { asDefault: true });
    const folder = folderOn(phone, location);
    folder.write(THEIRS.name, THEIRS.bytes);
    await api.resize([await photo('earlier.jpg')], { width: 20 });
    return { phone, api, location, folder, earlier: folder.read('earlier_20x30.jpg') };
}

// Starts again, and opens History as a user would, confirming the folder where iOS needs that.
async function restart(phone, location) {
    phone.fault = null;
    const api = await launchApi(phone);
    await api.connect(location, api.currentChoice());
    await api.checkFiles();
    return api;
}

// A folder that fails its check counts as lost, so an output may also be in Pictures.
const foldersInUse = ({ phone, location }) =>
    [...new Set([location, 'pictures'])].map((name) => ({ ...folderOn(phone, name), location: name }));

const fileNameOf = (path) => path.split('/').pop();

function expectNothingStray(scene, entries) {
    const { phone } = scene;
    const { temporary, staged, photoCopies } = appFiles(phone);
    const namesIn = (location) =>
        entries
            .filter((entry) => entry.location === location)
            .map((entry) => entry.fileName)
            .sort();
    expect(scene.folder.read(THEIRS.name)).toEqual(THEIRS.bytes);
    expect(entries.filter((entry) => !entry.fileExists || entry.strays)).toEqual([]);
    expect(temporary).toEqual([]);
    expect(staged.map(fileNameOf).sort()).toEqual(namesIn('app'));
    for (const folder of foldersInUse(scene)) {
        const names = folder.isAddOnly ? photoCopies.map(fileNameOf) : folder.names();
        expect(names.filter((name) => name !== THEIRS.name)).toEqual(namesIn(folder.location));
    }
    if (!phone.isAndroid) return;
    // Every saved picture is in Android's gallery, which lists nothing that is gone.
    const inGallery = [...phone.mediaRows.values()].map(({ path }) => fileNameOf(path)).sort();
    expect(inGallery).toEqual(folderOn(phone, 'pictures').names());
}

// `begin(scene)` returns the operation to run; `verify` gets the scene after the restart.
async function sweep(options, location, begin, verify) {
    async function play(fault) {
        const scene = await prepare(options, location);
        try {
            const operation = await begin(scene);
            const firstIndex = scene.phone.calls.length;
            scene.phone.fault = fault;
            const outcome = await operation().catch((error) => ({ error }));
            const calls = scene.phone.calls.slice(firstIndex);
            const wasKilled = !scene.phone.app.isAlive;
            const stagedBeforeRestart = appFiles(scene.phone).staged.map((path) =>
                scene.phone.disk.read(path),
            );
            await verify({
                ...scene,
                outcome,
                wasKilled,
                stagedBeforeRestart,
                api: await restart(scene.phone, location),
            });
            return faultsFor(calls, firstIndex);
        } catch (error) {
            throw new Error(`With ${JSON.stringify(fault)}: ${error.message}`);
        } finally {
            scene.phone.disk.dispose();
        }
    }
    const faults = await play(null);
    expect(faults.length).toBeGreaterThan(10);
    for (const fault of faults) await play(fault);
    caseCount += faults.length;
}

describe.each(VARIANTS)('%s', (variant, options) => {
    describe.each(['pictures', 'documents', 'custom'])('%s', (location) => {
        test('a save loses nothing, doubles nothing and leaves nothing partial', async () => {
            let whole;
            const begin = async ({ api }) => {
                const items = await api.pick([await photo('new.jpg')]);
                return async () => (await api.run(items))[0];
            };
            await sweep(options, location, begin, async (scene) => {
                const { api, folder, phone, outcome, wasKilled } = scene;
                // The first play has no fault.
                whole ??= folder.read('new_40x30.jpg');
                const outputs = () => api.entries.get().filter((entry) => entry.width === 40);
                const wasFinished = wasKilled
                    ? scene.stagedBeforeRestart.some((bytes) => bytes.equals(whole))
                    : outcome.status === 'done';
                if (wasFinished) expect(outputs()).toHaveLength(1);
                else expect(outputs().length).toBeLessThanOrEqual(wasKilled ? 1 : 0);
                if (!wasKilled && !wasFinished) expect(outcome.error.kind).toBeDefined();
                expectNothingStray(scene, api.entries.get());

                // What was only kept can still be saved, once.
                await api.retrySaves(outputs().map((entry) => entry.id));
                expectNothingStray(scene, api.entries.get());
                expect(appFiles(phone).staged).toEqual([]);
                const copies = foldersInUse(scene).flatMap(({ names, read }) =>
                    names()
                        .filter((name) => name.startsWith('new'))
                        .map(read),
                );
                // Photos cannot say whether an interrupted add went through.
                const allowedCounts = folder.isAddOnly && outputs().length > 0 ? [1, 2] : [outputs().length];
                expect(allowedCounts).toContain(copies.length);
                copies.forEach((bytes) => expect(bytes).toEqual(whole));
                expect(folder.read('earlier_20x30.jpg')).toEqual(scene.earlier);
            });
        }, 900_000);

        test.each(['banner', 'EARLIER_20x30'])(
            'a rename to %s leaves exactly one whole file',
            async (newName) => {
                const begin =
                    ({ api }) =>
                    () =>
                        api.renameEntry(api.entries.get()[0].id, newName).then(() => ({}));
                await sweep(options, location, begin, (scene) => {
                    const { api, folder, phone, outcome, wasKilled } = scene;
                    const [entry, ...others] = api.entries.get();
                    expect(others).toEqual([]);
                    expectNothingStray(scene, [entry]);
                    if (!wasKilled && !outcome.error) expect(entry.fileName).toBe(`${newName}.jpg`);
                    const bytes = folder.isAddOnly
                        ? phone.disk.read(appFiles(phone).photoCopies[0])
                        : folder.read(entry.fileName);
                    expect(bytes).toEqual(scene.earlier);
                });
            },
            900_000,
        );
    });
});
