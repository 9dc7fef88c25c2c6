// What the user's three locations mean. A destination is `{ location, folderUri }`: a location and the
// folder that it leads to, which is null while none is picked.
//
// `pick` and `connect` ask, and resolve to a destination or to null. They store nothing: their
// caller decides what the answer changes.
import { pickFolder } from '../../device/locations';
import { orElse, toAppError } from '../../utilities/errors';
import { describeLocation } from '../../utilities/locations';
import { createObservable } from '../../utilities/observable';
import { createLane } from '../../utilities/scheduling';
import { settings } from '../settings';
import * as choices from './choices';
import { folderAt } from './folders';

const { byDefault, canPick, current, destinationOf, forNow, isSame } = choices;

const oneQuestionAtATime = createLane();
// `{ kind, destination, answer }` while the app says why it is about to open a picker.
const question = createObservable(null);

const snapshot = () => ({ current: current(), byDefault: byDefault(), question: question.get() });
const state = createObservable(snapshot());
[settings, forNow, question].forEach(({ subscribe }) => subscribe(() => state.set(snapshot())));

// Folders of one name are told apart by a number, in the order in which they were first picked.
function nameOf(folder) {
    const keysByName = new Map();
    for (const { key, name } of [...choices.pickedUris().map(folderAt), folder]) {
        let numbered = name;
        for (let number = 2; (keysByName.get(numbered) ?? key) !== key; number++)
            numbered = `${name} (${number})`;
        if (key === folder.key) return numbered;
        keysByName.set(numbered, key);
    }
}

// The `{ location, folderName }` that an entry saved there records.
function describe({ location, folderUri }) {
    const folder = folderUri ? folderAt(folderUri) : {};
    return { location: folder.location ?? location, folderName: folder.name ? nameOf(folder) : null };
}

// The folder's own status, 'unset' before one is picked, or 'unknown' if it gave an error or no answer.
const status = async ({ folderUri }) =>
    folderUri ? folderAt(folderUri).status().catch(orElse('unknown')) : 'unset';

// The picker opens at the destination's folder, if it has one.
async function pick({ location, folderUri: startUri }) {
    const folderUri = await pickFolder(location, startUri && folderAt(startUri).uri).catch((error) => {
        throw toAppError(error, 'pickerFailed');
    });
    return folderUri ? { location, folderUri } : null;
}

// Asks for whatever the destination needs: a permission, or its folder.
async function connect(destination) {
    const now = await status(destination);
    if (now === 'ready' || now === 'unknown') return destination;
    if (now === 'ask')
        return (await folderAt(destination.folderUri).ask().catch(orElse(false))) ? destination : null;
    return canPick(destination.location) ? pick(destination) : null;
}

// Resolves to whether the user agrees to see a picker that they did not ask for.
const askFirst = (kind, destination) =>
    oneQuestionAtATime(() =>
        new Promise((answer) => question.set({ kind, destination, answer })).finally(() =>
            question.set(null),
        ),
    );

// The rows of a location sheet: Pictures, Documents, and at least one custom folder.
function list() {
    const offered = canPick('custom') ? choices.offeredUris() : [destinationOf('custom').folderUri];
    const customs = (offered.length > 0 ? offered : [null]).map((folderUri) => ({
        location: 'custom',
        folderUri,
    }));
    return [destinationOf('pictures'), destinationOf('documents'), ...customs];
}

export const locations = {
    get: state.get,
    subscribe: state.subscribe,
    list,
    destinationOf,
    // The destination that an unsaved entry waits for. Format 1 did not note one.
    meantFor: (entry) => (entry.meantFor ? choices.upToDate(entry.meantFor) : current()),
    isSame,
    canPick,
    describe,
    labelOf: (destination) => describeLocation(describe(destination)),
    folderAt,
    status,

    pick,
    connect,
    askFirst,

    remember: choices.remember,
    forget: choices.forget,
    setDefault: choices.setDefault,
    useForNow: forNow.set,
    replace: choices.replace,
};
