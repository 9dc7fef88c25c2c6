import { iosFolder, OWN_DOCUMENTS, pickIosFolder } from './places/iosFolders';
import { iosPhotos } from './places/iosPhotos';

const photos = iosPhotos();

export const pickFolder = (location, currentUri) => pickIosFolder(currentUri);

// The folder of a location that the user does not have to pick.
export const fixedFolderUri = (location) =>
    ({ pictures: photos.folderUri, documents: OWN_DOCUMENTS })[location] ?? null;

export const savePlaceAt = (folderUri) => (folderUri === photos.folderUri ? photos : iosFolder(folderUri));
