// What the user's three locations mean. A `where` is `{ location, folderUri }`: a location and the
// folder that it leads to, null while none is picked.
//
// `pick` and `connect` ask, and resolve to a where or to null. They add a custom folder to the recent
// list and decide nothing else: their caller does.
import { pickFolder } from '../../device/locations';
import { createObservable } from '../../utilities/observable';
import { createLane } from '../../utilities/scheduling';
import { settings } from '../settings';
import * as choices from './choices';
import { folderAt, receivingFolder, statusOf } from './folders';

const { canPick, current, endNotice, forNow, isSame, remember, replace, standard, whereOf } = choices;

const oneQuestionAtATime = createLane();
let question = null;

const snapshot = () => ({
    current: current(),
    standard: standard(),
    isTemporary: Boolean(forNow.get()),
    notice: settings.get().folderNotice,
    question,
});
const state = createObservable(snapshot());
const publish = () => state.set(snapshot());
settings.subscribe(publish);
forNow.subscribe(publish);

function describe({ location, folderUri }) {
    const folder = folderUri ? folderAt(folderUri) : {};
    return { location: folder.location ?? location, folderName: folder.name ?? null };
}

// The picker opens at `startUri`, if that still names a folder.
async function pick(location, startUri = location === 'custom' ? null : whereOf(location).folderUri) {
    const folderUri = await pickFolder(location, startUri && folderAt(startUri).uri);
    if (folderUri && location === 'custom') remember({ location, folderUri });
    return folderUri ? { location, folderUri } : null;
}

async function connect({ location, folderUri }) {
    const status = await statusOf({ folderUri });
    const isAllowed = status === 'ready' || (status === 'ask' && (await folderAt(folderUri).ask()));
    if (isAllowed) return { location, folderUri };
    return status !== 'ask' && canPick(location) ? pick(location, folderUri) : null;
}

const explain = (kind, where) =>
    oneQuestionAtATime(async () => {
        const answer = await new Promise((resolve) => {
            question = { kind, where, answer: resolve };
            publish();
        });
        question = null;
        publish();
        return answer;
    });

// For a save, where the user did not ask for a picker. Resolves to a where that is ready, or to null.
async function open(where, { isFallback = false } = {}) {
    const { location } = where;
    const status = await statusOf(where);
    if (status === 'ready' && canPick(location)) return where;
    if (location !== 'custom' && !isSame(whereOf(location), where))
        return open(whereOf(location), { isFallback });
    if (status === 'ready') return where;
    if (status === 'lost' && (location === 'custom' || !canPick(location))) return null;
    const reason = { confirm: 'confirm', lost: 'lost', unset: isFallback && 'fallback' }[status];
    if (reason && !(await explain(reason, where))) return null;
    const found = await connect(where).catch(() => null);
    if (found) replace(where, found);
    return found;
}

// Pictures, Documents, and the recent custom folders with the selected one.
function list(selected) {
    const customUris = canPick('custom')
        ? new Set(
              [...choices.recentUris(), selected?.location === 'custom' && selected.folderUri].filter(
                  Boolean,
              ),
          )
        : new Set([whereOf('custom').folderUri]);
    const customs = (customUris.size > 0 ? [...customUris] : [null]).map((folderUri) => ({
        location: 'custom',
        folderUri,
    }));
    return [whereOf('pictures'), whereOf('documents'), ...customs].map((where) => ({
        ...where,
        folderName: describe(where).folderName,
        canPick: canPick(where.location),
        isSelected: isSame(selected, where),
    }));
}

export const locations = {
    get: state.get,
    subscribe: state.subscribe,
    describe,
    list,
    whereOf,
    isSame,
    folderAt,
    receivingFolder,
    status: statusOf,

    pick: (location) => pick(location),
    connect,
    open,

    setDefault: choices.setDefault,
    useForNow: choices.setForNow,
    remember,
    replace,
    forget: choices.forget,

    // The notice says that outputs went to another folder than `where`.
    showNotice(kind, { location, folderUri }) {
        const notice = settings.get().folderNotice;
        if (notice?.kind !== kind || !isSame(notice, { location, folderUri }))
            settings.change({ folderNotice: { kind, location, folderUri } });
    },
    endNotice,
    dismissNotice: () => settings.change({ folderNotice: null }),

    // A folder that refuses files looks ready too, so only a save ends that notice.
    async refresh() {
        const notice = settings.get().folderNotice;
        if (notice?.kind === 'folderLost' && (await statusOf(notice)) === 'ready') endNotice(notice);
    },
};
