import { File } from 'expo-file-system';
import { Album, Asset, Query } from 'expo-media-library';
import { Platform } from 'react-native';

import { AppError } from '../../utilities/errors';
import { DOCUMENTS_URI } from '../appFolders';
import { discard, hasRoomFor, namedCopy } from '../content';
import { mediaPermission } from './mediaPermission';
import { plainFolder } from './plainFolder';

const ALBUM_TITLE = 'Image Resizer';
// From Android 11 an app's own pictures need no permission, and the gallery follows file changes.
const hasScopedStorage = Platform.Version >= 30;

// Where the album is expected. Each save replaces this with the path the system reports.
const profileId = DOCUMENTS_URI.match(/\/user\/(\d+)\//)?.[1] ?? 0;
let albumUri = `file:///storage/emulated/${profileId}/Pictures/${encodeURIComponent(ALBUM_TITLE)}/`;
let knownAlbum = null;

export const galleryFolderUri = () => albumUri;

const rowsOf = (album) => new Query().album(album).exeForMetadata();
const rowNumber = ({ id }) => Number(id.split('/').pop());

// An album stops existing when its last picture is deleted.
const survivingAlbum = () =>
    knownAlbum?.getTitle().then(
        () => knownAlbum,
        () => null,
    );

// With no album a picture lands in DCIM, and Album.get matches a folder of that name anywhere.
// Album.create always writes under Pictures, so it makes the first save of a launch.
async function addToAlbum(fileUri) {
    const album = await survivingAlbum();
    if (album) return Asset.create(fileUri, album);
    knownAlbum = await Album.create(ALBUM_TITLE, [fileUri]);
    const newest = (await rowsOf(knownAlbum)).reduce((a, b) => (rowNumber(a) > rowNumber(b) ? a : b));
    return new Asset(newest.id);
}

// Looked up by name each time, because row numbers are reused after the gallery is rebuilt.
async function findAsset(fileUri) {
    const album = (await survivingAlbum()) ?? (await Album.get(ALBUM_TITLE));
    const path = decodeURIComponent(fileUri);
    const row = album && (await rowsOf(album)).find(({ filename }) => path.endsWith(`/${filename}`));
    const asset = row && new Asset(row.id);
    return asset && decodeURIComponent(await asset.getUri()) === path ? asset : null;
}

// Before Android 11 only the media library keeps the gallery in step, and it cannot rename.
const beforeScopedStorage = (folder) => ({
    ...mediaPermission({ writeOnly: false }),
    rename: undefined,
    isInGallery: async (name) => Boolean(await findAsset(folder().uriOf(name))),
    async remove(name) {
        const asset = await findAsset(folder().uriOf(name));
        await (asset ? asset.delete() : folder().remove(name));
    },
});

// Pictures/Image Resizer.
export function androidGallery(folderUri) {
    const folder = () => plainFolder(place.folderUri);

    async function put(content, name) {
        // A write that runs out of space leaves a hidden row that the app cannot reach.
        if (!(await hasRoomFor(2 * new File(content).size))) throw new AppError('noSpace');
        const { folder: scratch, copy } = await namedCopy(content, name);
        const asset = await addToAlbum(copy).finally(() => discard(scratch));
        const savedUri = await asset.getUri();
        const nameStart = savedUri.lastIndexOf('/') + 1;
        const savedName = decodeURIComponent(savedUri.slice(nameStart));
        place.folderUri = albumUri = savedUri.slice(0, nameStart);
        if (savedName === name) return;
        // The system dodged a file that the app cannot see, with a name like "photo (1).jpg".
        await place.remove(savedName);
        throw new AppError('nameTaken');
    }

    const place = {
        folderUri,
        folderName: `Pictures › ${ALBUM_TITLE}`,
        put,
        status: () => folder().status(),
        uriOf: (name) => folder().uriOf(name),
        names: () => folder().names(),
        open: (name) => folder().open(name),
        rename: (name, newName) => folder().rename(name, newName),
        // By path, since Asset.delete would show the system's confirmation for every file.
        remove: (name) => folder().remove(name),
        ...(hasScopedStorage ? {} : beforeScopedStorage(folder)),
    };
    return place;
}
