import { downloadsFolder } from './browser/downloadsFolder';
import { pickedFolder } from './browser/pickedFolder';

const downloads = downloadsFolder();

export { pickBrowserFolder as pickFolder } from './browser/pickedFolder';

// The folder of a location that the user does not have to pick.
export const fixedFolderUri = () => (window.showDirectoryPicker ? null : downloads.folderUri);

export const savePlaceAt = (folderUri) =>
    folderUri === downloads.folderUri ? downloads : pickedFolder(folderUri);
