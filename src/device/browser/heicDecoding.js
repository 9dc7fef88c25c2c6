import { AppError } from '../../utilities/errors';
import { connectWorker } from './workers';

const WORKER_COUNT = Math.min(4, navigator.hardwareConcurrency);

let scriptUrl = null;

const asUnavailable = (cause) => Promise.reject(new AppError('decoderUnavailable', { cause }));

async function fetchScript() {
    const address = require.unstable_resolveWorker('./heic.worker');
    const response = await fetch(address, { priority: 'low' }).catch(asUnavailable);
    if (!response.ok) throw new AppError('decoderUnavailable');
    return URL.createObjectURL(await response.blob().catch(asUnavailable));
}

// The 2 MB decoder is kept as a Blob, so that a worker can start from it offline when a HEIC turns up.
export const fetchHeicDecoder = () =>
    (scriptUrl ??= fetchScript().catch((error) => {
        scriptUrl = null;
        throw error;
    }));

const workers = Array.from({ length: WORKER_COUNT }, () =>
    connectWorker(async () => new Worker(await fetchHeicDecoder())),
);

// Resolves to `{ tiles, size, factor }`: the tiles that the job's crop needs, as bitmaps.
export async function decodeHeic(job) {
    const sharing = workers.slice(0, job.header.tileCount);
    const results = await Promise.allSettled(
        sharing.map((worker, share) => worker.run('decode', { ...job, share, shareCount: sharing.length })),
    );
    const tiles = results.flatMap(({ value }) => value?.tiles ?? []);
    const failed = results.find(({ status }) => status === 'rejected');
    if (!failed) return { ...results[0].value, tiles };
    tiles.forEach(({ image }) => image.close());
    throw failed.reason;
}
