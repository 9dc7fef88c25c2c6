// The native half of AsyncStorage. On Android the database is capped at 6 MB (android/config.gradle),
// and a value over 2 MB is written without complaint but does not fit the cursor that reads it back.
const DATABASE_BYTES = 6 * 1024 * 1024;
const CURSOR_BYTES = 2 * 1024 * 1024;

export function createKeyValueStore(phone, bridge) {
    function read(key) {
        const value = phone.database.get(key) ?? null;
        if (phone.isAndroid && Buffer.byteLength(value ?? '') > CURSOR_BYTES)
            throw new Error('Row too big to fit into CursorWindow');
        if (phone.unreadableKeys?.includes(key)) throw new Error('disk I/O error');
        return [key, value];
    }

    function write(pairs) {
        const next = new Map([...phone.database, ...pairs]);
        const total = [...next.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
        if (phone.isAndroid && total > DATABASE_BYTES) throw new Error('database or disk is full (code 13)');
        phone.database = next;
    }

    const withCallback = (name, work) => (input, callback) => {
        bridge
            .async(name, () => work(input))
            .then(
                (result) => callback(null, result),
                ({ message }) => callback([{ message }]),
            );
    };

    return {
        multiGet: withCallback('AsyncStorage.get', (keys) => keys.map(read)),
        multiSet: withCallback('AsyncStorage.set', write),
    };
}
