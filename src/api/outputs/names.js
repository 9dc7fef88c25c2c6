// Which names an output may not take. Each set holds name keys, so letter case makes no difference.
import { nameKey } from '../../utilities/fileNames';
import { isUnsaved } from '../../utilities/locations';
import { history } from '../history';
import { folderOf, isInFolder } from './files';

const keysOf = (entries) => entries.map((entry) => nameKey(entry.fileName));

// What the folder holds. History adds what no listing shows: pictures in Photos, and files that
// Android hides because they came by another route.
export async function namesIn(folder) {
    const listed = folder.send ? [] : await folder.names();
    const unlisted = history
        .get()
        .entries.filter((entry) => entry.fileExists && (folder.send || entry.folderUri !== folder.uri))
        .filter((entry) => !isUnsaved(entry) && isInFolder(entry, folder));
    return new Set([...listed.map(nameKey), ...keysOf(unlisted)]);
}

function isMeantFor({ meantFor }, { location, folderUri }) {
    if (!meantFor) return true;
    return meantFor.folderUri && folderUri
        ? isInFolder(meantFor, folderOf({ folderUri }))
        : meantFor.location === location;
}

// The other outputs that wait to be saved there. With no `where`, all of them.
export const namesWaitingFor = (where, id) =>
    new Set(
        keysOf(
            history
                .get()
                .entries.filter(
                    (entry) => isUnsaved(entry) && entry.id !== id && (!where || isMeantFor(entry, where)),
                ),
        ),
    );
