// Before a file is written or renamed, its entry notes the new name as a "stray": a place where a
// whole or partial copy may turn up. Settling strays is both the clean-up after a failed write and
// the repair after the app was killed.
import { readBytes } from '../device/content';
import { isUnsaved, UNSAVED } from '../utilities/locations';
import { entries, findEntry, storeHistory, updateEntry } from './history';
import { findOwnFile, hasSameBytes, homeIn, placeAt, stagingFor } from './places';

export const straysOf = (entry) => entry.strays ?? [];

// The `strays` field with `remove` taken out and `add` put in; an empty one is not stored.
function changedStrays(id, { add, remove }) {
    const strays = [...straysOf(findEntry(id)).filter((stray) => stray !== remove), ...(add ? [add] : [])];
    return { strays: strays.length > 0 ? strays : undefined };
}

async function isBeginningOf(part, whole) {
    const [partBytes, wholeBytes] = await Promise.all([readBytes(part), readBytes(whole)]);
    return partBytes.length < wholeBytes.length && partBytes.every((byte, at) => byte === wholeBytes[at]);
}

// Makes the stray the entry's file. The staged copy goes only once that is stored.
export async function adoptStray(id, stray, place, { leftBehind, ...fields } = {}) {
    const wasUnsaved = isUnsaved(findEntry(id));
    const isStored = await updateEntry(id, {
        ...homeIn(place, stray.fileName, stray.location),
        ...(stray.location === UNSAVED ? {} : { saveError: undefined }),
        ...changedStrays(id, { remove: stray, add: leftBehind }),
        ...fields,
    });
    // A staged copy that stays is dropped at the next start.
    if (isStored && wasUnsaved && stray.location !== UNSAVED)
        await stagingFor(id)
            .removeAll()
            .catch(() => {});
}

async function settleStray(id, stray) {
    const place = placeAt(stray.folderUri);
    if ((await place.status()) !== 'ready') return;
    const entry = findEntry(id);
    const content = await place.open(stray.fileName);
    const own = content && (await findOwnFile(entry));

    if (content && (await hasSameBytes(content, entry))) {
        const wasSave = isUnsaved(entry) && stray.location !== UNSAVED;
        const finishesSave = wasSave && (!place.isInGallery || (await place.isInGallery(stray.fileName)));
        if (!own || finishesSave) return adoptStray(id, stray, place);
        // A spare copy, which may be the one that stored History still points at.
        if (!(await storeHistory())) return;
        await place.remove(stray.fileName);
    } else if (own && (await isBeginningOf(content, own))) {
        await place.remove(stray.fileName);
    }
    // Anything else under that name is not the app's.
    await updateEntry(id, changedStrays(id, { remove: stray }));
}

// A stray that cannot be settled now stays on its entry for the next time.
export async function settleStrays(id) {
    for (const stray of straysOf(findEntry(id))) await settleStray(id, stray).catch(() => {});
}

export async function settleAllStrays() {
    for (const entry of entries.get()) if (entry.strays) await settleStrays(entry.id);
}

// Runs `write` with the stray on record. After a failure nothing partial stays, and the
// failure is passed on unless the write turns out to have gone through.
export async function withStray(id, stray, write) {
    await updateEntry(id, changedStrays(id, { add: stray }));
    try {
        await write();
    } catch (error) {
        // That name is another file's, even if the bytes are the same.
        if (error.kind === 'nameTaken') await updateEntry(id, changedStrays(id, { remove: stray }));
        else await settleStrays(id);
        const { folderUri, fileName } = findEntry(id);
        if (folderUri !== stray.folderUri || fileName !== stray.fileName) throw error;
    }
}
