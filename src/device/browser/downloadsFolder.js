import { privateFolder } from '../folders/privateFolder';
import { download } from './download';

const copies = privateFolder('downloads');

// For a browser with no folder picker. A download is out of the app's sight, so its copy always stays.
export const downloadsFolder = {
    uri: copies.uri,
    key: copies.uri,
    uriOf: copies.uriOf,
    location: 'downloads',
    copies,
    status: async () => 'ready',
    sight: async () => 'none',
    send: async (content, name) => download(content, name),
};
