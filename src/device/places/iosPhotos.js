import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import { AppError, toAppError } from '../../utilities/errors';
import { mediaPermission } from './mediaPermission';
import { privateFolder } from './privateFolder';

async function isInPhotos(assetId) {
    try {
        await new Asset(assetId).getFilename();
        return true;
    } catch (error) {
        if (/Asset not found/.test(error.message)) return false;
        throw error;
    }
}

async function keepWhere(assetIds, isPresent) {
    const kept = [];
    for (const assetId of assetIds) if ((await isInPhotos(assetId)) === isPresent) kept.push(assetId);
    return kept;
}

// Under limited access an asset that is out of sight looks the same as a deleted one.
const seesEverything = (permission) => permission.granted && permission.accessPrivileges === 'all';

// Photos is add-only, so the place's files are the app's own copies and `library` reaches Photos itself.
export function iosPhotos() {
    const copies = privateFolder('photos');
    return {
        ...copies,
        folderName: 'Photos',
        // The copies stay readable whatever Photos allows.
        writeAccess: mediaPermission({ writeOnly: true }),
        // Nothing tells whether an interrupted add went through; a duplicate beats a loss.
        isInGallery: async () => false,
        library: {
            async add(name) {
                try {
                    return (await Asset.create(await copies.open(name))).id;
                } catch (error) {
                    throw toAppError(error, name.endsWith('.webp') ? 'photosRejected' : 'saveFailed');
                }
            },
            async findGone(assetIds) {
                return seesEverything(await getPermissionsAsync(false)) ? keepWhere(assetIds, false) : [];
            },
            // One call, so that iOS confirms once. Returns the ids that are still there.
            async remove(assetIds) {
                const permission = await requestPermissionsAsync(false);
                if (!permission.granted) throw new AppError('photosKept');
                const visible = await keepWhere(assetIds, true);
                if (visible.length > 0) await Asset.delete(visible.map((assetId) => new Asset(assetId)));
                return seesEverything(permission) ? [] : assetIds.filter((id) => !visible.includes(id));
            },
        },
    };
}
