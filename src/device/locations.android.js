import { androidGallery, galleryFolderUri } from './places/androidGallery';
import { androidPickedFolder } from './places/androidPickedFolder';

export { pickAndroidFolder as pickFolder } from './places/androidPickedFolder';

// The folder of a location that the user does not have to pick.
export const fixedFolderUri = (location) => (location === 'pictures' ? galleryFolderUri() : null);

export const savePlaceAt = (folderUri) =>
    folderUri.startsWith('file:') ? androidGallery(folderUri) : androidPickedFolder(folderUri);
