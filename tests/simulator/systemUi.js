// The native halves of the picker, the share sheet, the clipboard and the wake lock.
import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

import { allowedPath } from './access';
import { toUri } from './disk';

function createImagePicker(phone, bridge) {
    const { disk } = phone;
    // Android 13 asks for nothing and reports granted (ImagePickerModule.kt).
    const permission = phone.isAndroid ? (phone.apiLevel < 33 ? 'storage' : null) : 'photosRead';

    // Copies into the cache. The path's extension, the type and the size cannot be trusted (MediaHandler.kt).
    const toResult = (files) => ({
        canceled: files.length === 0,
        assets:
            files.length === 0
                ? null
                : files.map(({ name, bytes }) => {
                      const path = `${disk.cache}/ImagePicker/${randomUUID()}.jpeg`;
                      disk.plant(path, bytes);
                      return {
                          uri: toUri(path),
                          fileName: name,
                          fileSize: 0,
                          mimeType: null,
                          width: 0,
                          height: 0,
                      };
                  }),
    });

    return {
        getMediaLibraryPermissionsAsync: () =>
            bridge.async('getPermissionsAsync', () => phone.permissionReply(permission)),
        requestMediaLibraryPermissionsAsync: () =>
            bridge.async('requestPermissionsAsync', () => phone.requestPermission(permission)),
        // Checks no permission. Zero means no limit, and extras are cut off (ImageLibraryContract.kt).
        launchImageLibraryAsync: ({ selectionLimit }) =>
            bridge.async('launchImageLibraryAsync', () =>
                toResult(phone.answers.photos.slice(0, selectionLimit || undefined)),
            ),
        ...(phone.isAndroid && {
            getPendingResultAsync: () =>
                bridge.async('getPendingResultAsync', () =>
                    phone.interruptedPick ? toResult(phone.interruptedPick.splice(0)) : null,
                ),
        }),
    };
}

// Only file:// URIs, and one sheet at a time (SharingModule.kt). The receiver sees the path's name.
function createSharing(phone, bridge) {
    let isOpen = false;
    return {
        async shareAsync(uri, { mimeType }) {
            if (isOpen) throw new Error('Another share request is being processed now');
            isOpen = true;
            await bridge
                .async('shareAsync', () => {
                    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
                    const path = allowedPath(phone, uri);
                    phone.shared.push({ name: posix.basename(path), mimeType, bytes: phone.disk.read(path) });
                })
                .finally(() => (isOpen = false));
        },
    };
}

export const createSystemUi = (phone, bridge) => ({
    ExponentImagePicker: createImagePicker(phone, bridge),
    ExpoSharing: createSharing(phone, bridge),
    ExpoCrypto: { randomUUID },
    ExpoClipboard: { getStringAsync: async () => phone.clipboard },
    ExpoKeepAwake: {
        activate: async (tag) => phone.awakeTags.add(tag),
        deactivate: async (tag) => phone.awakeTags.delete(tag),
    },
});
