// What the user asks of the app. Each gives `World.act` its work, and tells the ledger what was asked for.
import sharp from 'sharp';

import { launchApi } from '../../simulator/api';
import { Phone } from '../../simulator/phone';
import { folderOn } from '../../simulator/folders';
import { digestOf } from './Ledger';

export const COLOUR_COUNT = 6;
const SIZE = { width: 8, height: 6 };
const sources = [];

// Small pictures, each with the digest of the output that it becomes.
export async function prepareSources() {
    const phone = new Phone({ os: PLATFORM });
    const api = await launchApi(phone);
    for (let colour = 0; colour < COLOUR_COUNT; colour++) {
        const background = { r: colour * 50, g: 255 - colour * 40, b: 90 };
        const bytes = await sharp({ create: { ...SIZE, channels: 3, background } })
            .jpeg()
            .toBuffer();
        await api.resize([{ name: `${colour}.jpg`, bytes }], SIZE);
        sources.push({ bytes, digest: digestOf(folderOn(phone, 'pictures').read(`${colour}_8x6.jpg`)) });
    }
    phone.disk.dispose();
}

export const outputDigest = (colour) => sources[colour].digest;

// `pictures` are `[name, colour]`. Cancel is tapped once `cancelAfter` of them are listed.
export const run =
    (world, pictures, cancelAfter = Infinity) =>
    async ({ mishap }) => {
        const { api, ledger } = world;
        const before = api.entries().length;
        const items = await api.pick(
            pictures.map(([name, colour]) => ({ name, bytes: sources[colour].bytes })),
        );
        pictures.forEach(([, colour]) =>
            ledger.allow(outputDigest(colour), mayRepeat(world, mishap) ? 2 : 1),
        );
        return api.run(items, SIZE, () => api.entries().length - before >= cancelAfter);
    };

// The app saves again when a folder went during the write, or it was killed as Photos took the picture.
const mayRepeat = ({ phone }, mishap) =>
    mishap?.kind === 'lose' || (mishap?.kind.startsWith('kill') && !phone.isAndroid);

export const retry =
    (world, entries, destination) =>
    ({ mishap }) => {
        if (mayRepeat(world, mishap)) entries.forEach(({ digest }) => world.ledger.allow(digest));
        return world.api.outputs.retry(
            entries.map(({ id }) => id),
            destination,
        );
    };

export const copy =
    (world, entry, destination) =>
    async ({ mishap }) => {
        world.ledger.allow(entry.digest, mayRepeat(world, mishap) ? 2 : 1);
        const outcome = await world.api.outputs.copy([entry.id], destination);
        if (outcome.already.length > 0 && !mishap) world.ledger.allow(entry.digest, -1);
        return outcome;
    };

export const rename = (world, entry, name) => (step) => {
    step.renamed = entry;
    return world.api.outputs.rename(entry.id, name);
};

// `meanwhile` is what happens while the dialog is open.
export const remove = (world, entries, alsoFiles, meanwhile) => async (step) => {
    step.plan = await world.api.outputs.planDelete(
        entries.map(({ id }) => id),
        { alsoFiles },
    );
    meanwhile?.();
    return world.api.outputs.delete(step.plan);
};

export const clear = (world) => async (step) => {
    step.plan = await world.api.outputs.planClear();
    if (step.plan.files.length > 0) throw new Error('Clear history names a saved file');
    return world.api.outputs.clear(step.plan);
};
