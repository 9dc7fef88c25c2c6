// The native half of the share sheet. The receiver sees the path's name, and a dismissed sheet resolves
// like any other. To keep a sheet open, stall 'shareAsync'.
import { posix } from 'node:path';

import { allowedPath } from './access';
import { nativeError } from './phone';

export function createSharing(phone, bridge) {
    let isOpen = false;
    return {
        async shareAsync(uri, { mimeType }) {
            if (isOpen || phone.isInTransition) {
                phone.refusedSheets = (phone.refusedSheets ?? 0) + 1;
                // Only the sheet's own handler settles the call (SharingModule.swift), and UIKit
                // presents none over another, or during a transition.
                if (!phone.isAndroid) return new Promise(() => {});
                throw nativeError('ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.');
            }
            isOpen = true;
            await bridge
                .async('shareAsync', () => {
                    // SharingModule.kt
                    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
                    const path = allowedPath(phone, uri);
                    if (phone.answers.dismissesShare) return;
                    phone.shared.push({ name: posix.basename(path), mimeType, bytes: phone.disk.read(path) });
                })
                .finally(() => (isOpen = false));
        },
    };
}
