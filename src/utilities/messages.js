const MESSAGES = {
    // Adding and resizing
    unsupported: 'Not a supported image',
    tooLarge: 'Image too large',
    queueFull: 'Queue limit 100 images',
    invalidDimension: '1–10000 px',
    pickFailed: "Couldn't load those photos. Try adding fewer at a time",
    unreadable: "Couldn't read this file",
    damaged: 'This image is damaged or incomplete',
    heicUnavailable: 'HEIC needs Android 9 or later',
    decoderUnavailable: "The image decoder didn't load. Check the connection and retry",
    outOfMemory: 'Not enough memory for an image this size',
    encodeFailed: "Couldn't create the resized image",
    formatUnavailable: "This browser can't create that format",

    // Saving
    noSpace: 'Not enough storage',
    permissionDenied: 'Save failed: permission denied',
    saveFailed: "Save failed: the file couldn't be written",
    photosRejected: "Photos didn't accept this image",
    folderUnavailable: 'Folder unavailable',
    accessBlocked: 'Allow storage access in the system settings',
    folderUnsupported: "That folder can't be used. In the picker's menu, choose this phone or its SD card",
    storageFailed: "Couldn't store your history or settings. Recent changes may be gone when the app closes",

    // History
    fileMissing: 'File moved or deleted',
    nameEmpty: 'Enter a name',
    nameTooLong: 'Use 100 characters or fewer',
    nameTooHeavy: 'Too long for a file name. Use fewer characters',
    nameForbidden: 'A name can\'t contain / \\ : * ? " < > |',
    nameHidden: "A name can't start with a dot",
    nameTaken: 'Name already used',
    renameFailed: "Couldn't rename the file",
    deleteFailed: "Couldn't delete the file",
    photosKept: 'Still in Photos. Allow the deletion, or delete it in the Photos app',
    shareFailed: "Couldn't share the file",

    // URL import
    invalidUrl: 'Enter a link that starts with http:// or https://',
    pasteFailed: 'Nothing to paste. Copy a link first, or type it',
    offline: "You're offline — URL import needs a connection",
    notImageLink: 'Link is not an image',
    timeout: 'Download timed out',
    downloadFailed: "Couldn't keep the downloaded image",
};

export function messageFor({ kind, status }) {
    if (kind === 'http') return `Couldn't download (HTTP ${status})`;
    return MESSAGES[kind] ?? 'Something went wrong. Try again';
}

// One line for each `{ name, error }`.
export const describeFailures = (failures) =>
    failures.map(({ name, error }) => `${name}: ${messageFor(error)}`).join('\n');

export const FIT_DESCRIPTIONS = {
    fill: 'Crops to fill the size, without distortion',
    fit: 'Fits the whole image inside the size',
    stretch: 'Stretches to the exact size',
};
