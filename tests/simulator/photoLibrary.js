// The native half of expo-media-library on iOS. Paths are under expo-media-library/ios/next/.
import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

import { allowedPath } from './access';

export function createPhotoLibrary(phone, bridge) {
    const isGranted = (name) => phone.permissionReply(name).granted;
    // Read access includes adding.
    const permissionFor = (writeOnly) => (writeOnly && !isGranted('photosRead') ? 'photosAdd' : 'photosRead');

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
                phone.photos.set(id, { name: posix.basename(path), bytes: phone.disk.read(path) });
                return new Asset(id);
            });
        }

        // Needs read access, and the user's confirmation (MediaLibraryNextModule.swift).
        static delete(assets) {
            return bridge.async('Asset.delete', () => {
                if (!isGranted('photosRead')) throw new Error('Unable to grant permissions');
                phone.prompts.push('delete');
                if (!phone.answers.confirmsDeletion) throw new Error('PHPhotosErrorDomain error 3072');
                assets.forEach(({ id }) => phone.photos.delete(id));
            });
        }

        // Without full access, an asset that exists is "not found" too (objects/asset/Asset.swift).
        getFilename() {
            return bridge.async('Asset.getFilename', () => {
                const isVisible = phone.permissions.photosRead === 'granted' && phone.photos.has(this.id);
                if (!isVisible) throw new Error(`Asset not found: ${this.id}`);
                return 'IMG_0001.JPG';
            });
        }
    }

    return {
        Asset,
        Album: class {},
        Query: class {},
        getPermissionsAsync: (writeOnly) =>
            bridge.async('getPermissionsAsync', () => phone.permissionReply(permissionFor(writeOnly))),
        requestPermissionsAsync: (writeOnly) =>
            bridge.async('requestPermissionsAsync', () => phone.requestPermission(permissionFor(writeOnly))),
    };
}
