import { Asset, AssetField, getPermissionsAsync, Query, requestPermissionsAsync } from 'expo-media-library';

import { toAppError } from '../../utilities/errors';
import { discard, namedCopy } from '../content';
import { mediaPermission } from './mediaPermission';
import { privateFolder } from './privateFolder';

const copies = privateFolder('photos');

const distinct = (sizes, side) => [...new Set(sizes.map((size) => size[side]))];

// Photos takes pictures, and gives them back only as far as the user lets the app see.
export const iosPhotos = {
    uri: copies.uri,
    key: copies.uri,
    uriOf: copies.uriOf,
    name: 'Photos',
    copies,
    ...mediaPermission({ writeOnly: true }),

    // With 'some', a picture that is out of sight looks the same as a deleted one.
    async sight() {
        const { granted, accessPrivileges } = await getPermissionsAsync(false);
        if (!granted) return 'none';
        return accessPrivileges === 'all' ? 'all' : 'some';
    },
    askToSee: () => requestPermissionsAsync(false),

    // Resolves to the picture's id.
    async send(content, name) {
        const { folder, copy } = await namedCopy(content, name);
        try {
            return (await Asset.create(copy)).id;
        } catch (error) {
            throw toAppError(error, name.endsWith('.webp') ? 'photosRejected' : 'saveFailed');
        } finally {
            await discard(folder);
        }
    },

    // The picture as it is now, with any edits, or null.
    openSent: (assetId) =>
        new Asset(assetId)
            .getUri()
            .catch((error) => (/Asset not found/.test(error.message) ? null : Promise.reject(error))),

    // One query for all pictures of these sizes. It leaves out hidden ones, and any that were cropped.
    listSent: (sizes) =>
        new Query()
            .within(AssetField.WIDTH, distinct(sizes, 'width'))
            .within(AssetField.HEIGHT, distinct(sizes, 'height'))
            .exeForMetadata(),

    // One call, so that iOS confirms once.
    removeSent: (assetIds) => Asset.delete(assetIds.map((assetId) => new Asset(assetId))),
};
