// Which folder each location stands for, and getting access to it.
import { fixedFolderUri, pickFolder } from '../device/locations';
import { AppError } from '../utilities/errors';
import { LOCATIONS } from '../utilities/locations';
import { createObservable } from '../utilities/observable';
import { describePlace, placeAt } from './places';
import { settings } from './settings';

// What "Change" on the Resize tab chose, until the app closes. Null follows the default.
export const temporaryChoice = createObservable(null);

export const defaultChoice = () => ({
    location: settings.get().defaultLocation,
    customFolderUri: settings.get().customFolderUri,
});

export const currentChoice = () => temporaryChoice.get() ?? defaultChoice();

export const folderUriFor = (location, { customFolderUri }) =>
    fixedFolderUri(location) ??
    (location === 'custom' ? customFolderUri : settings.get()[`${location}FolderUri`]);

export const writeAccessOf = (place) => place.writeAccess ?? place;

const writeStatus = async (folderUri) => (folderUri ? writeAccessOf(placeAt(folderUri)).status() : 'unset');

export function describeFolder(location, choice) {
    const folderUri = folderUriFor(location, choice);
    return describePlace(folderUri ? placeAt(folderUri) : null, location);
}

// For each location: its real folder, whether it is ready, and whether another can be picked.
export async function describeAllFolders(choice) {
    const folders = {};
    for (const location of LOCATIONS) {
        const status = await writeStatus(folderUriFor(location, choice)).catch(() => 'lost');
        folders[location] = {
            ...describeFolder(location, choice),
            status,
            canPick: !fixedFolderUri(location),
        };
    }
    return folders;
}

async function pickAndRemember(location, knownUri) {
    const folderUri = await pickFolder(location, knownUri);
    // A custom folder picked for one occasion must not replace the default one.
    if (folderUri && (location !== 'custom' || !settings.get().customFolderUri)) {
        await settings.change({ [`${location}FolderUri`]: folderUri });
    }
    return folderUri;
}

// Asks for whatever the location lacks. Resolves to its folder, or to null when the user declines.
export async function connect(location, choice, { pickWhenLost = true, pickAnother = false } = {}) {
    const knownUri = folderUriFor(location, choice);
    const status = pickAnother ? 'unset' : await writeStatus(knownUri);
    if (status === 'ready') return knownUri;
    if (status === 'ask') return (await writeAccessOf(placeAt(knownUri)).ask()) ? knownUri : null;
    if (status === 'blocked' || (status === 'lost' && !pickWhenLost)) return null;
    return pickAndRemember(location, knownUri);
}

export function makeDefault({ location, customFolderUri }) {
    temporaryChoice.set(null);
    return settings.change({ defaultLocation: location, ...(location === 'custom' && { customFolderUri }) });
}

// Resolves to whether the choice was applied; declining a prompt changes nothing.
export async function chooseLocation(location, { asDefault, pickAnother }) {
    const before = asDefault ? defaultChoice() : currentChoice();
    const folderUri = await connect(location, before, { pickAnother });
    if (!folderUri) return false;
    const isPickedCustom = location === 'custom' && !fixedFolderUri(location);
    const choice = { location, customFolderUri: isPickedCustom ? folderUri : before.customFolderUri };
    const standard = defaultChoice();
    const isDefault =
        location === standard.location && (!isPickedCustom || folderUri === standard.customFolderUri);
    if (asDefault) await makeDefault(choice);
    else temporaryChoice.set(isDefault ? null : choice);
    return true;
}

// The user may pick another folder when asked to confirm the custom one.
export async function replaceCustomFolder(customFolderUri) {
    if (temporaryChoice.get()) temporaryChoice.set({ ...temporaryChoice.get(), customFolderUri });
    else await settings.change({ customFolderUri });
}

// Regains access to the folder that an entry's file is in.
export async function reconnectFolder({ location, folderUri }) {
    const place = placeAt(folderUri);
    const status = await place.status();
    if (status === 'blocked') throw new AppError('accessBlocked');
    if (status === 'ask') await place.ask();
    else if (status !== 'ready' && !(await pickFolder(location, folderUri))) return;
    if ((await place.status()) !== 'ready') throw new AppError('folderUnavailable');
}

export const isPicturesBlocked = async () =>
    (await writeStatus(fixedFolderUri('pictures')).catch(() => null)) === 'blocked';
