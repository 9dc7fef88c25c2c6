// Which folder each location leads to, and every decision that changes that.
import { fixedFolderUri } from '../../device/locations';
import { createObservable } from '../../utilities/observable';
import { settings } from '../settings';

const RECENT_COUNT = 5;

// What "Change" on the Resize tab chose, until the app closes.
export const forNow = createObservable(null);

export const isSame = (one, other) => one?.location === other.location && one.folderUri === other.folderUri;

export const canPick = (location) => !fixedFolderUri(location);

export const whereOf = (location) => ({
    location,
    folderUri: fixedFolderUri(location) ?? settings.get()[`${location}FolderUri`],
});

export const standard = () => whereOf(settings.get().defaultLocation);

export function current() {
    const chosen = forNow.get() ?? standard();
    return chosen.location === 'custom' ? chosen : whereOf(chosen.location);
}

// Settings from before there was such a list know one custom folder.
export const recentUris = () =>
    settings.get().recentFolderUris ?? [settings.get().customFolderUri].filter(Boolean);

function store(fields) {
    const isNew = ([name, value]) => String(settings.get()[name]) !== String(value);
    if (Object.entries(fields).some(isNew)) settings.change(fields);
}

export const forget = (folderUri) =>
    store({ recentFolderUris: recentUris().filter((uri) => uri !== folderUri) });

// A custom folder goes first in the recent list. Any other becomes the folder behind its location.
export function remember({ location, folderUri }) {
    if (!canPick(location)) return;
    const recentFolderUris = [...new Set([folderUri, ...recentUris()])].slice(0, RECENT_COUNT);
    store(location === 'custom' ? { recentFolderUris } : { [`${location}FolderUri`]: folderUri });
}

function storeDefault({ location, folderUri }) {
    store({ defaultLocation: location, ...(canPick(location) && { [`${location}FolderUri`]: folderUri }) });
}

export function setDefault(where) {
    remember(where);
    storeDefault(where);
    forNow.set(null);
}

export function setForNow(where) {
    remember(where);
    forNow.set(isSame(where, standard()) ? null : where);
}

export function endNotice(where) {
    if (isSame(settings.get().folderNotice, where)) store({ folderNotice: null });
}

// Puts `found` wherever `lost` was set.
export function replace(lost, found) {
    const wasForNow = forNow.get() && isSame(current(), lost);
    const wasDefault = isSame(standard(), lost);
    if (found.location === lost.location && isSame(whereOf(lost.location), lost) && canPick(lost.location))
        store({ [`${lost.location}FolderUri`]: found.folderUri });
    if (wasDefault) storeDefault(found);
    if (wasForNow) setForNow(found);
    endNotice(lost);
}
