import { File, FileMode } from 'expo-file-system';

import { createPacer } from '../utilities/scheduling';
import { createContent, discard } from './content';

const WRITE_BYTES = 512 * 1024;

// For axios's fetch adapter. It judges by React Native's own Request and Response, so it would send
// cookies, let go of the signal at the headers, and look for the body in `stream()`.
export async function fetchAsStream(request, { stopSignal }) {
    // The system's HTTP cache would give a stale image, and keep the link.
    request.headers.set('Cache-Control', 'no-cache, no-store');
    const response = await fetch(request, { credentials: 'omit', signal: stopSignal });
    return Object.assign(response, { stream: () => response.body });
}

// Content made of the bytes that `nextChunk()` resolves to, until it gives none. Writes block, so each is small.
export async function storeChunks(nextChunk) {
    const content = await createContent(new Uint8Array(0), 'download');
    const pace = createPacer();
    let handle = null;
    try {
        handle = new File(content).open(FileMode.WriteOnly);
        for (let chunk = await nextChunk(); chunk; chunk = await nextChunk()) {
            for (let start = 0; start < chunk.length; start += WRITE_BYTES) {
                handle.writeBytes(chunk.slice(start, start + WRITE_BYTES));
                await pace();
            }
        }
        return content;
    } catch (error) {
        await discard(content);
        throw error;
    } finally {
        handle?.close();
    }
}
