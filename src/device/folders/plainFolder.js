import { Directory, File } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { AppError } from '../../utilities/errors';
import { encodeName } from '../../utilities/fileNames';
import { exists } from '../content';

// Null for a folder that is gone, or that the app may no longer read.
export const listDirectory = (uri) =>
    readDirectoryAsync(uri).catch((error) => (new Directory(uri).exists ? Promise.reject(error) : null));

// A folder reached by its path. docs/architecture.md describes what every folder offers.
export function plainFolder(directoryUri) {
    const uriOf = (name) => directoryUri + encodeName(name);
    return {
        uriOf,
        find: async ({ fileName }) => ((await exists(uriOf(fileName))) ? { content: uriOf(fileName) } : null),
        // These refuse a name that is in use, where the legacy calls would replace its file.
        put: (content, { fileName }) => new File(content).copy(new File(uriOf(fileName))),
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
