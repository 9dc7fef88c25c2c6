import { createFolder } from '../../device/locations';
import { AppError } from '../../utilities/errors';
import { withinTime } from '../timeLimit';

// Calls that wait for the user, such as `ask`, have no time limit.
const TIMED = ['status', 'names', 'find', 'put', 'remove', 'rename'];
const folders = new Map();

const refuse = () => Promise.reject(new AppError('folderUnavailable'));

// A stored URI that makes no sense is one more folder that is lost.
function adapterFor(uri) {
    const lost = { key: uri, status: async () => 'lost', names: refuse, find: refuse };
    try {
        return createFolder(uri) ?? lost;
    } catch (error) {
        if (error instanceof URIError) return lost;
        throw error;
    }
}

export function folderAt(uri) {
    if (!folders.has(uri)) {
        const adapter = adapterFor(uri);
        const folder = { ...adapter };
        for (const name of TIMED) folder[name] &&= (...args) => withinTime(adapter[name](...args));
        folders.set(uri, folder);
    }
    return folders.get(uri);
}
