import { downloadsFolder } from './browser/downloadsFolder';
import { pickedFolder } from './browser/pickedFolder';

export { keptCopies } from './browser/downloadsFolder';
export { pickBrowserFolder as pickFolder } from './browser/pickedFolder';

// The folder of a location that the user does not have to pick.
export const fixedFolderUri = () => (window.showDirectoryPicker ? null : downloadsFolder.uri);

export const createFolder = (uri) => (uri === downloadsFolder.uri ? downloadsFolder : pickedFolder(uri));
