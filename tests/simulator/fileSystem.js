// The native half of expo-file-system: FileSystemModule.kt and FileSystemModule.swift.
import fs from 'node:fs';
import { posix } from 'node:path';

import { allowedPath, isContentUri, resolveUri, rowAt } from './access';
import { ICLOUD, toUri } from './disk';
import { nativeError } from './phone';

const RESERVED_BYTES = 128 * 1024 * 1024;

export function createFileSystem(phone, bridge) {
    const { disk } = phone;
    const pathOf = (uri) => allowedPath(phone, uri);
    const exists = (uri, isKind) => {
        const { path, isAllowed } = resolveUri(phone, uri);
        return isAllowed && isKind(path);
    };
    // From Android 11 the gallery follows changes made by path; before, its row goes stale.
    const followedRow = (path) => phone.isAndroid && phone.apiLevel >= 30 && rowAt(phone, path);

    class FileSystemFileHandle {
        offset = 0;

        constructor(path) {
            this.path = path;
            this.descriptor = fs.openSync(disk.hostPath(path), 'r');
        }

        get size() {
            return bridge.sync('FileHandle.size', () => fs.fstatSync(this.descriptor).size);
        }

        readBytes(length) {
            return bridge.sync('FileHandle.readBytes', () => {
                const bytes = new Uint8Array(length);
                const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
                this.offset += count;
                phone.bytesRead += count;
                return bytes.slice(0, count);
            });
        }

        // Writes everything or throws (FileSystemFileHandle.kt).
        writeBytes(bytes) {
            bridge.sync('FileHandle.writeBytes', () =>
                disk.write(this.path, Buffer.from(bytes), { append: true }),
            );
        }

        close() {
            fs.closeSync(this.descriptor);
            bridge.sync('FileHandle.close', () => {});
        }
    }

    class FileSystemFile {
        constructor(uri) {
            this.uri = uri;
        }

        validatePath() {}

        get exists() {
            return bridge.sync('File.exists', () => exists(this.uri, disk.isFile));
        }

        // Null, not an error, when it cannot be read (FileSystemModule.kt, "size").
        get size() {
            return bridge.sync('File.size', () =>
                exists(this.uri, disk.isFile) ? disk.stat(pathOf(this.uri)).size : null,
            );
        }

        open() {
            return bridge.sync('File.open', () => {
                // FileSystemFileHandle.kt keeps no reference to the descriptor, so reads may fail at any time.
                if (isContentUri(this.uri)) throw new Error('Bad file descriptor');
                return new FileSystemFileHandle(pathOf(this.uri));
            });
        }

        bytes() {
            return bridge.async('File.bytes', () => new Uint8Array(disk.read(pathOf(this.uri))));
        }

        base64() {
            return bridge.async('File.base64', () => disk.read(pathOf(this.uri)).toString('base64'));
        }

        text() {
            return bridge.async('File.text', () => disk.read(pathOf(this.uri)).toString());
        }

        // Replaces what is there. It cannot create a file in a picked folder (FileSystemFile.kt, create).
        write(content, options) {
            bridge.sync('File.write', () => {
                if (isContentUri(this.uri) && !exists(this.uri, disk.isFile)) {
                    throw new Error('File.create function does not work with SAF content:// uris');
                }
                disk.write(pathOf(this.uri), Buffer.from(content), options);
            });
        }

        // Throws when the file is missing (FileSystemPath.kt and FileSystemPath.swift, delete).
        delete() {
            bridge.sync('File.delete', () => {
                if (!exists(this.uri, disk.isFile)) throw new Error('Unable to delete: it does not exist');
                const path = pathOf(this.uri);
                disk.assertWritable(path);
                phone.mediaRows.delete(followedRow(path)?.id);
                disk.remove(path);
            });
        }

        // Refuses an existing target, and never works onto a picked folder's file (fsops/CopyMoveStrategy.kt).
        copy(destination) {
            return bridge.async('File.copy', () => {
                if (isContentUri(destination.uri)) throw new Error('Unable to open output stream');
                if (disk.stat(pathOf(destination.uri))) throw new Error('Destination already exists');
                // It copies as many bytes as the channel reports, which is none for a pipe (fsops/Utilities.kt).
                const isPipe = phone.pipes.has(this.uri);
                disk.write(pathOf(destination.uri), isPipe ? Buffer.alloc(0) : disk.read(pathOf(this.uri)));
            });
        }

        // Throws in a picked folder, and refuses an existing target (FileSystemPath.kt, rename).
        rename(newName) {
            bridge.sync('File.rename', () => {
                if (isContentUri(this.uri)) throw new Error('This method cannot be used with content URIs');
                const from = pathOf(this.uri);
                const to = posix.join(posix.dirname(from), newName);
                // Files.move does nothing when both names are the same file.
                if (disk.hostPath(from) === disk.hostPath(to)) return;
                if (disk.stat(to)) {
                    throw new Error(
                        phone.isAndroid
                            ? `java.nio.file.FileAlreadyExistsException: ${to}`
                            : 'Existiert bereits.',
                    );
                }
                disk.assertWritable(from);
                Object.assign(followedRow(from) || {}, { path: to });
                disk.move(from, to);
            });
        }
    }

    class FileSystemDirectory {
        constructor(uri) {
            this.uri = uri.endsWith('/') ? uri : `${uri}/`;
        }

        validatePath() {}

        get exists() {
            return bridge.sync('Directory.exists', () => exists(this.uri, disk.isFolder));
        }

        delete() {
            bridge.sync('Directory.delete', () => disk.remove(pathOf(this.uri)));
        }

        create({ idempotent = false } = {}) {
            bridge.sync('Directory.create', () => {
                if (!idempotent && disk.stat(pathOf(this.uri)))
                    throw new Error('Unable to create: it already exists');
                disk.makeFolder(pathOf(this.uri));
            });
        }
    }

    return {
        FileSystemFile,
        FileSystemDirectory,
        FileSystemUploadTask: class {},
        FileSystemDownloadTask: class {},
        documentDirectory: `${toUri(disk.documents)}/`,
        cacheDirectory: `${toUri(disk.cache)}/`,
        // File.freeSpace, which counts the blocks that Android keeps for itself (FileSystemModule.kt).
        get availableDiskSpace() {
            return bridge.sync(
                'availableDiskSpace',
                () => disk.freeBytes + (phone.isAndroid ? RESERVED_BYTES : 0),
            );
        },
        // Cancelling rejects (expo-file-system/ios/FilePickingHandler.swift).
        pickDirectoryAsync: (initialUri) =>
            bridge.async('pickDirectoryAsync', () => {
                phone.prompts.push('folder');
                phone.pickerStartedAt = initialUri;
                const { folder = `${ICLOUD}/Work` } = phone.answers;
                if (!folder) throw nativeError('ERR_FILE_PICKING_CANCELLED', 'File picking was cancelled');
                disk.makeFolder(folder);
                phone.app.pickedFolders.add(folder);
                return new FileSystemDirectory(toUri(folder));
            }),
    };
}
