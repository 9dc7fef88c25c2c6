import { Album, Asset, Query } from 'expo-media-library';
import { Platform } from 'react-native';

import { AppError } from '../../utilities/errors';
import { DOCUMENTS_URI } from '../appFolders';
import { discard, fingerprint, hasRoomFor, namedCopy } from '../content';
import { androidFolderKey } from './androidPickedFolder';
import { mediaPermission } from './mediaPermission';
import { plainFolder } from './plainFolder';

const ALBUM_TITLE = 'Image Resizer';
// From Android 11 an app's own pictures need no permission, and the gallery follows file changes.
const hasScopedStorage = Platform.Version >= 30;

// Where the album is expected. Each save replaces this with the path the system reports.
const profileId = DOCUMENTS_URI.match(/\/user\/(\d+)\//)?.[1] ?? 0;
let albumUri = `file:///storage/emulated/${profileId}/Pictures/${encodeURIComponent(ALBUM_TITLE)}/`;
let knownAlbum = null;
let knownRows = null;

export const galleryFolderUri = () => albumUri;

const rowsOf = (album) => new Query().album(album).exeForMetadata();
const rowNumber = ({ id }) => Number(id.split('/').pop());

// The system dodges a file that the app cannot see with a name like "photo (1).jpg".
const isDodgeOf = (given, name) => given !== name && given.replace(/ \(\d+\)(?=\.\w+$)/, '') === name;

// An album stops existing when its last picture is deleted.
const survivingAlbum = () =>
    knownAlbum?.getTitle().then(
        () => knownAlbum,
        () => null,
    );

// With no album a picture lands in DCIM, and Album.get matches a folder of that name anywhere.
// Album.create always writes under Pictures, so it makes the first save of a launch.
async function addToAlbum(fileUri, name) {
    const album = await survivingAlbum();
    if (album) return Asset.create(fileUri, album);
    knownAlbum = await Album.create(ALBUM_TITLE, [fileUri]);
    // It does not say which row is new, and the scanner reuses the row of a file that was deleted.
    const rows = (await rowsOf(knownAlbum)).sort((a, b) => rowNumber(b) - rowNumber(a));
    const row =
        rows.find(({ filename }) => filename === name) ??
        rows.find(({ filename }) => isDodgeOf(filename, name));
    return new Asset(row.id);
}

async function readRows() {
    const album = (await survivingAlbum()) ?? (await Album.get(ALBUM_TITLE));
    return new Map(album ? (await rowsOf(album)).map(({ filename, id }) => [filename, id]) : []);
}

// The album's rows are read once and reused. Each hit is checked, because row numbers are reused
// after the gallery is rebuilt, and a miss reads them again.
async function findAsset(name, fileUri) {
    async function lookIn(rows) {
        const id = (await rows).get(name);
        const asset = id && new Asset(id);
        return asset && decodeURIComponent(await asset.getUri()) === decodeURIComponent(fileUri)
            ? asset
            : null;
    }
    const known = knownRows && (await lookIn(knownRows).catch(() => null));
    return known ?? lookIn((knownRows = readRows()));
}

// Before Android 11 only the media library keeps the gallery in step, and it cannot rename.
const beforeScopedStorage = (folder) => ({
    ...mediaPermission({ writeOnly: false }),
    rename: undefined,
    async remove(name) {
        const asset = await findAsset(name, folder.uriOf(name));
        await (asset ? asset.delete() : folder.remove(name));
    },
});

// Resolves to the folder that the system really used.
async function put(content, name) {
    // A write that runs out of space leaves a hidden row that the app cannot reach.
    if (!(await hasRoomFor(2 * (await fingerprint(content)).bytes))) throw new AppError('noSpace');
    const { folder: scratch, copy } = await namedCopy(content, name);
    const asset = await addToAlbum(copy, name).finally(() => discard(scratch));
    const savedUri = await asset.getUri();
    const nameStart = savedUri.lastIndexOf('/') + 1;
    const savedName = decodeURIComponent(savedUri.slice(nameStart));
    albumUri = savedUri.slice(0, nameStart);
    if (savedName === name) return albumUri;
    await androidGallery(albumUri).remove(savedName);
    throw new AppError('nameTaken');
}

// Pictures/Image Resizer. It removes by path, since Asset.delete asks for every file from Android 11.
export function androidGallery(uri) {
    const folder = plainFolder(uri);
    return {
        ...folder,
        uri,
        key: androidFolderKey('primary', `Pictures/${ALBUM_TITLE}`),
        name: `Pictures › ${ALBUM_TITLE}`,
        status: async () => 'ready',
        put,
        dodgesOf: async (name) => (await folder.names()).filter((given) => isDodgeOf(given, name)),
        ...(hasScopedStorage ? {} : beforeScopedStorage(folder)),
    };
}
