import { downloadsFolder } from './browser/downloadsFolder';
import { pickedFolder } from './browser/pickedFolder';

export { pickBrowserFolder as pickFolder } from './browser/pickedFolder';

export const receiver = downloadsFolder;

// The folder of a location that the user does not have to pick.
export const fixedFolderUri = () => (window.showDirectoryPicker ? null : receiver.uri);

// Throws for a URI that names no folder.
export const createFolder = (uri) => (uri === receiver.uri ? receiver : pickedFolder(uri));
