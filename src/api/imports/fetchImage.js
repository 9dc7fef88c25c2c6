import { create } from 'axios';

import { fetchAsStream, storeChunks } from '../../device/download';
import { AppError } from '../../utilities/errors';
import { DOWNLOAD_TIMEOUT_MS, MAX_SOURCE_BYTES } from '../../utilities/limits';
import { explain } from '../failures';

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

// The app's only use of the network. Resolves to content: a temporary file on phones, a Blob in the browser.
// The limits are kept here, since axios applies neither of its own to a streamed body on phones.
export async function fetchImage(url, cancelSignal) {
    const controller = new AbortController();
    const stop = () => controller.abort();
    const deadline = Date.now() + DOWNLOAD_TIMEOUT_MS;
    let isLate = false;
    const timer = setTimeout(() => {
        isLate = true;
        stop();
    }, DOWNLOAD_TIMEOUT_MS);
    cancelSignal.addEventListener('abort', stop);

    function failNetwork(cause) {
        const status = cause.response?.status;
        if (cancelSignal.aborted) throw new AppError('cancelled');
        if (isLate || Date.now() >= deadline) throw new AppError('timeout');
        throw new AppError(status ? 'http' : 'offline', { cause, status });
    }

    let received = 0;
    try {
        const fetchOptions = { stopSignal: controller.signal };
        const { data, headers } = await client.get(url, { fetchOptions }).catch(failNetwork);
        assertImage(headers);
        const reader = data?.getReader();
        // Expo's stream neither ends nor hears the signal if the connection dropped before the first read.
        controller.signal.addEventListener('abort', () => reader?.cancel().catch(() => {}));
        return await storeChunks(async () => {
            const chunk = (await reader?.read().catch(failNetwork))?.value;
            // Android holds the timer while the app is in the background, but bytes still arrive.
            if (controller.signal.aborted || Date.now() >= deadline) failNetwork({});
            received += chunk?.length ?? 0;
            if (received > MAX_SOURCE_BYTES) throw new AppError('tooLarge');
            return chunk;
        });
    } catch (error) {
        stop();
        throw await explain(error, 'downloadFailed', received);
    } finally {
        clearTimeout(timer);
        cancelSignal.removeEventListener('abort', stop);
    }
}
