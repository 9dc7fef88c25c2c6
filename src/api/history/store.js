// History is stored in parts: the recent entries under one key, the older ones in pages. Changes that
// could not be written there wait in one more page, the patch, which wins at the next start.
import { newId } from '../../device/ids';
import keyValue from '../../device/keyValue';
import { orElse } from '../../utilities/errors';
import { isUnsaved } from '../../utilities/locations';
import { salvageEntries } from '../../utilities/records';
import { createPacer } from '../../utilities/scheduling';
import { readStored, reportStorageFailure } from '../storage';
import { readPages, removeUnreadPages, writePage } from './pages';

const KEY = 'history';
const PATCH = 'patch';
// At three bytes a character this is still far below the 2 MB at which Android cannot read a value
// back. It also keeps each write as quick as with a short list.
const RECENT_CHARACTERS = 200_000;
const PAGE_LENGTH = 500;

// Each part's entries by id, oldest first, and the part that holds each id.
const parts = new Map();
const partOf = new Map();
const changedParts = new Set();
// What the patch would hold, by id.
const unstored = new Map();
// Also those that were read as removed: the patch marks them so, and format 2 did in every part.
export const removedIds = new Set();
let recentPart = KEY;
let hasPatch = false;

export const newestFirst = (a, b) => (a.createdAt < b.createdAt) - (a.createdAt > b.createdAt);

const entriesIn = (part) => [...(parts.get(part)?.values() ?? [])].reverse().sort(newestFirst);
const held = (id) => parts.get(partOf.get(id))?.get(id);

function place(entry, part) {
    partOf.set(entry.id, part);
    parts.set(part, (parts.get(part) ?? new Map()).set(entry.id, entry));
}

function takeOut(id) {
    if (parts.get(partOf.get(id))?.delete(id)) changedParts.add(partOf.get(id));
}

// A new or changed entry, for the next write.
export function hold(entry) {
    place(entry, partOf.get(entry.id) ?? recentPart);
    changedParts.add(partOf.get(entry.id));
    unstored.set(entry.id, entry);
}

export function letGo(entry) {
    takeOut(entry.id);
    removedIds.add(entry.id);
    unstored.set(entry.id, { ...entry, isRemoved: true });
}

// An entry can be in two parts: after an interrupted move to a page, or when it was saved during a launch
// that could not read its part. The first counts, unless only the second is saved.
function placeRead(entry, part) {
    const earlier = held(entry.id);
    if (entry.isRemoved) letGo(entry);
    if (entry.isRemoved || (earlier && (isUnsaved(entry) || !isUnsaved(earlier)))) {
        changedParts.add(part);
    } else {
        takeOut(entry.id);
        place(entry, part);
    }
}

// Resolves to `{ entries, isWhole }`.
export async function readEntries() {
    const [recent, { pages, hasUnread }] = await Promise.all([readStored(KEY, salvageEntries), readPages()]);
    const isWhole = !hasUnread && [recent, ...pages.values()].every((part) => part.isWhole);
    // A key that must be left alone is replaced by a new page for this launch.
    if (!recent.isWritable) recentPart = newId();
    const patch = pages.get(PATCH)?.value ?? [];
    hasPatch = pages.delete(PATCH);

    const pace = createPacer();
    for (const [part, read] of [[recentPart, recent], ...pages]) {
        if (!read.isWhole && pages.has(part)) changedParts.add(part);
        read.value.reverse().forEach((entry) => placeRead(entry, part));
        await pace();
    }
    patch.forEach((entry) => (entry.isRemoved ? letGo(entry) : hold(entry)));
    return { entries: [...parts.keys()].flatMap(entriesIn), isWhole };
}

async function writePart(part, write) {
    changedParts.delete(part);
    try {
        await write();
    } catch (error) {
        changedParts.add(part);
        throw error;
    }
}

// Pages go first: an entry leaves the key only once its page is safe.
async function writeParts() {
    for (const page of [...changedParts].filter((part) => part !== KEY))
        await writePart(page, () => writePage(page, entriesIn(page)));
    if (!changedParts.has(KEY)) return;
    const recent = entriesIn(KEY);
    const text = JSON.stringify(recent);
    if (text.length <= RECENT_CHARACTERS) return writePart(KEY, () => keyValue.setItem(KEY, text));
    const keepCount = Math.floor((recent.length * RECENT_CHARACTERS) / text.length / 4);
    for (let start = keepCount; start < recent.length; start += PAGE_LENGTH) {
        const page = newId();
        for (const entry of recent.slice(start, start + PAGE_LENGTH).reverse()) {
            takeOut(entry.id);
            place(entry, page);
        }
        changedParts.add(page);
    }
    return writeParts();
}

const succeeds = (writing) => writing.then(() => true, orElse(false));

// Resolves to whether every change so far will outlast the app.
export async function writeChanges() {
    const changes = [...unstored.values()];
    // A patch must never be older than the parts that it overrides.
    const isPatched = hasPatch && (await succeeds(writePage(PATCH, changes)));
    if (await succeeds(writeParts())) {
        changes.forEach((entry) => unstored.get(entry.id) === entry && unstored.delete(entry.id));
        hasPatch &&= !(await succeeds(writePage(PATCH, [])));
        return isPatched || !hasPatch;
    }
    reportStorageFailure();
    hasPatch = true;
    return isPatched || succeeds(writePage(PATCH, changes));
}

export async function removeUnread() {
    await removeUnreadPages();
    if (recentPart !== KEY) await keyValue.setItem(KEY, '[]');
}
