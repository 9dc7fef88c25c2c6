// Finding an entry's file, and telling it from any other.
import { fingerprint } from '../../device/content';
import { privateFolder } from '../../device/folders/privateFolder';
import { AppError, orElse } from '../../utilities/errors';
import { isUnsaved } from '../../utilities/locations';
import { createLane, createPacer } from '../../utilities/scheduling';
import { locations } from '../locations';
import { withinTime } from '../timeLimit';

const GROUP_LENGTH = 32;
// A browser holds a whole file in memory to hash it.
const GROUP_BYTES = 64 * 1024 * 1024;

// Whatever changes a file runs in here, so that no two such operations interleave. Looking needs no lock.
export const locked = createLane();

// Until it is saved, an output is staged in app storage, in a folder named after its entry.
export const stagingFor = (id) => privateFolder(`unsaved/${id}`);

export async function stagedContent(id) {
    const [name] = await stagingFor(id).names();
    return name ? stagingFor(id).open(name) : null;
}

export const folderOf = ({ folderUri }) => locations.folderAt(folderUri);

// True also for two routes to one folder.
export const isSameFolder = (one, other) =>
    Boolean(one.folderUri && other.folderUri) && folderOf(one).key === folderOf(other).key;

// Resolves to a finding: `{ problem, content, print }`, where `problem` is null for the very file that the
// app wrote, or else 'fileChanged' or 'fileMissing'. Throws if the folder cannot tell.
//
// With `isCopy`, the content is only the app's copy of what went to Photos or Downloads. With `isOffloaded`
// there is no content, because the file is in iCloud; `mayFetch` lets it be downloaded.
export async function examine(file, { mayFetch, list = (folder) => folder.names() } = {}) {
    const found = isUnsaved(file)
        ? { content: await stagedContent(file.id) }
        : file.folderUri && (await folderOf(file).find(file, { mayFetch }));
    // To `find`, a folder out of reach looks empty. Its listing throws, or has the file if it is back.
    if (!found && file.folderUri && (await list(folderOf(file))).includes(file.fileName))
        throw new AppError('folderUnavailable');
    if (found?.isOffloaded) return { ...found, problem: null };
    if (!found?.content || found.isDeleted) return { isCopy: found?.isCopy, problem: 'fileMissing' };
    const print = await withinTime(fingerprint(found.content));
    const isIntact = print.bytes === file.bytes && print.digest === file.digest;
    return { ...found, print, problem: isIntact ? null : 'fileChanged' };
}

// The same, with the problem 'folderUnavailable' where that would throw.
export const locate = (file, options) =>
    examine(file, options).catch(orElse({ problem: 'folderUnavailable' }));

export function requireIntact({ problem, content }) {
    if (problem || !content) throw new AppError(problem ?? 'fileOffloaded');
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
        results.push(...(await Promise.all(group.map((item) => work(item)))));
        await pace();
    }
    return results;
}
