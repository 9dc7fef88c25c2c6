import { privateFolder } from '../folders/privateFolder';
import { download } from './download';

export const keptCopies = privateFolder('downloads');

// For a browser with no folder picker. It cannot look at a download, so the app's copy stands in for it.
export const downloadsFolder = {
    uri: keptCopies.uri,
    key: keptCopies.uri,
    uriOf: keptCopies.uriOf,
    location: 'downloads',
    keepsOwnNames: true,
    status: async () => 'ready',
    async put(content, { id, format, fileName, keptAs = `${id}.${format}` }) {
        await keptCopies.put(content, keptAs);
        download(content, fileName);
        return { keptAs };
    },
    async find({ keptAs }) {
        const content = keptAs && (await keptCopies.open(keptAs));
        return content ? { content, isCopy: true } : null;
    },
    async names(entries = []) {
        const kept = new Set(await keptCopies.names());
        return entries.filter((entry) => kept.has(entry.keptAs)).map((entry) => entry.fileName);
    },
};
