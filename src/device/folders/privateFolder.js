import { deleteAsync, makeDirectoryAsync, moveAsync } from 'expo-file-system/legacy';

import { encodeName } from '../../utilities/fileNames';
import { PRIVATE_URI } from '../appFolders';
import { discard, exists, namedCopy } from '../content';
import { listDirectory } from './plainFolder';

// A folder in durable app storage, made on first use. Files arrive by a move, so none is ever partial.
export function privateFolder(path) {
    const directoryUri = `${PRIVATE_URI}${path}/`;
    const uriOf = (name) => directoryUri + encodeName(name);

    // Uses up `content`, which must be one of the app's temporary files. Resolves to the file's content.
    async function take(content, name) {
        await makeDirectoryAsync(directoryUri, { intermediates: true });
        await moveAsync({ from: content, to: uriOf(name) });
        return uriOf(name);
    }

    return {
        uri: `app:${path}`,
        uriOf: (name) => `app:${path}/${encodeName(name)}`,
        names: async () => (await listDirectory(directoryUri)) ?? [],
        open: async (name) => ((await exists(uriOf(name))) ? uriOf(name) : null),
        take,
        async put(content, name) {
            const { folder, copy } = await namedCopy(content, name);
            return take(copy, name).finally(() => discard(folder));
        },
        remove: (name) => deleteAsync(uriOf(name), { idempotent: true }),
        removeAll: () => deleteAsync(directoryUri, { idempotent: true }),
    };
}
