// The native halves of the gallery and document pickers. Both answer with `phone.answers.photos`, each
// `{ name, bytes }`. A photo may also be `isUnavailable` (only in the cloud), `hasNoType`,
// `isPipe` (streamed by a cloud provider) or `isByPath` (from an old file manager).
import { randomUUID } from 'node:crypto';

import { documentUriOf, treeUriOf } from './access';
import { PRIMARY, toUri } from './disk';
import { nativeError } from './phone';

export const DOWNLOADS = `${PRIMARY}/Download`;
export const inboxOn = ({ disk }) => `${disk.home}/tmp/app.offlineimageresizer-Inbox`;

// Android lends the user's own file. A grant on its folder stands in for the grant on the one document.
function lendDocument(phone, { name, bytes, isUnavailable, isPipe, isByPath }) {
    if (!isUnavailable) phone.disk.plant(`${DOWNLOADS}/${name}`, bytes);
    if (isByPath) return toUri(`${DOWNLOADS}/${name}`);
    phone.grants.add(treeUriOf(DOWNLOADS));
    const uri = documentUriOf(treeUriOf(DOWNLOADS), `${DOWNLOADS}/${name}`);
    if (isPipe) phone.pipes.add(uri);
    return uri;
}

export function createImagePicker(phone, bridge) {
    const { disk } = phone;
    // Android 13 asks for nothing and reports granted (ImagePickerModule.kt).
    const permission = phone.isAndroid ? (phone.apiLevel < 33 ? 'storage' : null) : 'photosRead';
    let mediaNumber = 1000040500;
    let isOpen = false;

    // Copies into the cache, and one failure rejects them all. The path's extension, the type and the size
    // cannot be trusted (MediaHandler.kt and .swift).
    function toAsset(photo) {
        if (photo.isUnavailable) throw nativeError('ERR_FAILED_TO_READ_IMAGE', 'Cannot load representation');
        if (phone.isAndroid && photo.hasNoType) return { uri: lendDocument(phone, photo), fileName: null };
        if (photo.bytes.length > disk.freeBytes)
            throw nativeError('ERR_FAILED_TO_WRITE_FILE', 'Failed to write a file');
        const path = `${disk.cache}/ImagePicker/${randomUUID()}.jpeg`;
        disk.plant(path, photo.bytes);
        // Android's Photo Picker hides real names. Only tests that ask get that, since most read the names.
        const fileName = phone.hidesPhotoNames ? `${++mediaNumber}.jpg` : photo.name;
        return { uri: toUri(path), fileName, fileSize: 0, mimeType: null, width: 0, height: 0 };
    }
    const toResult = (photos) => ({
        canceled: photos.length === 0,
        assets: photos.length === 0 ? null : photos.map(toAsset),
    });

    return {
        getMediaLibraryPermissionsAsync: () =>
            bridge.async('getPermissionsAsync', () => phone.permissionReply(permission)),
        requestMediaLibraryPermissionsAsync: () =>
            bridge.async('requestPermissionsAsync', () => phone.requestPermission(permission)),
        // Checks no permission. Zero means no limit, and extras are cut off (ImageLibraryContract.kt). While a
        // pick is open Android answers "cancelled", and that answer clears the flag (ImagePickerModule.kt).
        async launchImageLibraryAsync({ selectionLimit }) {
            try {
                if (phone.isAndroid && isOpen) return toResult([]);
                isOpen = true;
                return await bridge.async('launchImageLibraryAsync', () =>
                    toResult(phone.answers.photos.slice(0, selectionLimit || undefined)),
                );
            } finally {
                isOpen = false;
            }
        },
        // Set only when the Activity was destroyed in an orderly way (ActivityResultsManager.kt, onHostDestroy).
        ...(phone.isAndroid && {
            getPendingResultAsync: () =>
                bridge.async('getPendingResultAsync', () =>
                    phone.interruptedPick ? toResult(phone.interruptedPick.splice(0)) : null,
                ),
        }),
    };
}

// It has no limit, and refuses a second pick while one is open (DocumentPickerModule.kt and .swift).
export function createDocumentPicker(phone, bridge) {
    const { disk } = phone;
    let isOpen = false;

    function toAsset(photo, copyToCacheDirectory) {
        const { name, bytes, isUnavailable } = photo;
        let uri = phone.isAndroid ? lendDocument(phone, photo) : toUri(`${inboxOn(phone)}/${name}`);
        // iOS makes this copy whatever the options say.
        if (!phone.isAndroid && !isUnavailable) disk.plant(`${inboxOn(phone)}/${name}`, bytes);
        if (copyToCacheDirectory) {
            if (isUnavailable) throw nativeError('ERR_UNEXPECTED', 'No such file');
            const path = `${disk.cache}/DocumentPicker/${randomUUID()}`;
            disk.plant(path, bytes);
            uri = toUri(path);
        }
        return { uri, name, size: bytes.length };
    }

    return {
        async getDocumentAsync({ copyToCacheDirectory }) {
            if (isOpen)
                throw nativeError('ERR_PICKING_IN_PROGRESS', 'Different document picking in progress');
            isOpen = true;
            const pick = () => {
                const assets = phone.answers.photos.map((photo) => toAsset(photo, copyToCacheDirectory));
                return { canceled: assets.length === 0, assets: assets.length === 0 ? null : assets };
            };
            return bridge.async('getDocumentAsync', pick).finally(() => (isOpen = false));
        },
    };
}
