import { Directory } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import { encodeName } from '../../utilities/fileNames';
import { PRIVATE_URI } from '../appFolders';
import { plainFolder } from './plainFolder';

// A folder in durable app storage, made on first use.
export function privateFolder(path) {
    const directoryUri = `${PRIVATE_URI}${path}/`;
    const folder = plainFolder(directoryUri);
    return {
        ...folder,
        folderUri: `app:${path}`,
        isPrivate: true,
        uriOf: (name) => `app:${path}/${encodeName(name)}`,
        async put(content, name) {
            new Directory(directoryUri).create({ idempotent: true, intermediates: true });
            await folder.put(content, name);
        },
        removeAll: () => deleteAsync(directoryUri, { idempotent: true }),
    };
}
