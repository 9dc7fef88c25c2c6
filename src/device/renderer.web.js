import { AppError } from '../utilities/errors';
import { readHeader } from '../utilities/images/inspect';
import { createLane } from '../utilities/scheduling';
import { decodeHeic, fetchHeicDecoder } from './browser/heicDecoding';
import { connectWorker } from './browser/workers';
import { readBytes, withReader } from './content';

// A panorama's thumbnail is no longer than this many times the side asked for.
const MAX_THUMBNAIL_SIDES = 3;

// The bundler recognises a worker only in exactly this form.
const newStandardWorker = () => new Worker(new URL('./browser/standard.worker', window.location.href));

const drawer = connectWorker(newStandardWorker);
const encoder = connectWorker(newStandardWorker);
// Runs and thumbnails take turns, so that one decoded source is held between them.
const oneSourceAtATime = createLane();

// Lets `check` read the file, then gives it in the form that drawImage takes, mended as `check` says.
export async function loadSource(content, check) {
    const bytes = await readBytes(content);
    const read = (offset, length) => bytes.subarray(offset, offset + length);
    const mending = await check({ size: bytes.length, read });
    return mending ? readBytes(new Blob([read(0, mending.length), mending.ending])) : bytes;
}

async function drawHeic({ source, ...job }) {
    const tiled = await decodeHeic({ source, ...job });
    return drawer.run(
        'drawTiled',
        { ...job, tiled },
        tiled.parts.map(({ image }) => image),
    );
}

async function draw(job) {
    const { header, source, format, quality } = job;
    const picture = await (header.type === 'heic' ? drawHeic(job) : drawer.run('draw', job, [source.buffer]));
    return { encode: () => encoder.run('encode', { picture, format, quality }, [picture]) };
}

// Resolves once the decoded source is freed. `encode` resolves to a Blob, and frees the picture.
export const drawImage = (job) => oneSourceAtATime(() => draw(job));

// Loads all that resizing needs from the network. Whatever fails is tried again when it is needed.
export async function startRenderer() {
    await Promise.allSettled([drawer.load(), encoder.load()]);
    // Safari has no idle callback.
    (window.requestIdleCallback ?? setTimeout)(() => fetchHeicDecoder().catch(() => {}));
}

// The whole picture in its own shape, large enough to cover a square of `side`.
async function drawThumbnail(content, side) {
    const header = await withReader(content, readHeader);
    if (!header.width) throw new AppError('damaged');
    const { width, height, hasAlpha } = header;
    const scale = Math.min(
        1,
        side / Math.min(width, height),
        (MAX_THUMBNAIL_SIDES * side) / Math.max(width, height),
    );
    return draw({
        source: await readBytes(content),
        header,
        target: { width: Math.ceil(width * scale), height: Math.ceil(height * scale) },
        mode: 'stretch',
        format: hasAlpha ? 'png' : 'jpg',
        quality: 80,
    });
}

async function thumbnailOf(content, side, isWanted) {
    const drawn = await oneSourceAtATime(() => isWanted() && drawThumbnail(content, side));
    return drawn && drawn.encode();
}

// An <img> would hold the whole photo, so a thumbnail is a small copy. `isWanted` skips stale requests.
export async function createPreview(content, thumbnailSide, isWanted) {
    const blob = thumbnailSide ? await thumbnailOf(content, thumbnailSide, isWanted) : content;
    if (!blob) return null;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
}
