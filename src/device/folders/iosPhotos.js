// The Photos library, behind the same methods as a folder. A picture there is known by its `assetId`.
// The app keeps a copy, named in the entry's `keptAs`, until it has read the picture back from Photos.
import { Asset, AssetField, getPermissionsAsync, Query, requestPermissionsAsync } from 'expo-media-library';

import { AppError, orElse, toAppError } from '../../utilities/errors';
import { discard, exists, fingerprint, namedCopy } from '../content';
import { mediaPermission } from './mediaPermission';
import { privateFolder } from './privateFolder';

export const keptCopies = privateFolder('photos');

const distinct = (entries, side) => [...new Set(entries.map((entry) => entry[side]))];

// 'all', 'limited' or 'none'. Adding a picture needs none of it.
async function photosAccess() {
    const { granted, accessPrivileges } = await getPermissionsAsync(false);
    return granted ? accessPrivileges : 'none';
}

// Null for a picture that is deleted, or hidden by limited access. Only `getUri` uses the network.
async function findInPhotos(assetId, mayFetch) {
    const asset = new Asset(assetId);
    const isOffloaded = await asset
        .getIsInCloud()
        .catch((error) => (/Asset not found/.test(error.message) ? null : Promise.reject(error)));
    if (isOffloaded === null) return null;
    if (!isOffloaded) return { content: await asset.getUri() };
    const content = mayFetch && (await asset.getUri().catch(orElse(null)));
    return content ? { content } : { isOffloaded };
}

// The size and digest of what Photos gives back, or null if the app cannot read it.
async function readBack(assetId) {
    const found = (await photosAccess()) !== 'none' && (await findInPhotos(assetId));
    return found?.content ? fingerprint(found.content) : null;
}

async function addToPhotos(content, fileName) {
    const { folder, copy } = await namedCopy(content, fileName);
    try {
        return (await Asset.create(copy)).id;
    } catch (error) {
        throw toAppError(error, fileName.endsWith('.webp') ? 'photosRejected' : 'saveFailed');
    } finally {
        await discard(folder);
    }
}

export const iosPhotos = {
    uri: keptCopies.uri,
    key: keptCopies.uri,
    uriOf: keptCopies.uriOf,
    name: 'Photos',
    keepsOwnNames: true,
    ...mediaPermission({ writeOnly: true }),
    askToRead: () => requestPermissionsAsync(false),

    // Photos may store other bytes than it was given, so the entry takes the digest that was read back.
    async put(content, { id, format, fileName }) {
        const keptAs = `${id}.${format}`;
        await keptCopies.put(content, keptAs);
        const assetId = await addToPhotos(content, fileName);
        const print = await readBack(assetId).catch(orElse(null));
        if (print) await keptCopies.remove(keptAs).catch(orElse());
        return { assetId, keptAs, ...print };
    },

    async find({ assetId, keptAs }, { mayFetch } = {}) {
        if (!assetId) return null;
        const access = await photosAccess();
        const found = access !== 'none' && (await findInPhotos(assetId, mayFetch));
        if (found?.content && (await exists(found.content))) return found;

        const isDeleted = access === 'all' && !found;
        const content = keptAs && (await keptCopies.open(keptAs));
        if (content) return { content, isCopy: true, isDeleted };
        if (isDeleted || found?.isOffloaded) return { ...found, isDeleted };
        throw new AppError('folderUnavailable');
    },

    // The names of those `entries` that are not known to be deleted, which takes full access.
    async names(entries = []) {
        if (entries.length === 0 || (await photosAccess()) !== 'all')
            return entries.map((entry) => entry.fileName);
        const rows = await new Query()
            .within(AssetField.WIDTH, distinct(entries, 'width'))
            .within(AssetField.HEIGHT, distinct(entries, 'height'))
            .exeForMetadata();
        const listed = new Set(rows.map(({ id }) => id));
        const names = [];
        for (const { assetId, fileName, fileExists } of entries) {
            // The query leaves out pictures that were hidden or cropped.
            if (listed.has(assetId) || (fileExists && (await findInPhotos(assetId)))) names.push(fileName);
        }
        return names;
    },

    // Those `entries` whose kept copy Photos now gives back as it is.
    async readBackAll(entries) {
        const confirmed = [];
        for (const entry of (await photosAccess()) === 'none' ? [] : entries) {
            const print = await readBack(entry.assetId).catch(orElse(null));
            if (print?.digest === entry.digest) confirmed.push(entry);
        }
        return confirmed;
    },

    // One call, so that iOS confirms once.
    removeTogether: (entries) => Asset.delete(entries.map(({ assetId }) => new Asset(assetId))),
};
