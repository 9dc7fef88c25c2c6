// History's entries, newest first. docs/stored-data.md lists their fields. Nothing here touches an output's file.
//
// A change shows at once, and resolves to whether it will outlast the app. A removed entry that still
// has `writes` stays on record, hidden, until `outputs` has cleared up after them.
import { createObservable } from '../../utilities/observable';
import { createLane, createPacer } from '../../utilities/scheduling';
import { markChanged, readEntries, removeUnread, writeChanges } from './store';

const state = createObservable({ entries: [], isLoaded: false, isWhole: true });
const inOrder = createLane();
const byId = new Map();
let records = [];

const isNeeded = (entry) => !entry.isRemoved || Boolean(entry.writes);
const newestFirst = (a, b) => (a.createdAt < b.createdAt) - (a.createdAt > b.createdAt);

function publish(list, fields) {
    records = list.filter(isNeeded);
    state.set({ ...state.get(), entries: records.filter((entry) => !entry.isRemoved), ...fields });
}

function hold(entry) {
    markChanged(entry);
    if (isNeeded(entry)) byId.set(entry.id, entry);
    else byId.delete(entry.id);
    return entry;
}

const store = () => inOrder(() => writeChanges(() => records));

// `fieldsById` is a Map from an entry's id to the fields that change.
async function changeEach(fieldsById) {
    const pace = createPacer();
    publish(
        records.map((entry) =>
            fieldsById.has(entry.id) ? hold({ ...entry, ...fieldsById.get(entry.id) }) : entry,
        ),
    );
    await pace();
    return store();
}

export const history = {
    get: state.get,
    subscribe: state.subscribe,
    find: (id) => (byId.get(id)?.isRemoved ? undefined : byId.get(id)),
    // These two include the hidden entries.
    record: (id) => byId.get(id),
    records: () => records,
    store,
    changeEach,
    change: (id, fields) => changeEach(new Map([[id, fields]])),

    load: () =>
        inOrder(async () => {
            const { entries, isWhole } = await readEntries();
            entries.filter(isNeeded).forEach((entry) => byId.set(entry.id, entry));
            publish(entries.sort(newestFirst), { isLoaded: true, isWhole });
        }),

    loaded: () => inOrder(() => {}),

    // Stored with the next change. It goes in by its time, since the clock may have been set back.
    add(entry) {
        const older = records.findIndex((other) => other.createdAt <= entry.createdAt);
        const at = older === -1 ? records.length : older;
        publish(records.slice(0, at).concat(hold(entry), records.slice(at)));
    },

    // For Clear history, so that what could not be read now does not come back later.
    async removeUnread() {
        await inOrder(removeUnread);
        publish(records, { isWhole: true });
    },
};
