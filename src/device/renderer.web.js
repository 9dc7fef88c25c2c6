import { AppError, orElse } from '../utilities/errors';
import { planThumbnail } from '../utilities/geometry';
import { assertWhole, readHeader } from '../utilities/images/inspect';
import { createLane } from '../utilities/scheduling';
import { decodeHeic, fetchHeicDecoder } from './browser/heicDecoding';
import { connectWorker } from './browser/workers';
import { readBytes, withReader } from './content';

// What reading a picked file gives once it has been deleted or changed.
const GONE_ERRORS = ['NotFoundError', 'NotReadableError'];

// The bundler recognises a worker only in exactly this form.
const newCanvasWorker = () => new Worker(new URL('./browser/canvas.worker', window.location.href));

const workers = [connectWorker(newCanvasWorker), connectWorker(newCanvasWorker)];
// Runs and thumbnails hold one decoded source between them.
const oneSourceAtATime = createLane();
const oneThumbnailAtATime = createLane();
// Thumbnails give way to a run, which counts as over once it has drawn nothing for this long.
const RUN_GAP_MS = 60;
let runEndsAt = 0;

// Xcode rewrites PNGs in a form that only Apple's decoder reads.
export function assertSupported(header) {
    if (header.isApplePng && !navigator.vendor.startsWith('Apple'))
        throw new AppError('unsupported', { detail: 'Apple PNG' });
}

// Lets `check` read the file, then gives it in the form that drawImage takes, mended as `check` says.
export async function loadSource(content, check) {
    const bytes = await readBytes(content).catch((cause) => {
        throw GONE_ERRORS.includes(cause.name) ? new AppError('sourceGone', { cause }) : cause;
    });
    const read = (offset, length) => bytes.subarray(offset, offset + length);
    const mend = await check({ size: bytes.length, read });
    const bytesOf = (piece) => (ArrayBuffer.isView(piece) ? piece : content.slice(piece.start, piece.end));
    return mend ? readBytes(new Blob(mend.map(bytesOf))) : bytes;
}

async function drawHeic(worker, { source, ...job }) {
    const tiled = await decodeHeic({ source, ...job });
    const images = tiled.tiles.map(({ image }) => image);
    return worker.run('drawTiled', { ...job, tiled }, images);
}

// The picture stays in its worker, which goes straight on to encode it while the other takes the next job.
async function draw(job) {
    const { header, source, format, quality } = job;
    const [worker] = workers.reverse();
    await (header.type === 'heic' ? drawHeic(worker, job) : worker.run('draw', job, [source.buffer]));
    const encoding = worker.run('encode', { format, quality });
    // A failure waits for the caller of `encode`, and must not count as unhandled until then.
    Promise.allSettled([encoding]);
    return { encode: () => encoding };
}

// Resolves once the decoded source is freed. `encode` resolves to a Blob, and frees the picture.
export function drawImage(job) {
    runEndsAt = Infinity;
    return oneSourceAtATime(() => draw(job)).finally(() => (runEndsAt = performance.now() + RUN_GAP_MS));
}

// Loads all that resizing needs from the network. Whatever fails is tried again when it is needed.
export async function startRenderer() {
    await Promise.all(workers.map((worker) => worker.load().catch(orElse())));
    // Safari has no idle callback.
    (window.requestIdleCallback ?? setTimeout)(() => fetchHeicDecoder().catch(orElse()));
}

async function drawThumbnail(content, side) {
    const header = await withReader(content, readHeader);
    const source = await loadSource(content, (file) => assertWhole(file, header));
    const format = header.hasAlpha ? 'png' : 'jpg';
    return draw({ source, header, plan: planThumbnail(header, side), format, quality: 80 });
}

async function thumbnailOf(content, side, isWanted) {
    const drawn = await oneThumbnailAtATime(async () => {
        while (performance.now() < runEndsAt) await new Promise((resolve) => setTimeout(resolve, RUN_GAP_MS));
        return oneSourceAtATime(() => isWanted() && drawThumbnail(content, side));
    });
    return drawn && drawn.encode();
}

// An <img> would hold the whole photo, so a thumbnail is a small copy. `isWanted` skips stale requests.
export async function createPreview(content, thumbnailSide, isWanted) {
    const blob = thumbnailSide ? await thumbnailOf(content, thumbnailSide, isWanted) : content;
    if (!blob) return null;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
}
