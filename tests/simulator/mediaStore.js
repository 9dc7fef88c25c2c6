// The native half of expo-media-library on Android. Paths are under expo-media-library/android/…/next/.
import { posix } from 'node:path';

import { allowedPath, rowAt, uniquePath } from './access';
import { PRIMARY, toUri } from './disk';

const ID_PREFIX = 'content://media/external/images/media/';

export function addMediaRow(phone, path, isOwn) {
    phone.lastRowNumber = (phone.lastRowNumber ?? 0) + 1;
    const row = rowAt(phone, path) ?? { id: ID_PREFIX + phone.lastRowNumber, path };
    phone.mediaRows.set(row.id, Object.assign(row, { isOwn }));
    return row;
}

export function createMediaStore(phone, bridge) {
    const { disk } = phone;
    const isLegacy = phone.apiLevel < 30;

    function requireStoragePermission() {
        if (isLegacy && phone.permissions.storage !== 'granted')
            throw new Error('Missing WRITE_EXTERNAL_STORAGE permission');
    }

    // From Android 11 only the app's own rows show, and a row goes with its file.
    function visibleRows() {
        requireStoragePermission();
        return [...phone.mediaRows.values()].filter(
            (row) => isLegacy || (row.isOwn && disk.isFile(row.path)),
        );
    }

    const rowsIn = (folder) => visibleRows().filter((row) => posix.dirname(row.path) === folder);

    function requireRow(id) {
        const row = visibleRows().find((candidate) => candidate.id === id);
        if (!row) throw new Error('Uri not found. The asset may have been deleted');
        return row;
    }

    function requireAlbum(folder) {
        if (rowsIn(folder).length === 0)
            throw new Error(`Album with ID=${folder} does not exist in MediaStore`);
        return folder;
    }

    // Copies in place, naming a clash "_2" (objects/asset/factories/AssetLegacyFactory.kt), then scans.
    // A copy that reports fewer bytes is deleted, but one that is killed stays (extensions/FileExtensions.kt).
    function copyAndScan(bytes, folder, name) {
        const path = uniquePath(phone, folder, name, (number) => `_${number + 1}`);
        disk.write(path, bytes);
        return disk.writesShort && phone.fault.kind !== 'short' ? {} : addMediaRow(phone, path, true);
    }

    // Writes to a hidden pending row and publishes it (AssetModernFactory.kt). If the write breaks off,
    // the row stays hidden until the system expires it.
    function insertAndPublish(bytes, folder, name) {
        if (bytes.length > disk.freeBytes || (disk.writesShort && phone.fault.kind !== 'short')) {
            phone.pendingMediaRows += 1;
            throw new Error('write failed: ENOSPC (No space left on device)');
        }
        const path = uniquePath(phone, folder, name);
        disk.write(path, bytes);
        return addMediaRow(phone, path, true);
    }

    function createAsset(fileUri, folder) {
        requireStoragePermission();
        // MimeTypeMap.getFileExtensionFromUrl gives up on any other character (objects/wrappers/MimeType.kt).
        if (!/^[\w.\-()%]+$/.test(posix.basename(fileUri)))
            throw new Error('MIME type application/octet-stream cannot be inserted');
        const source = allowedPath(phone, fileUri);
        disk.makeFolder(folder);
        return (isLegacy ? copyAndScan : insertAndPublish)(disk.read(source), folder, posix.basename(source));
    }

    class Asset {
        constructor(id) {
            this.id = id;
        }

        // With no album the picture lands in DCIM (objects/wrappers/MimeType.kt).
        static create(fileUri, album) {
            return bridge.async(
                'Asset.create',
                () => new Asset(createAsset(fileUri, album ? requireAlbum(album.id) : `${PRIMARY}/DCIM`).id),
            );
        }

        getUri() {
            return bridge.async('Asset.getUri', () => toUri(requireRow(this.id).path));
        }

        // From Android 11 this always shows the system's confirmation (deleters/AssetModernDeleter.kt).
        delete() {
            return bridge.async('Asset.delete', () => {
                const { path } = requireRow(this.id);
                if (!isLegacy) phone.prompts.push('delete');
                if (!disk.isFile(path)) throw new Error('Could not delete a file.');
                disk.remove(path);
                phone.mediaRows.delete(this.id);
            });
        }
    }

    class Album {
        constructor(id) {
            this.id = id;
        }

        // Matches a folder of that name anywhere (extensions/resolver/AlbumExtensions.kt).
        static get(title) {
            return bridge.async('Album.get', () => {
                const folder = visibleRows()
                    .map((row) => posix.dirname(row.path))
                    .find((candidate) => posix.basename(candidate) === title);
                return folder ? new Album(folder) : null;
            });
        }

        // Writes under Pictures whether or not the album exists (objects/album/factories/).
        static create(title, fileUris) {
            return bridge.async('Album.create', () => {
                const folder = `${phone.picturesRoot ?? PRIMARY}/Pictures/${title}`;
                fileUris.forEach((fileUri) => createAsset(fileUri, folder));
                return new Album(folder);
            });
        }

        getTitle() {
            return bridge.async('Album.getTitle', () => posix.basename(requireAlbum(this.id)));
        }
    }

    class Query {
        album({ id }) {
            return Object.assign(this, { folder: id });
        }

        // With no order given, SQLite promises none.
        exeForMetadata() {
            return bridge.async('Query.exeForMetadata', () => {
                const rows = rowsIn(this.folder);
                phone.mediaRowsRead = (phone.mediaRowsRead ?? 0) + rows.length;
                return rows
                    .map(({ id, path }) => ({ id, filename: posix.basename(path) }))
                    .sort((a, b) => a.filename.localeCompare(b.filename));
            });
        }
    }

    // Android 13 has nothing to ask for, while 11 and 12 prompt needlessly (permissions/SystemPermissionsDelegate.kt).
    const permission = phone.apiLevel < 33 ? 'storage' : null;
    return {
        Asset,
        Album,
        Query,
        getPermissionsAsync: () =>
            bridge.async('getPermissionsAsync', () => phone.permissionReply(permission)),
        requestPermissionsAsync: () =>
            bridge.async('requestPermissionsAsync', () => phone.requestPermission(permission)),
    };
}
