// Keeps History in step with what happened to its files elsewhere. Of what it finds, only `fileExists`
// is stored, and no change to a file relies on that.
import { readBytes } from '../../device/content';
import { orElse } from '../../utilities/errors';
import { nameKey } from '../../utilities/fileNames';
import { readHeader } from '../../utilities/images/inspect';
import { MAX_SOURCE_BYTES } from '../../utilities/limits';
import { isUnsaved } from '../../utilities/locations';
import { createObservable } from '../../utilities/observable';
import { createLane, createPacer } from '../../utilities/scheduling';
import { history } from '../history';
import { settle } from './attempts';
import { folderOf, inGroups, locate, locked } from './files';
import { belongsToAnother } from './names';

const NOTED_AT_ONCE = 1000;
const FOLDER_AWAY = { problem: 'folderUnavailable' };

const oneCheckAtATime = createLane();
// By entry: `{ problem, asNow }`. A changed entry is another object, so nothing here outlives a change.
const lastSeen = new WeakMap();
// Counts up whenever something was seen to differ.
export const news = createObservable(0);

export const problemOf = (entry) =>
    lastSeen.get(entry)?.problem ??
    (isUnsaved(entry) || (entry.fileExists && entry.folderUri) ? null : 'fileMissing');

// The entry, with the size and digest that its file has now.
export const asNow = (entry) => lastSeen.get(entry)?.asNow ?? entry;

// Takes pairs of an entry and what was seen of it. No lock is held, so an entry that has changed is skipped.
async function note(pairs) {
    const isNew = ([entry, seen]) =>
        seen.problem !== problemOf(entry) || (seen.asNow ?? entry).digest !== asNow(entry).digest;
    const fresh = pairs.filter(([entry]) => history.find(entry.id) === entry).filter(isNew);
    const changes = new Map();
    for (const [entry, { problem }] of fresh) {
        const fileExists = problem === 'folderUnavailable' ? entry.fileExists : problem !== 'fileMissing';
        if (fileExists !== entry.fileExists) changes.set(entry.id, { fileExists });
    }
    const storing = changes.size > 0 && history.changeEach(changes);
    for (const [{ id }, seen] of fresh) lastSeen.set(history.find(id), seen);
    if (fresh.length > 0) news.set(news.get() + 1);
    await storing;
}

async function measureChanged(entry, { content, print }) {
    if (print.bytes > MAX_SOURCE_BYTES) return { ...entry, ...print };
    const bytes = await readBytes(content);
    const { width, height } = await readHeader({
        size: bytes.length,
        read: (offset, length) => bytes.subarray(offset, offset + length),
    });
    return { ...entry, ...print, ...(width > 0 && { width, height }) };
}

// Reads each file, and resolves to its finding with its `entry`. A folder is listed once at most.
export async function inspectAll(entries, { mayFetch } = {}) {
    const listings = new Map();
    const list = (folder) => listings.get(folder) ?? listings.set(folder, folder.names()).get(folder);
    const findings = await inGroups(entries, async (entry) => {
        const found = await locate(entry, { mayFetch, list });
        if (isUnsaved(entry) || !found.print) return { entry, ...found };
        if (belongsToAnother(entry, found.print.digest)) return { entry, problem: 'fileMissing' };
        const changed = found.problem && (await measureChanged(entry, found).catch(orElse(null)));
        return { entry, ...found, asNow: changed };
    });
    const saved = findings.filter(({ entry }) => !isUnsaved(entry));
    await note(saved.map((found) => [found.entry, { problem: found.problem, asNow: found.asNow }]));
    return findings;
}

export const inspect = async (entry, options) => (await inspectAll([entry], options))[0];

// For the rows on screen, since only reading a file shows an edit. `check` covers those that are out of reach.
export const readRows = (ids) =>
    oneCheckAtATime(() => inspectAll(ids.map(history.find).filter((entry) => entry && !problemOf(entry))));

// One listing says which files are there. A file that is listed though it had a problem is read.
async function checkFolder(entries) {
    const names = await folderOf(entries[0]).names(entries).catch(orElse(null));
    const exact = new Set(names);
    let keys;
    const isListed = (name) => exact.has(name) || (keys ??= new Set(names.map(nameKey))).has(nameKey(name));

    const pace = createPacer();
    for (let start = 0; start < entries.length; start += NOTED_AT_ONCE) {
        const pairs = [];
        const doubtful = [];
        for (const entry of entries.slice(start, start + NOTED_AT_ONCE)) {
            if (!names) pairs.push([entry, FOLDER_AWAY]);
            else if (!isListed(entry.fileName)) pairs.push([entry, { problem: 'fileMissing' }]);
            else if (lastSeen.get(entry) === FOLDER_AWAY && entry.fileExists)
                pairs.push([entry, { problem: null }]);
            else if (problemOf(entry)) doubtful.push(entry);
        }
        await note(pairs);
        await inspectAll(doubtful);
        await pace();
    }
}

export const check = () =>
    oneCheckAtATime(async () => {
        await history.loaded();
        const saved = () => history.list().filter((entry) => !isUnsaved(entry) && entry.folderUri);
        // An interrupted rename, whose folder was out of reach at start-up.
        for (const { id } of saved().filter((entry) => entry.attempt))
            await locked(() => settle(id)).catch(orElse());

        const byFolder = new Map();
        for (const entry of saved()) {
            if (!byFolder.has(entry.folderUri)) byFolder.set(entry.folderUri, []);
            byFolder.get(entry.folderUri).push(entry);
        }
        await Promise.all([...byFolder.values()].map(checkFolder));
    });
