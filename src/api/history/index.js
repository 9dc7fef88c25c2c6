// History's entries, newest first. docs/stored-data.md lists their fields. Only this subject changes an
// entry, and it touches no output's file. A change shows at once, and resolves to whether it was stored.
import { createObservable } from '../../utilities/observable';
import { createLane, createPacer } from '../../utilities/scheduling';
import { hold, letGo, newestFirst, readEntries, removedIds, removeUnread, writeChanges } from './store';

// More would hold the screen still.
const REMOVED_AT_ONCE = 1000;

const state = createObservable({ entries: [], isLoaded: false, isWhole: true });
const inOrder = createLane();
const byId = new Map();
// So that finding a free name costs the same however long History is.
const idsByName = new Map();

const list = () => state.get().entries;
const publish = (fields) => state.set({ ...state.get(), ...fields });
const store = () => inOrder(writeChanges);
const idsNamed = (fileName) => idsByName.get(fileName.toLowerCase()) ?? new Set();

function index(entry) {
    byId.set(entry.id, entry);
    idsByName.set(entry.fileName.toLowerCase(), idsNamed(entry.fileName).add(entry.id));
}

function unindex({ id, fileName }) {
    byId.delete(id);
    idsNamed(fileName).delete(id);
}

// `fieldsById` is a Map from an entry's id to the fields that change.
function changeEach(fieldsById) {
    const entries = list().slice();
    for (let at = 0, left = fieldsById.size; left > 0 && at < entries.length; at++) {
        if (!fieldsById.has(entries[at].id)) continue;
        unindex(entries[at]);
        entries[at] = { ...entries[at], ...fieldsById.get(entries[at].id) };
        index(entries[at]);
        hold(entries[at]);
        left -= 1;
    }
    publish({ entries });
    return store();
}

export const history = {
    get: state.get,
    subscribe: state.subscribe,
    list,
    find: (id) => byId.get(id),
    // The entries of that name in any letter case and any folder.
    named: (fileName) => [...idsNamed(fileName)].map((id) => byId.get(id)),
    wasRemoved: (id) => removedIds.has(id),
    store,
    changeEach,
    change: (id, fields) => changeEach(new Map([[id, fields]])),

    load: () =>
        inOrder(async () => {
            const { entries, isWhole } = await readEntries();
            const pace = createPacer();
            for (const [at, entry] of entries.entries()) {
                index(entry);
                if (at % 500 === 0) await pace();
            }
            publish({ entries: entries.sort(newestFirst), isLoaded: true, isWhole });
        }),

    loaded: () => inOrder(() => {}),

    // It goes in by its time, since the clock may have been set back.
    add(entry) {
        const entries = list().slice();
        const older = entries.findIndex((other) => other.createdAt <= entry.createdAt);
        entries.splice(older === -1 ? entries.length : older, 0, entry);
        index(entry);
        hold(entry);
        publish({ entries });
        return store();
    },

    async remove(ids) {
        const pace = createPacer();
        for (let start = 0; start < ids.length; start += REMOVED_AT_ONCE) {
            const going = new Set(
                ids.slice(start, start + REMOVED_AT_ONCE).flatMap((id) => byId.get(id) ?? []),
            );
            going.forEach(unindex);
            going.forEach(letGo);
            publish({ entries: list().filter((entry) => !going.has(entry)) });
            await pace();
        }
        return store();
    },

    // For Clear history, so that what could not be read now does not come back later.
    async removeUnread() {
        await inOrder(removeUnread);
        publish({ isWhole: true });
    },
};
