import axios from 'axios';

import { createContent } from '../../device/content';
import { AppError } from '../../utilities/errors';
import { DOWNLOAD_TIMEOUT_MS, MAX_SOURCE_BYTES } from '../../utilities/limits';
import { explain } from '../failures';

const isImageType = (contentType) => /^\s*image\//i.test(contentType ?? '');

async function download(url, cancelSignal) {
    const controller = new AbortController();
    let stoppedFor = null;
    let request = null;
    const stop = (kind) => {
        stoppedFor ??= kind;
        controller.abort();
    };
    const onCancel = () => stop('cancelled');
    cancelSignal?.addEventListener('abort', onCancel);
    // axios's own timeout reaches Android apps as a network error, and on iOS counts only idle time.
    const timer = setTimeout(() => stop('timeout'), DOWNLOAD_TIMEOUT_MS);
    try {
        return await axios.get(url, {
            responseType: 'arraybuffer',
            headers: { Accept: 'image/jpeg, image/png, image/webp, image/gif, image/heic, */*;q=0.1' },
            withCredentials: false,
            signal: controller.signal,
            // axios ignores maxContentLength on phones and in browsers.
            onDownloadProgress({ loaded, total = 0, event }) {
                request ??= event?.target;
                if (Math.max(loaded, total) <= MAX_SOURCE_BYTES) return;
                const isOtherType = request && !isImageType(request.getResponseHeader('content-type'));
                stop(isOtherType ? 'notImageLink' : 'tooLarge');
            },
        });
    } catch (cause) {
        const status = cause.response?.status;
        throw new AppError(stoppedFor ?? (status ? 'http' : 'offline'), { cause, status });
    } finally {
        clearTimeout(timer);
        cancelSignal?.removeEventListener('abort', onCancel);
    }
}

// The app's only use of the network. `content` is a temporary file on phones and a Blob in the browser.
export async function fetchImage(url, cancelSignal) {
    const { data, headers } = await download(url, cancelSignal);
    const mime = headers['content-type'];
    if (!isImageType(mime)) throw new AppError('notImageLink');
    const bytes = data?.byteLength ?? 0;
    if (bytes > MAX_SOURCE_BYTES) throw new AppError('tooLarge');
    if (bytes === 0) throw new AppError('unsupported');
    try {
        return { content: await createContent(new Uint8Array(data), 'download'), mime, bytes };
    } catch (error) {
        throw await explain(error, 'downloadFailed', bytes);
    }
}
