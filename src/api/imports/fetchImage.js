import { create } from 'axios';

import { fetchAsStream, storeChunks } from '../../device/download';
import { AppError } from '../../utilities/errors';
import { DOWNLOAD_TIMEOUT_MS, MAX_SOURCE_BYTES } from '../../utilities/limits';
import { diagnose } from '../failures';

const client = create({
    adapter: 'fetch',
    env: { fetch: fetchAsStream },
    responseType: 'stream',
    headers: {
        Accept: 'image/jpeg, image/png, image/webp, image/gif, image/heic, */*;q=0.1',
        // Leaves the system's own, since some image hosts turn away scripts.
        'User-Agent': false,
    },
});

function assertImage(headers) {
    const [type] = (headers['content-type'] ?? '').split(';');
    if (!/^\s*image\//i.test(type)) throw new AppError('notImageLink', { detail: type.trim() });
    if (Number(headers['content-length']) > MAX_SOURCE_BYTES) throw new AppError('tooLarge');
}

// Phones tell a redirect loop only by their wording, and browsers do not tell it at all.
function requestFailure({ response, message }) {
    if (response) return 'http';
    return /too many (follow-up requests|HTTP redirects)/i.test(message) ? 'redirectLoop' : 'offline';
}

// Resolves to content: a temporary file on phones, a Blob in the browser.
// The limits are kept here, since axios applies neither of its own to a streamed body on phones.
export async function fetchImage(url, cancelSignal) {
    const controller = new AbortController();
    const stop = () => controller.abort();
    const deadline = Date.now() + DOWNLOAD_TIMEOUT_MS;
    const timer = setTimeout(stop, DOWNLOAD_TIMEOUT_MS);
    // Android holds the timer while the app is in the background, but bytes still arrive.
    const isOver = () => controller.signal.aborted || Date.now() >= deadline;
    cancelSignal.addEventListener('abort', stop);

    // `kind` is the cause, unless the user or the time limit ended the download.
    function fail(kind, cause) {
        if (cancelSignal.aborted) throw new AppError('cancelled', { cause });
        if (isOver()) throw new AppError('timeout', { cause });
        throw new AppError(kind, { cause, status: cause.response?.status });
    }

    let received = 0;
    try {
        const fetchOptions = { stopSignal: controller.signal };
        const { data, headers } = await client
            .get(url, { fetchOptions })
            .catch((cause) => fail(requestFailure(cause), cause));
        assertImage(headers);
        const reader = data?.getReader();
        // Expo's stream neither ends nor hears the signal if the connection dropped before the first read.
        // Cancelling a broken stream only repeats the error that `read` has given.
        controller.signal.addEventListener('abort', () => Promise.allSettled([reader?.cancel()]));
        return await storeChunks(async () => {
            const chunk = (await reader?.read().catch((cause) => fail('cutOff', cause)))?.value;
            if (isOver()) fail('timeout');
            received += chunk?.length ?? 0;
            if (received > MAX_SOURCE_BYTES) throw new AppError('tooLarge');
            return chunk;
        });
    } catch (error) {
        stop();
        throw await diagnose(error, 'downloadFailed', received);
    } finally {
        clearTimeout(timer);
        cancelSignal.removeEventListener('abort', stop);
    }
}
