import { discard, withReader } from '../../device/content';
import { newId } from '../../device/ids';
import { AppError, toAppError } from '../../utilities/errors';
import { mimeOf } from '../../utilities/formats';
import { readHeader } from '../../utilities/images/inspect';
import { MAX_SOURCE_BYTES, MAX_SOURCE_PIXELS } from '../../utilities/limits';
import { createPacer } from '../../utilities/scheduling';

export {
    askForGalleryOnce,
    isGalleryAllowed,
    pickFromGallery,
    takeInterruptedPick,
} from '../../device/gallery';

export { fetchImage } from './fetchImage';

async function inspectSource(file) {
    const header = await readHeader(file);
    if (file.size > MAX_SOURCE_BYTES || header.width * header.height > MAX_SOURCE_PIXELS) {
        throw new AppError('tooLarge');
    }
    return {
        header,
        bytes: file.size,
        width: header.width,
        height: header.height,
        mime: mimeOf(header.type),
    };
}

export const discardSources = (items) => Promise.all(items.map((item) => discard(item.content)));

// Turns picked or downloaded files into queue items, from their headers alone. One bad file costs only itself.
export async function importFiles(files, freeSlots) {
    const outcome = { items: [], refusals: [], isOverLimit: false };
    const pace = createPacer();
    for (const file of files) {
        const { content, sourceUrl = null } = file;
        const name = file.name || 'image';
        try {
            if (outcome.items.length >= freeSlots) throw new AppError('queueFull');
            const source = await withReader(content, inspectSource);
            const origin = sourceUrl ? 'url' : 'gallery';
            outcome.items.push({
                id: newId(),
                content,
                name,
                origin,
                sourceUrl,
                ...source,
                status: 'queued',
                error: null,
            });
        } catch (error) {
            if (error.kind === 'queueFull') outcome.isOverLimit = true;
            else outcome.refusals.push({ name, error: toAppError(error, 'unreadable') });
            await discard(content);
        }
        await pace();
    }
    return outcome;
}
