import { discard, withReader } from '../../device/content';
import { newId } from '../../device/ids';
import { assertSupported } from '../../device/renderer';
import { AppError } from '../../utilities/errors';
import { mimeOf } from '../../utilities/formats';
import { readHeader } from '../../utilities/images/inspect';
import { MAX_SOURCE_BYTES, MAX_SOURCE_PIXELS } from '../../utilities/limits';

async function inspect(file) {
    const header = await readHeader(file);
    assertSupported(header);
    const { width, height, type } = header;
    if (file.size > MAX_SOURCE_BYTES || width * height > MAX_SOURCE_PIXELS) throw new AppError('tooLarge');
    return { header, width, height, bytes: file.size, mime: mimeOf(type) };
}

// From the file's header alone. Content that is refused is discarded.
export async function toQueueItem(content, { name, origin, sourceUrl = null }) {
    try {
        const source = await withReader(content, inspect);
        return { id: newId(), content, name, origin, sourceUrl, ...source, status: 'queued', error: null };
    } catch (error) {
        await discard(content);
        throw error;
    }
}
