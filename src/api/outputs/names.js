// Which names an output may not take, and which entry a name's file belongs to.
import { nameKey } from '../../utilities/fileNames';
import { isUnsaved } from '../../utilities/locations';
import { history } from '../history';
import { locations } from '../locations';
import { folderOf, isSameFolder } from './files';

export const listNameKeys = async (destination) =>
    new Set((await folderOf(destination).names()).map(nameKey));

// Whether another entry has that name in a way that no listing shows: it waits to be saved there, is in
// Photos or Downloads, or came by another route, whose files Android hides.
export const isReserved = (fileName, destination, id) =>
    history.named(fileName).some((other) => {
        if (other.id === id) return false;
        if (isUnsaved(other)) {
            const meantFor = locations.meantFor(other);
            return locations.isSame(meantFor, destination) || isSameFolder(meantFor, destination);
        }
        if (!other.fileExists || !isSameFolder(other, destination)) return false;
        return folderOf(other).keepsOwnNames || other.folderUri !== destination.folderUri;
    });

// A name is free again once its file is gone, so several entries can have it. The file belongs to the one
// with its digest. Between equals, it belongs to one that had its file at the last check, or else the newest.
export const belongsToAnother = (file, digest) =>
    !folderOf(file).keepsOwnNames &&
    history.named(file.fileName).some((other) => {
        if (other.id === file.id || other.digest !== digest) return false;
        if (isUnsaved(other) || !isSameFolder(other, file)) return false;
        if (file.digest !== digest) return true;
        return other.fileExists === file.fileExists ? other.createdAt > file.createdAt : other.fileExists;
    });
