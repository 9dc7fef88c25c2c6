import { shareAsync } from 'expo-sharing';

import { namedCopy } from './content';

// Always a copy: Android shares only file:// URIs, and the receiver may read it after the sheet
// has closed. The next launch clears it.
export async function shareFile(content, name, mimeType) {
    const { copy } = await namedCopy(content, name);
    await shareAsync(copy, { mimeType, dialogTitle: name });
}
