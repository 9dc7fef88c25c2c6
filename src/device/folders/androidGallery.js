import { Album, Asset, Query } from 'expo-media-library';
import { Platform } from 'react-native';

import { AppError, orElse } from '../../utilities/errors';
import { twice } from '../../utilities/scheduling';
import { DOCUMENTS_URI } from '../appFolders';
import { discard, hasRoomFor, namedCopy } from '../content';
import { androidFolderKey } from './androidPickedFolder';
import { mediaPermission } from './mediaPermission';
import { listDirectory, plainFolder } from './plainFolder';

const ALBUM_TITLE = 'Image Resizer';
// From Android 11 an app's own pictures need no permission, and the gallery follows file changes.
const hasScopedStorage = Platform.Version >= 30;

const access = hasScopedStorage ? { status: async () => 'ready' } : mediaPermission({ writeOnly: false });

// Where the album is expected. Each save replaces this with the path the system reports.
const profileId = DOCUMENTS_URI.match(/\/user\/(\d+)\//)?.[1] ?? 0;
let albumUri = `file:///storage/emulated/${profileId}/Pictures/${encodeURIComponent(ALBUM_TITLE)}/`;
let knownAlbum = null;
let knownRows = null;

export const galleryFolderUri = () => albumUri;

const rowsOf = (album) => new Query().album(album).exeForMetadata();
const rowNumber = ({ id }) => Number(id.split('/').pop());

// When another app's hidden file has the name, the system saves as "photo (1).jpg".
const isNumbered = (given, name) => given.replace(/ \(\d+\)(?=\.\w+$)/, '') === name;

// An album stops existing when its last picture is deleted.
const survivingAlbum = () => knownAlbum?.getTitle().then(() => knownAlbum, orElse(null));

// With no album a picture lands in DCIM, and Album.get matches a folder of that name anywhere.
// Album.create always writes under Pictures, so it makes the first save of a launch.
async function addToAlbum(fileUri, name) {
    const album = await survivingAlbum();
    if (album) return Asset.create(fileUri, album);
    knownAlbum = await Album.create(ALBUM_TITLE, [fileUri]);
    // It does not say which row is new, and the scanner reuses the row of a file that was deleted.
    const rows = (await twice(() => rowsOf(knownAlbum))).sort((a, b) => rowNumber(b) - rowNumber(a));
    const row =
        rows.find(({ filename }) => filename === name) ??
        rows.find(({ filename }) => isNumbered(filename, name));
    if (!row) throw new AppError('saveFailed');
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
    const known = knownRows && (await lookIn(knownRows).catch(orElse(null)));
    return known ?? lookIn((knownRows = readRows()));
}

// Before Android 11 only the media library keeps the gallery in step, and it cannot rename.
const beforeScopedStorage = (folder) => ({
    rename: undefined,
    async remove(name) {
        const asset = await findAsset(name, folder.uriOf(name));
        await (asset ? asset.delete() : folder.remove(name));
    },
});

// Resolves to the folder that the system really used. A file that it numbered is taken back if it can be.
async function put(content, { fileName: name, bytes }) {
    // A write that runs out of space leaves a hidden row that the app cannot reach.
    if (!(await hasRoomFor(2 * bytes))) throw new AppError('noSpace');
    const { folder: scratch, copy } = await namedCopy(content, name);
    const asset = await addToAlbum(copy, name).finally(() => discard(scratch));
    const savedUri = await twice(() => asset.getUri());
    const nameStart = savedUri.lastIndexOf('/') + 1;
    const savedName = decodeURIComponent(savedUri.slice(nameStart));
    albumUri = savedUri.slice(0, nameStart);
    if (savedName === name) return { folderUri: albumUri };
    const isRemoved = await androidGallery(albumUri)
        .remove(savedName)
        .then(() => true, orElse(false));
    if (isRemoved) throw new AppError('nameTaken');
    return { folderUri: albumUri, fileName: savedName };
}

// Pictures/Image Resizer. It removes by path, since Asset.delete asks for every file from Android 11.
export function androidGallery(uri) {
    const folder = plainFolder(uri);
    return {
        ...folder,
        uri,
        key: androidFolderKey('primary', `Pictures/${ALBUM_TITLE}`),
        name: `Pictures › ${ALBUM_TITLE}`,
        ...access,
        put,
        // The album is made by its first save, so one that is gone is only empty.
        async names() {
            if ((await access.status()) !== 'ready') throw new AppError('folderUnavailable');
            return (await listDirectory(uri)) ?? [];
        },
        ...(hasScopedStorage ? {} : beforeScopedStorage(folder)),
    };
}
