// Makes each native call of an operation go wrong in turn, restarts the app, and has the ledger compare
// History with the disk. A case is played once: not again on a phone that makes the very same calls,
// and a kill only after a call that changes something. LONG=1 plays them all.
import * as steps from './world/steps';
import { World } from './world/World';

const FOLDERS = ['pictures', 'documents', 'card'];
const PHONES =
    PLATFORM === 'android'
        ? [34, 29, 28].map((apiLevel) => [`API ${apiLevel}`, { apiLevel }])
        : [
              ['full Photos access', {}],
              ['add-only Photos access', { photosAccess: 'blocked' }],
          ];
const CHANGES_NOTHING =
    /^(get|read|Query|FileHandle\.(size|read|close))|\.(get\w*|exists|size|open|bytes|text)$/;

const played = new Set();
beforeAll(steps.prepareSources);
afterAll(() => process.stdout.write(`Fault sweep on ${PLATFORM}: ${played.size} cases\n`));

// `scene` tells apart two operations whose calls are alike.
function mishapsFor(scene, calls, path, { isLosable }) {
    const names = calls.map(({ name }) => name);
    return calls.flatMap(({ name, writes }, after) => {
        const isChange = process.env.LONG || !CHANGES_NOTHING.test(name);
        const kinds = [
            'fail',
            isChange && 'kill',
            isLosable && 'lose',
            writes && 'short',
            writes && 'kill mid-write',
        ];
        return kinds.filter(Boolean).flatMap((kind) => {
            // What only renders is the same wherever the output goes.
            const isRendering = after < names.indexOf('moveAsync') && names.includes('saveAsync');
            const key = process.env.LONG
                ? played.size
                : [isRendering ? '' : [scene, ...names], after, kind].join();
            return !played.has(key) && played.add(key) ? { kind, after, path, name } : [];
        });
    });
}

// Each operation starts from a folder with one output and one file of the user's. `begin` gives the
// work, and `verify` looks at the outcome once everything has settled.
async function sweep(options, folder, { begin, verify }) {
    async function play(mishap) {
        const world = new World(options);
        try {
            await world.launch();
            world.api.locations.setDefault(await world.destinationOf(folder));
            world.phone.disk.plant(`${world.folders.at(0)}/holiday.jpg`, 'not ours');
            await world.act(steps.run(world, [['earlier.jpg', 0]]));
            const [earlier] = world.api.entries();
            const outcome = await world.act(await begin(world, earlier), mishap);
            await world.settle();
            await verify?.(world, earlier, { ...outcome, isFaultless: !mishap });
            return { world, ...outcome };
        } catch (error) {
            throw new Error(`With ${JSON.stringify(mishap)}: ${error.message}`);
        } finally {
            world.dispose();
        }
    }
    const { world, calls, error } = await play();
    expect(error).toBeUndefined();
    expect(calls.length).toBeGreaterThan(0);
    const scene = [expect.getState().currentTestName.split(': ').pop(), folder === 'card'];
    for (const mishap of mishapsFor(scene, calls, world.paths[folder], { isLosable: folder === 'card' }))
        await play(mishap);
}

const withDigest = (world, digest) => world.api.entries().filter((entry) => entry.digest === digest);

// What was only kept can still be saved, and goes where it was meant to.
async function expectRetryToSave(world) {
    const unsaved = world.api.entries().filter(({ location }) => location === 'app');
    if (unsaved.length === 0) return;
    const { result } = await world.act(steps.retry(world, unsaved));
    expect(result.failures).toEqual([]);
    await world.settle();
}

const OPERATIONS = {
    'a save': () => ({
        begin: (world) => steps.run(world, [['new.jpg', 1]]),
        async verify(world, earlier, { result, wasKilled, calls, isFaultless }) {
            const wasKept = wasKilled
                ? calls.some(({ name }) => name === 'moveAsync')
                : result?.[0]?.status === 'done';
            if (isFaultless) expect(wasKept).toBe(true);
            expect(withDigest(world, steps.outputDigest(1)).length > 0).toBe(wasKept);
            await expectRetryToSave(world);
            expect(world.api.history.find(earlier.id)).toEqual(earlier);
        },
    }),
    'a copy': (folder) => ({
        async begin(world) {
            const destination = world.api.locations.get().current;
            world.api.locations.setDefault(await world.destinationOf('work'));
            await world.act(steps.run(world, [['original.jpg', 1]]));
            return steps.copy(world, world.api.entries()[0], destination);
        },
        async verify(world, earlier, { result, wasKilled }) {
            await expectRetryToSave(world);
            const paths = withDigest(world, steps.outputDigest(1)).map(({ folderUri }) =>
                world.pathOf(folderUri),
            );
            const copied = paths.length > 1 || (!wasKilled && result?.saved.length > 0);
            expect(paths.sort()).toEqual([world.paths.work, ...(copied ? [world.paths[folder]] : [])].sort());
        },
    }),
    ...Object.fromEntries(
        ['banner', 'EARLIER_8x6'].map((name) => [
            `a rename to ${name}`,
            () => ({
                begin: (world, earlier) => steps.rename(world, earlier, name),
                verify(world, earlier, { error, wasKilled }) {
                    const entry = world.api.history.find(earlier.id);
                    expect(world.api.outputs.problemOf(entry)).toBeNull();
                    if (wasKilled) return;
                    // The name is the new one, the old one, or the one that the error gives.
                    if (!error)
                        expect(world.api.entries().map(({ fileName }) => fileName)).toEqual([`${name}.jpg`]);
                    else if (error.kind === 'renameStopped')
                        expect([error.detail, `${name}.jpg`]).toContain(entry.fileName);
                    else if (error.kind !== 'renameLeftOld') expect(entry.fileName).toBe(earlier.fileName);
                },
            }),
        ]),
    ),
    'a delete': () => ({
        begin: (world, earlier) => steps.remove(world, [earlier], true),
        verify(world, earlier, { result, wasKilled }) {
            if (result && !wasKilled) expect(world.api.entries()).toHaveLength(result.length);
        },
    }),
    'Clear history': () => ({
        begin: (world) => steps.clear(world),
        verify: (world) =>
            expect(world.api.entries().map(world.api.outputs.problemOf).filter(Boolean)).toEqual([]),
    }),
    'a start after a kill in the middle of a write': () => ({
        async begin(world) {
            const { calls } = await world.act(steps.run(world, [['other.jpg', 2]]));
            const after = calls.findLastIndex(({ writes }) => writes);
            const { launch } = world;
            world.launch = () => {};
            await world.act(steps.run(world, [['new.jpg', 1]]), { kind: 'kill mid-write', after });
            world.launch = launch;
            return () =>
                world
                    .launch()
                    .then(() => world.regain())
                    .then(world.api.outputs.check);
        },
        async verify(world) {
            await expectRetryToSave(world);
            expect(withDigest(world, steps.outputDigest(1))).toMatchObject([{ fileName: 'new_8x6.jpg' }]);
        },
    }),
};

// These two take half the time, and mostly repeat the calls of a save.
const isPlayed = (operation) => process.env.LONG || !/^a (copy|start)/.test(operation);

describe.each(PHONES)('%s', (phone, options) => {
    describe.each(FOLDERS)('%s', (folder) => {
        test.each(Object.keys(OPERATIONS).filter(isPlayed))(
            'survives any fault in: %s',
            (operation) => sweep(options, folder, OPERATIONS[operation](folder)),
            900_000,
        );
    });
});
