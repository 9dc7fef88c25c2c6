// The ways in. Each resolves to `{ items, refusals, overLimitCount }` and stores nothing.
//
// An item is `{ id, content, name, origin, sourceUrl, header, width, height, bytes, mime, status, error }`.
// Its content is the app's own copy, which the caller gives back to `discard`. A refusal is
// `{ name, error }`: one bad file costs only itself. Files beyond `room` are counted and not read.
import { discard } from '../../device/content';
import * as pickers from '../../device/gallery';
import { AppError } from '../../utilities/errors';
import { MAX_SOURCE_BYTES } from '../../utilities/limits';
import { nameFromLink } from '../../utilities/links';
import { createPacer } from '../../utilities/scheduling';
import { diagnose } from '../failures';
import { fetchImage } from './fetchImage';
import { toQueueItem } from './queueItem';

async function fromPicker(pick, origin, room, failureKind) {
    const files = await pick().catch(async (error) => {
        throw await diagnose(error, failureKind);
    });
    const outcome = { items: [], refusals: [], overLimitCount: 0 };
    const pace = createPacer();
    for (const file of files) {
        const name = file.name || 'image';
        const refuse = (error) => outcome.refusals.push({ name, error });
        if (outcome.items.length >= room) {
            outcome.overLimitCount += 1;
            await file.drop();
        } else if (file.bytes > MAX_SOURCE_BYTES) {
            refuse(new AppError('tooLarge'));
            await file.drop();
        } else {
            try {
                outcome.items.push(await toQueueItem(await file.take(), { name, origin }));
            } catch (error) {
                refuse(await diagnose(error, 'unreadable'));
            }
        }
        await pace();
    }
    return outcome;
}

export const imports = {
    hasFilePicker: pickers.hasFilePicker,
    askForGallery: pickers.askForGalleryOnce,
    isGalleryAllowed: pickers.isGalleryAllowed,

    fromGallery: (room) => fromPicker(pickers.pickFromGallery, 'gallery', room, 'pickFailed'),
    fromFiles: (room) => fromPicker(pickers.pickFiles, 'files', room, 'filePickFailed'),
    fromInterruptedPick: (room) => fromPicker(pickers.takeInterruptedPick, 'gallery', room, 'pickFailed'),

    // One file, so a refusal is thrown.
    async fromUrl(sourceUrl, cancelSignal) {
        const content = await fetchImage(sourceUrl, cancelSignal);
        const item = await toQueueItem(content, { name: nameFromLink(sourceUrl), origin: 'url', sourceUrl });
        return { items: [item], refusals: [], overLimitCount: 0 };
    },

    discard: (items) => Promise.all(items.map((item) => discard(item.content))),
};
