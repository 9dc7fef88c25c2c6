import { shareAsync } from 'expo-sharing';

import { namedCopy } from './content';

// Resolves to whether the file was shared; phones report a dismissed sheet as shared. Nothing may queue
// behind this: on iOS a sheet that fails to appear never settles (SharingModule.swift).
export async function shareFile(content, name, mimeType) {
    // Android shares only file:// URIs, and the receiver may read after the sheet has closed.
    // The next launch clears the copy.
    const { copy } = await namedCopy(content, name);
    try {
        await shareAsync(copy, { mimeType, dialogTitle: name });
        return true;
    } catch (error) {
        if (error.code === 'ERR_SHARING_IN_PROGRESS') return false;
        throw error;
    }
}
