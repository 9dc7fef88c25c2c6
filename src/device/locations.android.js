import { androidGallery, galleryFolderUri } from './folders/androidGallery';
import { androidPickedFolder } from './folders/androidPickedFolder';

export { pickAndroidFolder as pickFolder } from './folders/androidPickedFolder';

// Every output can be read back from its folder, so the app keeps no copies.
export const keptCopies = { names: async () => [] };

// The folder of a location that the user does not have to pick.
export const fixedFolderUri = (location) => (location === 'pictures' ? galleryFolderUri() : null);

// Null for a URI that names no folder.
export const createFolder = (uri) =>
    uri.startsWith('file:') ? androidGallery(uri) : androidPickedFolder(uri);
