// The native halves of the pickers, the share sheet, the network, the clipboard and the wake lock.
import { randomUUID } from 'node:crypto';

import { createNetworking } from './networking';
import { createDocumentPicker, createImagePicker } from './pickers';
import { createSharing } from './sharing';

export const createSystemUi = (phone, bridge) => ({
    ExponentImagePicker: createImagePicker(phone, bridge),
    ExpoDocumentPicker: createDocumentPicker(phone, bridge),
    ExpoFetchModule: createNetworking(phone, bridge),
    ExpoSharing: createSharing(phone, bridge),
    ExpoCrypto: { randomUUID },
    ExpoClipboard: {
        // ClipboardModule.swift reads text and URLs separately. Android has text only.
        getStringAsync: async () => phone.clipboard ?? '',
        ...(!phone.isAndroid && { getUrlAsync: async () => phone.clipboardUrl ?? null }),
    },
    ExpoKeepAwake: {
        activate: async (tag) => phone.awakeTags.add(tag),
        deactivate: async (tag) => phone.awakeTags.delete(tag),
    },
});
