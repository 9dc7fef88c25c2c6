// Finding an entry's file, and telling it from any other.
import { fingerprint } from '../../device/content';
import { privateFolder } from '../../device/folders/privateFolder';
import { AppError } from '../../utilities/errors';
import { nameKey } from '../../utilities/fileNames';
import { isUnsaved } from '../../utilities/locations';
import { createLane, createPacer } from '../../utilities/scheduling';
import { locations } from '../locations';
import { withinTime } from '../timeLimit';

const GROUP_LENGTH = 32;
// A browser holds a whole file in memory to hash it.
const GROUP_BYTES = 64 * 1024 * 1024;

// Whatever changes a file runs in here, so that no two such operations interleave. Looking needs no lock.
export const locked = createLane();

// Each output waits in a folder of its own, named after its entry.
export const stagingRoot = privateFolder('unsaved');
export const stagingFor = (id) => privateFolder(`unsaved/${id}`);

export async function stagedContent(id) {
    const [name] = await stagingFor(id).names();
    return name ? stagingFor(id).open(name) : null;
}

export const folderOf = ({ folderUri }) => locations.folderAt(folderUri);

export const isHandedOver = (entry) => Boolean(entry.keptAs);

export const originalId = (entry) => entry.copyOf ?? entry.id;

export const isInFolder = (file, folder) => Boolean(file.folderUri) && folderOf(file).key === folder.key;

// Two routes to one folder lead to the same files.
export const isSameFile = (one, other) =>
    one.fileName.length === other.fileName.length &&
    nameKey(one.fileName) === nameKey(other.fileName) &&
    isInFolder(one, folderOf(other));

export async function hasSameBytes(content, { bytes, digest }) {
    const found = await withinTime(fingerprint(content));
    return found.bytes === bytes && found.digest === digest;
}

// Null only for a file that is really gone: to `open`, a folder out of reach looks empty.
export async function openFile(folder, name) {
    const content = await folder.open(name);
    if (content) return content;
    if ((await folder.status()) !== 'ready') throw new AppError('folderUnavailable');
    // The folder may have come back only just now.
    return folder.open(name);
}

const MISSING = { problem: 'fileMissing' };
const UNAVAILABLE = { problem: 'folderUnavailable' };

const judge = async (content, entry) => ({
    content,
    problem: (await hasSameBytes(content, entry)) ? null : 'fileChanged',
});

async function locateHandedOver(entry, folder) {
    const sight = entry.assetId ? await folder.sight() : 'none';
    const sent = sight !== 'none' && (await folder.openSent(entry.assetId));
    if (sent) return judge(sent, entry);
    if (sight === 'all') return MISSING;
    const copy = await folder.copies.open(entry.keptAs);
    if (copy) return { ...(await judge(copy, entry)), isCopy: true };
    return entry.assetId ? UNAVAILABLE : MISSING;
}

async function find(entry) {
    if (isUnsaved(entry)) {
        const content = await stagedContent(entry.id);
        return content ? judge(content, entry) : MISSING;
    }
    if (!entry.folderUri || entry.isReplaced) return MISSING;
    const folder = folderOf(entry);
    if (folder.send) return locateHandedOver(entry, folder);
    const content = await openFile(folder, entry.fileName);
    return content ? judge(content, entry) : MISSING;
}

// Resolves to `{ problem, content }`, where `problem` is null for the very file that the app wrote.
// `isCopy` says that only the app's copy of a handed-over picture could be seen.
export const locate = (entry) => find(entry).catch(() => UNAVAILABLE);

export function requireIntact({ problem, content }) {
    if (problem) throw new AppError(problem);
    return content;
}

// Like a map, a few at a time, with room for the screen to draw.
export async function inGroups(items, work) {
    const pace = createPacer();
    const results = [];
    while (results.length < items.length) {
        let bytes = 0;
        const group = items
            .slice(results.length, results.length + GROUP_LENGTH)
            .filter((item, index) => (bytes += item.bytes ?? 0) <= GROUP_BYTES || index === 0);
        results.push(...(await Promise.all(group.map(work))));
        await pace();
    }
    return results;
}
