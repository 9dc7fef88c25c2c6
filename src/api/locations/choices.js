// Which folder each location leads to, and every decision that changes that.
import { fixedFolderUri } from '../../device/locations';
import { LOCATIONS } from '../../utilities/locations';
import { createObservable } from '../../utilities/observable';
import { settings } from '../settings';

const RECENT_COUNT = 5;
const FOLDER_SETTINGS = LOCATIONS.map((location) => `${location}FolderUri`);

// What "Change" on the Resize tab chose, until the app closes.
export const forNow = createObservable(null);

const unique = (uris) => [...new Set(uris.filter(Boolean))];

export const isSame = (one, other) => one?.location === other.location && one.folderUri === other.folderUri;

export const canPick = (location) => !fixedFolderUri(location);

export const destinationOf = (location) => ({
    location,
    folderUri: fixedFolderUri(location) ?? settings.get()[`${location}FolderUri`],
});

// Pictures and Documents lead to whichever folder is behind them now.
export const upToDate = (destination) =>
    destination.location === 'custom' && destination.folderUri
        ? destination
        : destinationOf(destination.location);

export const byDefault = () => destinationOf(settings.get().defaultLocation);

export const current = () => upToDate(forNow.get() ?? byDefault());

// Settings from before there was such a list know one custom folder.
const recentUris = () => settings.get().recentFolderUris ?? unique([settings.get().customFolderUri]);

// The custom folders that the sheets offer, latest first.
export const offeredUris = () =>
    unique([
        ...recentUris(),
        ...[current(), byDefault()].map(({ location, folderUri }) => location === 'custom' && folderUri),
    ]);

// Every folder that the user has picked, in the order of first picking.
export const pickedUris = () =>
    unique([
        ...(settings.get().pickedFolderUris ?? []),
        ...FOLDER_SETTINGS.map((name) => settings.get()[name]),
        ...recentUris(),
    ]);

export function forget(folderUri) {
    settings.change({
        pickedFolderUris: pickedUris(),
        recentFolderUris: recentUris().filter((uri) => uri !== folderUri),
    });
    if (isSame(forNow.get(), { location: 'custom', folderUri })) forNow.set(null);
}

// A custom folder goes first in the recent list. Any other becomes the folder behind its location.
export function remember({ location, folderUri }) {
    if (!canPick(location)) return;
    const recentFolderUris = unique([folderUri, ...recentUris()]).slice(0, RECENT_COUNT);
    settings.change({
        pickedFolderUris: unique([...pickedUris(), folderUri]),
        ...(location === 'custom' ? { recentFolderUris } : { [`${location}FolderUri`]: folderUri }),
    });
}

export function setDefault({ location, folderUri }) {
    settings.change({
        defaultLocation: location,
        ...(canPick(location) && { [`${location}FolderUri`]: folderUri }),
    });
    forNow.set(null);
}

// Puts the folder `folderUri` wherever the `lost` destination's was set, or was still to be picked.
export function replace(lost, folderUri) {
    const swap = (uri) => (uri === lost.folderUri ? folderUri : uri);
    const names = lost.folderUri ? FOLDER_SETTINGS : [`${lost.location}FolderUri`];
    settings.change({
        ...Object.fromEntries(names.map((name) => [name, swap(settings.get()[name])])),
        recentFolderUris: unique(recentUris().map(swap)),
        pickedFolderUris: unique([...pickedUris(), folderUri]),
    });
    if (lost.location === 'custom') remember({ location: 'custom', folderUri });
    if (forNow.get()) forNow.set({ ...forNow.get(), folderUri: swap(forNow.get().folderUri) });
}
