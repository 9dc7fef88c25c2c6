import { newId } from '../device/ids';
import keyValue from '../device/keyValue';
import { createObservable } from '../utilities/observable';
import { salvageEntries } from '../utilities/records';
import { createLane } from '../utilities/scheduling';
import { readPages, writePage } from './historyPages';
import { readStored, reportStorageFailure } from './storedValue';

const KEY = 'history';
// At three bytes a character this is still far below the 2 MB at which Android cannot read a value
// back. It also keeps each write, and the first screen of History, as quick as with a short list.
const RECENT_CHARACTERS = 200_000;
const PAGE_LENGTH = 500;

const inOrder = createLane();
// Which part holds each entry: the `history` key or a page.
const partOf = new Map();
const changedParts = new Set();
let recentPart = KEY;

// Newest first.
export const entries = createObservable([]);

export const findEntry = (id) => entries.get().find((entry) => entry.id === id);

const entriesIn = (part) => entries.get().filter((entry) => partOf.get(entry.id) === part);

function absorb(parts) {
    const added = [];
    for (const [part, partEntries] of parts) {
        for (const entry of partEntries) {
            // An interrupted move to a page leaves an entry in both parts.
            if (partOf.has(entry.id)) {
                changedParts.add(part);
            } else {
                partOf.set(entry.id, part);
                added.push(entry);
            }
        }
    }
    entries.set(
        [...entries.get(), ...added].sort(
            (a, b) => (a.createdAt < b.createdAt) - (a.createdAt > b.createdAt),
        ),
    );
}

export async function loadRecentHistory() {
    const { value, isWritable } = await readStored(KEY, salvageEntries);
    // A key that must be left alone is replaced by a new page for this launch.
    if (!isWritable) recentPart = newId();
    absorb([[recentPart, value]]);
}

export async function loadOlderHistory() {
    absorb(await readPages());
}

function moveOldestToPages(recent, keepCount) {
    for (let start = keepCount; start < recent.length; start += PAGE_LENGTH) {
        const page = newId();
        recent.slice(start, start + PAGE_LENGTH).forEach((entry) => partOf.set(entry.id, page));
        changedParts.add(page);
    }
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
async function writeChanges() {
    for (const page of [...changedParts].filter((part) => part !== KEY)) {
        await writePart(page, () => writePage(page, entriesIn(page)));
    }
    if (!changedParts.has(KEY)) return;
    const recent = entriesIn(KEY);
    const text = JSON.stringify(recent);
    if (text.length <= RECENT_CHARACTERS) return writePart(KEY, () => keyValue.setItem(KEY, text));
    moveOldestToPages(recent, Math.floor((recent.length * RECENT_CHARACTERS) / text.length / 4));
    return writeChanges();
}

// Resolves to whether everything is stored. After a failure the list in memory stays in use.
export const storeHistory = () =>
    inOrder(writeChanges).then(
        () => true,
        () => {
            reportStorageFailure();
            return false;
        },
    );

export function addEntry(entry) {
    partOf.set(entry.id, recentPart);
    changedParts.add(recentPart);
    entries.set([entry, ...entries.get()]);
}

// `changesById` is a Map from an entry's id to the fields that change.
export function updateEntries(changesById) {
    changesById.forEach((_, id) => partOf.has(id) && changedParts.add(partOf.get(id)));
    entries.set(
        entries
            .get()
            .map((entry) => (changesById.has(entry.id) ? { ...entry, ...changesById.get(entry.id) } : entry)),
    );
    return storeHistory();
}

export const updateEntry = (id, changes) => updateEntries(new Map([[id, changes]]));

export function removeEntries(ids) {
    ids.filter((id) => partOf.has(id)).forEach((id) => {
        changedParts.add(partOf.get(id));
        partOf.delete(id);
    });
    entries.set(entries.get().filter((entry) => partOf.has(entry.id)));
    return storeHistory();
}
