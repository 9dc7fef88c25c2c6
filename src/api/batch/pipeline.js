// Takes each item through read → draw → encode → save. One item at a time is the current one, and only
// it is saved. The next two are prepared meanwhile, unseen, and are thrown away if the run is cancelled.
import { discard } from '../../device/content';
import { drawImage, loadSource } from '../../device/renderer';
import { AppError, orElse, toAppError } from '../../utilities/errors';
import { outputName } from '../../utilities/fileNames';
import { planOutput } from '../../utilities/geometry';
import { assertWhole } from '../../utilities/images/inspect';
import { findPreset } from '../../utilities/presets';
import { diagnose } from '../failures';
import { inspectWhole } from '../inspecting';

const PREPARED_AHEAD = 2;
// A larger picture is not held while the next source decodes.
const MAX_OVERLAPPED_PIXELS = 4_000_000;

const whenSettled = (...promises) => Promise.allSettled(promises).then(() => {});

const read = ({ content, header }) =>
    loadSource(content, (file) => assertWhole(file, header)).catch((error) => {
        throw toAppError(error, 'unreadable');
    });

async function draw({ header }, source, plan, { format, quality }) {
    return { target: plan.target, ...(await drawImage({ source, header, plan, format, quality })) };
}

// Android's encoder reports success for a short file, so the output has to prove itself.
async function checkEncoded(content, { target }, format) {
    const { type, width, height } = await inspectWhole(content).catch(orElse({}));
    if (type === format && width === target.width && height === target.height) return { content, target };
    // Before the file is discarded, while a full disk is still full.
    const failure = await diagnose(new AppError('encodeFailed'));
    await discard(content);
    throw failure;
}

// Each stage starts when the `previous` item has left it, so one source is decoded at a time, while one
// picture encodes and one file is read. `output` resolves to nothing for an item that is no longer wanted.
function prepare(item, options, isWanted, previous = {}) {
    const plan = planOutput(item, options);
    const source = whenSettled(previous.drawStarted).then(() => isWanted() && read(item));
    const drawStarted = whenSettled(source, previous.makesRoom);
    const picture = drawStarted.then(async () => isWanted() && draw(item, await source, plan, options));
    const encodeStarted = whenSettled(picture, previous.encoded);
    const content = encodeStarted.then(() => picture).then((drawn) => drawn && drawn.encode());
    const encoded = whenSettled(content);
    const output = content.then(async (file) => file && checkEncoded(file, await picture, options.format));
    // It may fail long before its turn, which is when its error is taken up.
    whenSettled(output);
    const isLarge = plan.target.width * plan.target.height > MAX_OVERLAPPED_PIXELS;
    return { drawStarted, makesRoom: isLarge ? encoded : encodeStarted, encoded, output };
}

const detailsOf = (item, target, { format, quality, presetId }) => ({
    fileName: outputName(item.name, target, format),
    ...target,
    format,
    quality,
    sourceName: item.name,
    sourceBytes: item.bytes,
    presetName: findPreset(presetId)?.name ?? null,
});

const throwAway = ({ output }) => output.then((encoded) => encoded && discard(encoded.content), orElse());

// `save(item, { content, details })` uses the content up, or throws.
export async function runBatch(items, options, { save, onChange, isCancelled }) {
    // The current item's preparation comes first.
    const underWay = [];
    let current = null;
    let hasStopped = false;
    const stops = () => (hasStopped ||= isCancelled());

    for (const [index, item] of items.entries()) {
        if (stops()) break;
        current = item;
        onChange(item.id, { status: 'processing', error: null });
        for (const next of items.slice(index + underWay.length, index + 1 + PREPARED_AHEAD))
            underWay.push(prepare(next, options, () => next === current || !stops(), underWay.at(-1)));
        const prepared = underWay.shift();
        try {
            const { content, target } = await prepared.output;
            await save(item, { content, details: detailsOf(item, target, options) });
            onChange(item.id, { status: 'done' });
        } catch (error) {
            onChange(item.id, { status: 'failed', error: await diagnose(error, 'encodeFailed') });
            await whenSettled(throwAway(prepared));
        }
    }
    await whenSettled(...underWay.map(throwAway));
}
