import { iosFolder, OWN_DOCUMENTS } from './folders/iosFolders';
import { iosPhotos } from './folders/iosPhotos';

export { pickIosFolder as pickFolder } from './folders/iosFolders';
export { keptCopies } from './folders/iosPhotos';

// The folder of a location that the user does not have to pick.
export const fixedFolderUri = (location) =>
    ({ pictures: iosPhotos.uri, documents: OWN_DOCUMENTS })[location] ?? null;

// Null for a URI that names no folder.
export const createFolder = (uri) => (uri === iosPhotos.uri ? iosPhotos : iosFolder(uri));
