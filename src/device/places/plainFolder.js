import { Directory, File } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { AppError } from '../../utilities/errors';
import { encodeName } from '../../utilities/fileNames';

// A folder reached by its path. docs/architecture.md describes what every place offers.
export function plainFolder(directoryUri) {
    const uriOf = (name) => directoryUri + encodeName(name);
    return {
        uriOf,
        status: async () => 'ready',
        names: async () => (new Directory(directoryUri).exists ? readDirectoryAsync(directoryUri) : []),
        open: async (name) => (new File(uriOf(name)).exists ? uriOf(name) : null),
        // Without `overwrite`, copy and rename refuse a name that is in use.
        put: (content, name) => new File(content).copy(new File(uriOf(name))),
        remove: async (name) => new File(uriOf(name)).delete(),
        async rename(name, newName) {
            try {
                new File(uriOf(name)).rename(newName);
            } catch (error) {
                // Android hides other apps' pictures from a listing, so a clash can first show here.
                throw /FileAlreadyExists/.test(error.message) ? new AppError('nameTaken') : error;
            }
        },
    };
}
