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
    saveInterrupted: 'The save was interrupted',
    stalled: "The folder didn't answer",
    folderNotChosen: 'Save failed: permission denied. No folder was chosen',
    folderNotConfirmed: "The folder wasn't confirmed",
    fallbackDenied: 'Folder unavailable. Save failed: permission denied for Pictures',
    photosRejected: "Photos didn't accept this WEBP. Save it elsewhere",
    pickerFailed: "Couldn't open the folder picker",
    pickFinishing: 'Still finishing the selection that you stopped. Resizing may have to wait for it',
    folderUnavailable: 'Folder unavailable',
    folderWrong: ({ detail }) => `${detail} holds none of these files, so nothing was changed`,
    folderUnsupported: "That folder can't be used. In the picker's menu, choose this phone or its SD card",
    storageFailed: "Couldn't store your history or settings. Recent changes may be gone when the app closes",

    // History
    fileMissing: 'File moved or deleted',
    fileChanged: 'File changed',
    fileOffloaded: 'Stored only in iCloud. Download it in Photos or Files first',
    nameEmpty: 'Enter a name',
    nameTooLong: 'Use 100 characters or fewer',
    nameTooHeavy: 'Too long for a file name. Use fewer characters',
    nameForbidden: 'A name can\'t contain / \\ : * ? " < > |',
    nameHidden: "A name can't start with a dot",
    nameTaken: 'Name already used',
    renameFailed: "Couldn't rename the file",
    renameStalled: "The folder didn't answer, so the rename may not have happened",
    renameNotStored: "Not renamed, because History couldn't be stored",
    renameStopped: ({ detail }) =>
        `The rename stopped part-way. The file is now called ${shortenName(detail)}`,
    renameLeftOld: ({ detail }) =>
        `Renamed, but the old file couldn't be removed. ${shortenName(detail)} is still there too`,
    deleteFailed: "Couldn't delete the file",
    removalNotStored:
        "History couldn't be stored, so entries may be back at the next start. Free some storage",
    photosKept: 'Still in Photos. Allow the deletion, or delete it in the Photos app',
    shareFailed: "Couldn't share the file",
};
