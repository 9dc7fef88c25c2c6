export const LOCATIONS = ['pictures', 'documents', 'custom'];

// The location of an output that no folder has taken yet.
export const UNSAVED = 'app';

export const LOCATION_NAMES = {
    pictures: 'Pictures',
    documents: 'Documents',
    custom: 'Custom folder',
    // Stands in for all three in a browser that has no folder picker.
    downloads: 'Downloads',
};

// On iOS these name the app in which the user finds the location.
const SYSTEM_APP = /^(Photos$|Files › )/;

// The real folder first, then the location that it stands for unless the folder's path says so.
export function describeLocation({ location, folderName }) {
    const name = LOCATION_NAMES[location] ?? location;
    if (!folderName || folderName.toLowerCase() === name.toLowerCase()) return name;
    if (location === 'custom' || folderName.startsWith(`${name} › `)) return folderName;
    return SYSTEM_APP.test(folderName) ? `${name} (${folderName})` : `${folderName} (${name})`;
}

// A browser cannot know that a download arrived, so its outputs are "sent" and never "saved".
export const isDownload = ({ location }) => location === 'downloads';

export const isUnsaved = (entry) => entry.location === UNSAVED;

export const whyUnsaved = (entry) => isUnsaved(entry) && (entry.saveError ?? 'saveInterrupted');

export function describeWhereabouts(entry, waitsFor) {
    if (isUnsaved(entry)) return `Not saved yet to ${waitsFor}`;
    return isDownload(entry) ? 'Sent to Downloads' : describeLocation(entry);
}

// A file that was changed elsewhere can still be previewed and shared.
export const isOutOfReach = (problem) => problem === 'fileMissing' || problem === 'folderUnavailable';
