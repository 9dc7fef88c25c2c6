// The native half of the share sheet.
import { posix } from 'node:path';

import { allowedPath } from './access';

// Only file:// URIs, and one sheet at a time (SharingModule.kt). The receiver sees the path's name.
export function createSharing(phone, bridge) {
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
