import { iosFolder, OWN_DOCUMENTS, pickIosFolder } from './folders/iosFolders';
import { iosPhotos } from './folders/iosPhotos';

export const receiver = iosPhotos;

export const pickFolder = (location, currentUri) => pickIosFolder(currentUri);

// The folder of a location that the user does not have to pick.
export const fixedFolderUri = (location) =>
    ({ pictures: receiver.uri, documents: OWN_DOCUMENTS })[location] ?? null;

// Throws for a URI that names no folder.
export const createFolder = (uri) => (uri === receiver.uri ? receiver : iosFolder(uri));
