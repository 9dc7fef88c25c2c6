import { shortenName } from '../display';

export const SAVING_MESSAGES = {
    // Starting
    insecurePage: 'This page needs HTTPS or localhost. Browsers open folders only for secure pages',
    startFailed: "The app couldn't start",
    screenFailed: "This screen couldn't be shown",

    // Saving
    noSpace: 'Not enough storage',
    permissionDenied: 'Save failed: permission denied',
    saveFailed: "Save failed: the file couldn't be written",
    stalled: "Save failed: the folder didn't answer",
    photosRejected: "Photos didn't accept this image",
    folderUnavailable: 'Folder unavailable',
    accessBlocked: 'Allow storage access in the system settings',
    folderUnsupported: "That folder can't be used. In the picker's menu, choose this phone or its SD card",
    storageFailed: "Couldn't store your history or settings. Recent changes may be gone when the app closes",

    // History
    fileMissing: 'File moved or deleted',
    fileChanged: 'File changed',
    nameEmpty: 'Enter a name',
    nameTooLong: 'Use 100 characters or fewer',
    nameTooHeavy: 'Too long for a file name. Use fewer characters',
    nameForbidden: 'A name can\'t contain / \\ : * ? " < > |',
    nameHidden: "A name can't start with a dot",
    nameTaken: 'Name already used',
    renameFailed: "Couldn't rename the file",
    renameStopped: ({ detail }) =>
        `The rename stopped part-way. The file is now called ${shortenName(detail)}`,
    renameLeftOld: ({ detail }) =>
        `Renamed, but the old file couldn't be removed. ${shortenName(detail)} is still there too`,
    deleteFailed: "Couldn't delete the file",
    photosKept: 'Still in Photos. Allow the deletion, or delete it in the Photos app',
    shareFailed: "Couldn't share the file",
};
