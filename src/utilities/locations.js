export const LOCATIONS = ['pictures', 'documents', 'custom'];

// The location of an output that no folder has taken yet.
export const UNSAVED = 'app';

export const LOCATION_NAMES = {
    pictures: 'Pictures',
    documents: 'Documents',
    custom: 'Custom folder',
    // Stands in for all three in a browser that has no folder picker.
    downloads: 'Downloads',
    [UNSAVED]: 'Not saved yet',
};

// The chosen location and the real folder, or the folder alone when its path starts with the location.
export function describeLocation({ location, folderName }) {
    const name = LOCATION_NAMES[location] ?? location;
    if (!folderName || folderName.toLowerCase() === name.toLowerCase()) return name;
    return folderName.startsWith(`${name} › `) ? folderName : `${name} (${folderName})`;
}

export const isUnsaved = (entry) => entry.location === UNSAVED;
