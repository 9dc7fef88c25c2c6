// Keeps History in step with what happened to its files elsewhere. It takes no lock, so a finding
// counts only if its entry has not changed since.
import { nameKey } from '../../utilities/fileNames';
import { isUnsaved } from '../../utilities/locations';
import { createObservable } from '../../utilities/observable';
import { createLane, createPacer } from '../../utilities/scheduling';
import { history } from '../history';
import { folderOf, inGroups, locate, stagingRoot } from './files';
import { lookForSent } from './handOver';
import { repair } from './writes';

// So that a check costs the same however long History is. The screen verifies the rows that it shows.
const MAX_LOOKUPS = 50;
const FIRST_ROWS = 10;

const oneCheckAtATime = createLane();

// Entry ids. Never stored: a folder that is out of reach says nothing about its files.
export const unavailable = createObservable(new Set());

const storedProblem = (entry) =>
    entry.fileExists && entry.folderUri ? (entry.isChanged ? 'fileChanged' : null) : 'fileMissing';

export const problemOf = (entry) =>
    unavailable.get().has(entry.id) ? 'folderUnavailable' : storedProblem(entry);

// `findings` are `{ entry, problem }`.
async function note(findings) {
    const news = findings.filter(
        ({ entry, problem }) => problem !== problemOf(entry) && history.find(entry.id) === entry,
    );
    if (news.length === 0) return;
    const ids = new Set(unavailable.get());
    const changes = new Map();
    for (const { entry, problem } of news) {
        ids[problem === 'folderUnavailable' ? 'add' : 'delete'](entry.id);
        if (problem === 'folderUnavailable' || problem === storedProblem(entry)) continue;
        changes.set(entry.id, {
            fileExists: problem !== 'fileMissing',
            isChanged: problem === 'fileChanged' || undefined,
        });
    }
    unavailable.set(ids);
    if (changes.size > 0) await history.changeEach(changes);
}

// Reads each file. Resolves to what `locate` found, with its entry.
export async function inspectAll(entries) {
    const findings = await inGroups(entries, async (entry) => ({ entry, ...(await locate(entry)) }));
    await note(findings);
    return findings;
}

export const inspect = async (entry) => (await inspectAll([entry]))[0];

export const verify = async (ids) => void (await inspectAll(ids.map(history.find).filter(Boolean)));

// Resolves to a function that says, from one listing, whether an entry's file is there. Null is out of reach.
async function listPresence(entries) {
    if (isUnsaved(entries[0])) {
        const ids = new Set(await stagingRoot.names());
        return (entry) => ids.has(entry.id);
    }
    const folder = folderOf(entries[0]);
    if (folder.send) {
        const kept = new Set(await folder.copies.names());
        const { sight, seen } = await lookForSent(entries, folder);
        return ({ assetId, keptAs, fileExists }) => {
            if (!assetId) return kept.has(keptAs);
            if (seen.has(assetId) || sight === 'all') return seen.has(assetId);
            return kept.has(keptAs) ? fileExists : null;
        };
    }
    const names = await folder.names();
    // Asked afterwards, since a card pulled out during the listing makes every file look deleted.
    if ((await folder.status()) !== 'ready') return () => null;
    const exact = new Set(names);
    let keys;
    return ({ fileName }) =>
        exact.has(fileName) || (keys ??= new Set(names.map(nameKey))).has(nameKey(fileName));
}

async function checkFolder(entries) {
    const isPresent = await listPresence(entries).catch(() => () => null);
    const pace = createPacer();
    const findings = [];
    const doubtful = [];
    for (const [index, entry] of entries.entries()) {
        const presence = isPresent(entry);
        const isInDoubt = presence !== null && presence !== entry.fileExists;
        if (isInDoubt && doubtful.length < MAX_LOOKUPS) doubtful.push(entry);
        else
            findings.push({
                entry,
                problem:
                    presence === null ? 'folderUnavailable' : presence ? storedProblem(entry) : 'fileMissing',
            });
        if (index % 200 === 0) await pace();
    }
    await note(findings);
    await inspectAll(doubtful);
}

export const check = () =>
    oneCheckAtATime(async () => {
        await history.loaded();
        await repair();
        const byFolder = new Map();
        for (const entry of history.get().entries) {
            if (!entry.folderUri || entry.isReplaced) continue;
            const key = isUnsaved(entry) ? stagingRoot.uri : entry.folderUri;
            if (!byFolder.has(key)) byFolder.set(key, []);
            byFolder.get(key).push(entry);
        }
        await Promise.all([...byFolder.values()].map(checkFolder));
        await inspectAll(
            history
                .get()
                .entries.slice(0, FIRST_ROWS)
                .filter((entry) => entry.fileExists && !unavailable.get().has(entry.id)),
        );
    });
