import { androidGallery, galleryFolderUri } from './folders/androidGallery';
import { androidPickedFolder } from './folders/androidPickedFolder';

export { pickAndroidFolder as pickFolder } from './folders/androidPickedFolder';

export const receiver = null;

// The folder of a location that the user does not have to pick.
export const fixedFolderUri = (location) => (location === 'pictures' ? galleryFolderUri() : null);

// Throws for a URI that names no folder.
export const createFolder = (uri) =>
    uri.startsWith('file:') ? androidGallery(uri) : androidPickedFolder(uri);
