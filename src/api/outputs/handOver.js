// Photos and Downloads take a picture and keep it out of the app's hands. The app keeps a copy, under
// the name in the entry's `keptAs`, for as long as it cannot see the picture there.
import { isUnsaved } from '../../utilities/locations';
import { history } from '../history';
import { locations } from '../locations';
import { folderOf, hasSameBytes, inGroups } from './files';

const CLOCK_SLACK_MS = 2000;

const copyName = ({ id, format }) => `${id}.${format}`;

// Resolves to the entry's fields for the sent picture.
export async function handOver(entry, content, folder, fileName) {
    const keptAs = entry.keptAs ?? copyName(entry);
    if (!(await folder.copies.open(keptAs))) await folder.copies.put(content, keptAs);

    return { keptAs, assetId: await folder.send(content, fileName) };
}

// The fields for an interrupted write that turns out to have gone through, or null. Where the app
// cannot look, the output stays unsaved: a second picture beats a lost one.
export async function findSent(entry, write) {
    const folder = folderOf(write);
    if (!isUnsaved(entry)) {
        // Format 1 renamed the copy along with its entry.
        const isRenamed =
            entry.keptAs &&
            !(await folder.copies.open(entry.keptAs)) &&
            (await folder.copies.open(write.fileName));
        return isRenamed ? { keptAs: write.fileName, assetId: entry.assetId } : null;
    }
    if (!write.startedAt || (await folder.sight()) === 'none') return null;
    const known = new Set(history.records().map(({ assetId }) => assetId));
    const rows = await folder.listSent([entry]);
    for (const { id, modificationTime } of rows.sort((a, b) => b.modificationTime - a.modificationTime)) {
        if (known.has(id) || modificationTime < write.startedAt - CLOCK_SLACK_MS) continue;
        const content = await folder.openSent(id);
        if (content && (await hasSameBytes(content, entry))) return { keptAs: copyName(entry), assetId: id };
    }
    return null;
}

// Resolves to `{ sight, seen }`: how much the app may see, and which of these entries' pictures it does.
export async function lookForSent(entries, folder) {
    const sent = entries.filter((entry) => entry.assetId);
    const sight = sent.length > 0 ? await folder.sight() : 'none';
    const rows = sight === 'none' ? [] : await folder.listSent(sent);
    return { sight, seen: new Set(rows.map(({ id }) => id)) };
}

// Drops the copies of pictures that can be seen, and those that no entry needs. It takes no lock: the
// entries are read after the listing, so each listed copy's entry is among them.
export async function dropCopies(onlyOf) {
    const folder = locations.receivingFolder();
    const names = new Set(await folder?.copies.names());
    if (names.size === 0 || !(await history.store())) return;
    const { entries, isWhole } = history.get();
    const keeping = entries.filter(
        (entry) => names.has(entry.keptAs) && (onlyOf?.includes(entry.id) ?? true),
    );
    const { seen } = await lookForSent(keeping, folder);
    const spare = keeping
        .filter(({ assetId, isChanged }) => seen.has(assetId) || (assetId && isChanged))
        .map((entry) => entry.keptAs);
    for (const entry of entries) {
        names.delete(isUnsaved(entry) ? copyName(entry) : entry.keptAs);
        entry.writes?.forEach((write) => names.delete(write.fileName));
    }
    await inGroups([...spare, ...(isWhole ? names : [])], (name) => folder.copies.remove(name));
}
