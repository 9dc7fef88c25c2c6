// The native halves of the picker, the clipboard and the wake lock.
import { randomUUID } from 'node:crypto';

import { toUri } from './disk';
import { createSharing } from './sharing';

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
