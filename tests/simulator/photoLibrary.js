// The native half of expo-media-library on iOS. Paths are under expo-media-library/ios/next/.
import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

import sharp from 'sharp';

import { allowedPath } from './access';
import { toUri } from './disk';

const PHOTOS_STORE = '/var/mobile/Media/DCIM';

const sizes = new WeakMap();

function sizeOf({ bytes }) {
    if (!bytes) return {};
    if (!sizes.has(bytes))
        sizes.set(
            bytes,
            sharp(bytes)
                .metadata()
                .catch(() => ({})),
        );
    return sizes.get(bytes);
}

export function createPhotoLibrary(phone, bridge) {
    const isGranted = (name) => phone.permissionReply(name).granted;
    // Read access includes adding.
    const permissionFor = (writeOnly) => (writeOnly && !isGranted('photosRead') ? 'photosAdd' : 'photosRead');

    // Limited access shows what the user selected, and what the app added while it had that access.
    const isVisible = (photo) =>
        phone.permissions.photosRead === 'granted' ||
        (phone.permissions.photosRead === 'limited' && photo.isSelected);

    // A picture that the app may not see is "not found" too (objects/asset/Asset.swift).
    function requirePhoto(id) {
        const photo = phone.photos.get(id);
        if (!photo || !isVisible(photo)) throw new Error(`Asset not found: ${id}`);
        return photo;
    }

    class Asset {
        constructor(id) {
            this.id = id;
        }

        // Photos takes duplicates, and may refuse WEBP with error 3302 (repository/AssetRepository.swift).
        static create(fileUri) {
            return bridge.async('Asset.create', () => {
                if (!isGranted(permissionFor(true))) throw new Error('Unable to grant permissions');
                const path = allowedPath(phone, fileUri);
                if (phone.rejectsWebp && path.endsWith('.webp'))
                    throw new Error('PHPhotosErrorDomain error 3302');
                const id = `ph://${randomUUID()}/L0/001`;
                // No source promises that Photos stores the bytes that it is given.
                const bytes = Buffer.concat([phone.disk.read(path), Buffer.from(phone.photosAppends ?? '')]);
                if (bytes.length > phone.disk.freeBytes) throw new Error('PHPhotosErrorDomain error 3305');
                const isSelected = phone.permissions.photosRead === 'limited';
                phone.photos.set(id, {
                    name: posix.basename(path),
                    bytes,
                    isSelected,
                    modificationTime: Date.now(),
                });
                return new Asset(id);
            });
        }

        // Needs read access, and the user's confirmation (MediaLibraryNextModule.swift).
        static delete(assets) {
            return bridge.async('Asset.delete', () => {
                if (!isGranted('photosRead')) throw new Error('Unable to grant permissions');
                phone.prompts.push('delete');
                if (!phone.answers.confirmsDeletion) throw new Error('PHPhotosErrorDomain error 3072');
                assets.forEach(({ id }) => isVisible(phone.photos.get(id) ?? {}) && phone.photos.delete(id));
            });
        }

        getIsInCloud() {
            return bridge.async('Asset.getIsInCloud', () => Boolean(requirePhoto(this.id).isInCloud));
        }

        // The picture as it is now, edits included. An offloaded one is downloaded (UriExtractor.swift).
        getUri() {
            return bridge.async('Asset.getUri', () => {
                const photo = requirePhoto(this.id);
                if (photo.isInCloud && !phone.isOnline)
                    throw new Error('Missing content editing input for image');
                photo.isInCloud = false;
                const path = `${PHOTOS_STORE}/${this.id.replace(/\W/g, '')}`;
                phone.disk.plant(path, photo.bytes);
                if (!phone.hidesPhotoFiles) phone.app.pickedFolders.add(path);
                return toUri(path);
            });
        }
    }

    // With the default fetch options, which leave out hidden pictures (objects/Query/Query.swift).
    class Query {
        filters = [];

        within(field, values) {
            this.filters.push((size) => values.includes(size[field]));
            return this;
        }

        exeForMetadata() {
            return bridge.async('Query.exeForMetadata', async () => {
                const rows = [];
                for (const [id, photo] of phone.photos) {
                    if (!isVisible(photo) || photo.isHidden) continue;
                    const { width, height } = await sizeOf(photo);
                    if (this.filters.every((matches) => matches({ width, height })))
                        rows.push({
                            id,
                            width,
                            height,
                            filename: 'IMG_0001.JPG',
                            modificationTime: photo.modificationTime,
                        });
                }
                return rows;
            });
        }
    }

    return {
        Asset,
        Album: class {},
        Query,
        getPermissionsAsync: (writeOnly) =>
            bridge.async('getPermissionsAsync', () => phone.permissionReply(permissionFor(writeOnly))),
        requestPermissionsAsync: (writeOnly) =>
            bridge.async('requestPermissionsAsync', () => phone.requestPermission(permissionFor(writeOnly))),
    };
}
