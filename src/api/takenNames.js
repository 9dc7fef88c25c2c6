import { nameKey } from '../utilities/fileNames';
import { entries } from './history';
import { straysOf } from './strays';

// The keys of every name in the folder, and of every name History has there, present or not.
export async function takenNames(place) {
    const taken = new Set((await place.names()).map(nameKey));
    for (const entry of entries.get()) {
        for (const { folderUri, fileName } of [entry, ...straysOf(entry)]) {
            if (folderUri === place.folderUri) taken.add(nameKey(fileName));
        }
    }
    return taken;
}
