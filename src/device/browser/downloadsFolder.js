import { privateFolder } from '../places/privateFolder';
import { download } from './download';

// For a browser with no folder picker. A download is out of the app's reach, so it keeps a copy.
export function downloadsFolder() {
    const copies = privateFolder('downloads');
    return {
        ...copies,
        location: 'downloads',
        isInGallery: async () => false,
        library: { add: async (name) => download(await copies.open(name), name) },
    };
}
