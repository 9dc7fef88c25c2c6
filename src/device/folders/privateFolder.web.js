import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import { encodeName } from '../../utilities/fileNames';

const files = createStore('resizer-files', 'files');

// A folder in durable app storage: the IndexedDB keys that start with its path.
export function privateFolder(path) {
    const prefix = `${path}/`;
    const everything = () => IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    // Stored as bytes, since a Blob read from a folder dies with its file.
    async function put(content, name) {
        await set(prefix + name, await content.arrayBuffer(), files);
        return content;
    }
    return {
        uri: `app:${path}`,
        uriOf: (name) => `app:${prefix}${encodeName(name)}`,
        async names() {
            const keys = await files('readonly', (store) => promisifyRequest(store.getAllKeys(everything())));
            return [...new Set(keys.map((key) => key.slice(prefix.length).split('/')[0]))];
        },
        async open(name) {
            const bytes = await get(prefix + name, files);
            return bytes ? new Blob([bytes]) : null;
        },
        put,
        take: put,
        remove: (name) => del(prefix + name, files),
        removeAll: () => del(everything(), files),
    };
}
