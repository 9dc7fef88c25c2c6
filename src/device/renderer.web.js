import { AppError } from '../utilities/errors';
import { readHeader } from '../utilities/images/inspect';
import { createLane } from '../utilities/scheduling';
import { readBytes, withReader } from './content';

// The bundler recognises a worker only in exactly this form.
const WORKER_FACTORIES = {
    standard: () => new Worker(new URL('./browser/standard.worker', window.location.href)),
    heic: () => new Worker(new URL('./browser/heic.worker', window.location.href)),
};
const workers = {};
const oneAtATime = createLane();

function nextReply(worker, failureKind) {
    return new Promise((resolve, reject) => {
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = () => reject(new AppError(failureKind));
    });
}

async function startWorker(kind) {
    const worker = WORKER_FACTORIES[kind]();
    await nextReply(worker, 'decoderUnavailable');
    return worker;
}

// A worker that failed to load or crashed is replaced on the next call.
async function withWorker(kind, work) {
    try {
        return await work(await (workers[kind] ??= startWorker(kind)));
    } catch (error) {
        delete workers[kind];
        throw error;
    }
}

async function renderInWorker(job) {
    const reply = await withWorker(job.header.type === 'heic' ? 'heic' : 'standard', (worker) => {
        worker.postMessage(job, [job.source.buffer]);
        return nextReply(worker, 'outOfMemory');
    });
    if (reply.failure) throw new AppError(reply.failure);
    return reply.blob;
}

// Lets `check` read the file, then gives it in the form that renderImage takes.
export async function loadSource(content, check) {
    const bytes = await readBytes(content);
    await check({ size: bytes.length, read: (offset, length) => bytes.subarray(offset, offset + length) });
    return bytes;
}

export const renderImage = (job) => oneAtATime(() => renderInWorker(job));

export const forgetDecodes = async () => {};

// Loaded before the first screen, so that resizing needs no network from then on.
export const startRenderer = () => withWorker('standard', () => {}).catch(() => {});

async function thumbnailOf(content, shortSide) {
    const header = await withReader(content, readHeader);
    if (!header.width) throw new AppError('damaged');
    const side = Math.min(shortSide, header.width, header.height);
    const target = { width: side, height: side };
    return renderInWorker({
        source: await readBytes(content),
        header,
        target,
        mode: 'fill',
        format: header.hasAlpha ? 'png' : 'jpg',
        quality: 80,
    });
}

// An <img> would hold the whole photo, so a thumbnail is a small copy. `isWanted` skips stale requests.
export async function createPreview(content, thumbnailSide, isWanted) {
    const blob = thumbnailSide
        ? await oneAtATime(() => isWanted() && thumbnailOf(content, thumbnailSide))
        : content;
    if (!blob) return null;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
}
