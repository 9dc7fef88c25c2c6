// Where History's entries are stored: the recent ones under one key, the older ones in pages.
// Changes that could not be written there wait in one more page, the patch, which wins at the next start.
import { newId } from '../../device/ids';
import keyValue from '../../device/keyValue';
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

// Which part holds each entry: the key or a page.
const partOf = new Map();
const changedParts = new Set();
const unstored = new Map();
let recentPart = KEY;
let hasPatch = false;

export function markChanged(entry) {
    if (!partOf.has(entry.id)) partOf.set(entry.id, recentPart);
    changedParts.add(partOf.get(entry.id));
    unstored.set(entry.id, entry);
}

// Resolves to `{ entries, isWhole }`, in no order.
export async function readEntries() {
    const [recent, { pages, hasUnread }] = await Promise.all([readStored(KEY, salvageEntries), readPages()]);
    const isWhole = !hasUnread && [recent, ...pages.values()].every((part) => part.isWhole);
    // A key that must be left alone is replaced by a new page for this launch.
    if (!recent.isWritable) recentPart = newId();
    const patch = pages.get(PATCH)?.value ?? [];
    hasPatch = pages.delete(PATCH);

    const pace = createPacer();
    const byId = new Map();
    for (const [part, { value, isWhole: isPartWhole }] of [[recentPart, recent], ...pages]) {
        if (!isPartWhole && pages.has(part)) changedParts.add(part);
        for (const entry of value) {
            // An interrupted move to a page leaves an entry in both parts.
            if (byId.has(entry.id)) {
                changedParts.add(part);
            } else {
                byId.set(entry.id, entry);
                partOf.set(entry.id, part);
            }
        }
        await pace();
    }
    for (const entry of patch) {
        byId.set(entry.id, entry);
        markChanged(entry);
    }
    return { entries: [...byId.values()], isWhole };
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
async function writeParts(list) {
    const entriesIn = (part) => list().filter((entry) => partOf.get(entry.id) === part);
    for (const page of [...changedParts].filter((part) => part !== KEY)) {
        await writePart(page, () => writePage(page, entriesIn(page)));
    }
    if (!changedParts.has(KEY)) return;
    const recent = entriesIn(KEY);
    const text = JSON.stringify(recent);
    if (text.length <= RECENT_CHARACTERS) return writePart(KEY, () => keyValue.setItem(KEY, text));
    const keepCount = Math.floor((recent.length * RECENT_CHARACTERS) / text.length / 4);
    for (let start = keepCount; start < recent.length; start += PAGE_LENGTH) {
        const page = newId();
        recent.slice(start, start + PAGE_LENGTH).forEach((entry) => partOf.set(entry.id, page));
        changedParts.add(page);
    }
    return writeParts(list);
}

const succeeds = (writing) =>
    writing.then(
        () => true,
        () => false,
    );

// `list()` gives the entries to keep. Resolves to whether every change so far will outlast the app.
export async function writeChanges(list) {
    const changes = [...unstored.values()];
    // A patch must never be older than the parts that it overrides.
    const isPatched = hasPatch && (await succeeds(writePage(PATCH, changes)));
    if (await succeeds(writeParts(list))) {
        changes.forEach((entry) => unstored.get(entry.id) === entry && unstored.delete(entry.id));
        hasPatch &&= !(await succeeds(writePage(PATCH, [])));
        return true;
    }
    reportStorageFailure();
    hasPatch = true;
    return isPatched || succeeds(writePage(PATCH, changes));
}

export async function removeUnread() {
    await removeUnreadPages();
    if (recentPart !== KEY) await keyValue.setItem(KEY, '[]');
}
