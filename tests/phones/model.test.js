// Plays seeded random sequences of everything a user can do, with things going wrong throughout.
// tests/phones/world/Ledger.js holds what must stay true. SEED=n replays one sequence.
import { folderOn } from '../simulator/folders';
import { PHOTOS } from './world/Ledger';
import * as steps from './world/steps';
import { World } from './world/World';

const SEQUENCES = process.env.LONG ? Number(process.env.SEQUENCES ?? 1000) : 12;
const LENGTH = 30;
const PHONES =
    PLATFORM === 'android'
        ? [
              ['API 34', { apiLevel: 34 }],
              ['API 28', { apiLevel: 28 }],
          ]
        : [
              ['full Photos access', {}],
              ['add-only Photos access', { photosAccess: 'blocked' }],
          ];
const FOLDERS = ['pictures', 'documents', 'work', 'card', 'twin'];
const MISHAPS = ['fail', 'short', 'kill', 'kill mid-write', 'lose', 'lose', 'regain', 'no database'];

function diceFor(seed) {
    let state = seed * 7919 + 1;
    const below = (count) => (state = (state * 48271) % 2147483647) % count;
    return { below, oneOf: (list) => list[below(list.length)] };
}

function actionsIn(world, { below, oneOf }) {
    const { phone, ledger } = world;
    // Recent things are the likelier ones.
    const recent = (list) => list[Math.min(below(list.length || 1), below(list.length || 1))];
    const entry = () => recent(world.api.entries());
    const fileOnDisk = () =>
        recent([...ledger.files.keys()].reverse().filter((path) => !path.startsWith(PHOTOS)));
    const currentPath = () => world.pathOf(world.api.locations.get().current.folderUri);
    const split = (path) => [path.slice(0, path.lastIndexOf('/')), path.split('/').pop()];
    const folderAt = (path) =>
        folderOn(phone, path === world.paths.pictures ? 'pictures' : world.placeOf(path));

    function act(work, callCount, path = currentPath(), kind = below(5) < 2 && oneOf(MISHAPS)) {
        const isPossible = kind && (kind !== 'lose' || world.folders.includes(path));
        const mishap = isPossible ? { kind, after: below(callCount), path } : undefined;
        return world.act(work, mishap).then(() => mishap);
    }

    const withEntry = (work) => () => entry() && work(entry());
    const withDestination = (work) => async () => {
        const destination = await world.destinationOf(oneOf(FOLDERS));
        return destination && work(destination);
    };
    const pictures = (count) =>
        Array.from({ length: count }, () => [oneOf(['a.jpg', 'A.jpg', 'b.jpg']), below(steps.COLOUR_COUNT)]);
    const unsaved = () => world.api.entries().filter(({ location }) => location === 'app');
    const runAndLose = () => act(steps.run(world, pictures(1)), 50, currentPath(), 'lose');

    function copyByHand(chosen, path) {
        const file = chosen && ledger.files.get(ledger.pathOf(chosen));
        const isFree =
            file &&
            world.folders.includes(path) &&
            !phone.disk.stat(`${world.placeOf(path)}/${chosen.fileName}`);
        if (isFree) folderAt(path).write(chosen.fileName, file.bytes);
    }

    return {
        run: () => act(steps.run(world, pictures(1)), 50),
        'run and lose the folder': runAndLose,
        'run two': () => act(steps.run(world, pictures(2)), 90),
        cancel: () => act(steps.run(world, pictures(3), 1), 90),
        retry: () => act(steps.retry(world, unsaved()), 25),
        'send elsewhere': withDestination((destination) =>
            act(steps.retry(world, unsaved(), destination), 25, world.pathOf(destination.folderUri)),
        ),
        copy: withDestination(
            (destination) =>
                entry() &&
                act(steps.copy(world, entry(), destination), 35, world.pathOf(destination.folderUri)),
        ),
        rename: withEntry((chosen) => {
            const name = oneOf(['banner', 'Banner', 'a_8x6', chosen.fileName.slice(0, -4).toUpperCase()]);
            return act(steps.rename(world, chosen, name), 25, world.pathOf(chosen.folderUri));
        }),
        delete: withEntry((chosen) =>
            act(
                steps.remove(
                    world,
                    [...new Set([chosen, entry()])],
                    below(4) > 0,
                    below(3) === 0 ? () => world.regain() : null,
                ),
                20,
                world.pathOf(chosen.folderUri),
            ),
        ),
        clear: () => below(4) === 0 && act(steps.clear(world), 10),
        'change folder': withDestination((destination) => world.api.locations.useForNow(destination)),
        'change default': withDestination((destination) => world.api.locations.setDefault(destination)),
        'open History': () => act(() => world.api.outputs.check(), 15),
        restart: () => act(() => world.launch(), 15),
        revoke: () => world.lose(oneOf(world.folders)),
        regain: () => world.regain(),
        'edit a file': () => {
            const [folder, name] = split(fileOnDisk() ?? '');
            if (name) folderAt(folder).write(name, Buffer.from(`edited ${below(1000)}`));
        },
        'delete a file': () => {
            const [folder, name] = split(fileOnDisk() ?? '');
            if (name) folderAt(folder).remove(name);
        },
        'edit or delete in Photos': () => {
            const id = recent([...phone.photos.keys()].reverse());
            if (id && below(2)) phone.photos.delete(id);
            else if (id) phone.photos.set(id, { ...phone.photos.get(id), bytes: Buffer.from('edited') });
        },
        'copy by hand': () => copyByHand(entry(), oneOf(world.folders)),
        async 'lose the folder in a run, and put its output there by hand'() {
            const mishap = await runAndLose();
            world.regain();
            copyByHand(world.api.entries()[0], currentPath());
            await world.settle();
            return mishap;
        },
        settle: () => world.settle(),
    };
}

const counts = { sequences: 0, steps: 0, mishaps: 0 };
beforeAll(steps.prepareSources);
afterAll(() => process.stdout.write(`Model on ${PLATFORM}: ${JSON.stringify(counts)}\n`));

async function play(options, seed) {
    const world = new World(options);
    const dice = diceFor(seed);
    const actions = actionsIn(world, dice);
    const story = [];
    try {
        await world.launch();
        for (const name of [
            'change default',
            ...Array.from({ length: LENGTH }, () => dice.oneOf(Object.keys(actions))),
            'settle',
        ]) {
            story.push(name);
            const mishap = await actions[name]();
            world.ledger.noteUserChanges();
            if (mishap?.kind) story.push(`(${mishap.kind} after ${mishap.after})`);
            counts.mishaps += Boolean(mishap?.kind);
            counts.steps += 1;
        }
        counts.sequences += 1;
        return [];
    } catch (error) {
        return [`Seed ${seed}: ${error.message}. After: ${story.join(', ')}`];
    } finally {
        world.dispose();
    }
}

test.each(PHONES)(
    'with %s, no sequence loses, doubles or misreports a file',
    async (phone, options) => {
        const seeds = process.env.SEED
            ? [Number(process.env.SEED)]
            : Array.from({ length: SEQUENCES }, (_, seed) => seed + 1);
        const failures = [];
        for (const seed of seeds) failures.push(...(await play(options, seed)));
        expect(failures).toEqual([]);
    },
    3_600_000,
);
