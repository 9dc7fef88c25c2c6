import { fingerprint } from '../device/content';
import { savePlaceAt } from '../device/locations';
import { privateFolder } from '../device/places/privateFolder';
import { AppError } from '../utilities/errors';
import { isUnsaved } from '../utilities/locations';

// Each output waits in its own folder, so waiting outputs never clash.
export const stagingRoot = privateFolder('unsaved');
export const stagingFor = (id) => privateFolder(`unsaved/${id}`);

export const placeAt = (folderUri) =>
    folderUri.startsWith(stagingRoot.folderUri)
        ? privateFolder(folderUri.slice('app:'.length))
        : savePlaceAt(folderUri);

// Null for an entry that names no folder.
export const placeOf = (entry) => (entry.folderUri ? placeAt(entry.folderUri) : null);

// How screens name a place that was chosen as `location`.
export const describePlace = (place, location) => ({
    location: place?.location ?? location,
    folderName: place?.folderName ?? null,
});

// The fields of an entry that say where its file is.
export const homeIn = (place, fileName, location) => ({
    fileName,
    fileUri: place.uriOf(fileName),
    folderUri: place.folderUri,
    ...describePlace(place, location),
    fileExists: true,
});

export async function hasSameBytes(content, { bytes, digest }) {
    const found = await fingerprint(content);
    return found.bytes === bytes && found.digest === digest;
}

// Its error has no kind, so that each caller words the failure as its own.
export async function putVerified(place, content, name, expected) {
    await place.put(content, name);
    const written = await place.open(name);
    if (!written || !(await hasSameBytes(written, expected))) throw new Error('The written file differs');
}

// The entry's file, or null when it is gone or its name now belongs to another file.
export async function findOwnFile(entry) {
    const place = placeOf(entry);
    if (!place) return null;
    if (!isUnsaved(entry) && (await place.status()) !== 'ready') throw new AppError('folderUnavailable');
    const content = await place.open(entry.fileName);
    return content && (await hasSameBytes(content, entry)) ? content : null;
}
