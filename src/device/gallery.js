// The system's pickers. A picked file is `{ name, bytes, take, drop }`: `take()` resolves to content that
// the app owns, `drop()` lets the file go unread, and `bytes` is set where the size is known before copying.
import * as DocumentPicker from 'expo-document-picker';
import { copyAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { AppError, orElse } from '../utilities/errors';
import { MAX_QUEUE_LENGTH } from '../utilities/limits';
import { CACHE_URI, TEMPORARY_URI } from './appFolders';
import { discard, isInCache, scratchUri } from './content';

const IS_ANDROID = Platform.OS === 'android';
const GALLERY_COPIES_URI = `${CACHE_URI}ImagePicker/`;

const GALLERY_OPTIONS = {
    mediaTypes: ['images'],
    // These two copy the original bytes.
    quality: 1,
    preferredAssetRepresentationMode: 'current',
    allowsMultipleSelection: true,
    orderedSelection: true,
    // Older Android pickers cannot show a limit, and the module then drops the extras unseen. 0 is none.
    selectionLimit: IS_ANDROID ? 0 : MAX_QUEUE_LENGTH,
};

const deliveredNames = new Set();
// Follows the module's own flag, which makes Android answer one further launch with "cancelled".
let isGalleryOpen = false;
let endOpenPick = null;

const namesIn = (folderUri) => readDirectoryAsync(folderUri).catch(orElse([]));

// The user's own file, which `discard` leaves alone, or a copy that iOS put in the app's inbox.
function documentAt(uri, name, bytes) {
    const drop = () => discard(uri);
    async function take() {
        const copy = scratchUri('source');
        try {
            // The newer call copies nothing from a pipe, which is what some cloud providers give.
            await copyAsync({ from: uri, to: copy });
            return copy;
        } catch (error) {
            await discard(copy);
            throw error;
        } finally {
            await drop();
        }
    }
    return { name, bytes, take, drop };
}

// The module copies each photo into the cache, except one of unknown type on Android.
const filesOf = (result) =>
    (result?.assets ?? []).map(({ uri, fileName: name }) => {
        if (!isInCache(uri)) return documentAt(uri, name);
        deliveredNames.add(uri.split('/').pop());
        return { name, take: async () => uri, drop: () => discard(uri) };
    });

// One photo that cannot be loaded fails the selection, and the copies made before it stay behind.
async function failSelection(error) {
    const strays = (await namesIn(GALLERY_COPIES_URI)).filter((name) => !deliveredNames.has(name));
    await Promise.all(strays.map((name) => discard(GALLERY_COPIES_URI + name)));
    throw error;
}

export const isGalleryAllowed = async () => (await ImagePicker.getMediaLibraryPermissionsAsync()).granted;

// Prompts only the first time: the system picker works whatever the answer.
export async function askForGalleryOnce() {
    const { status, granted } = await ImagePicker.getMediaLibraryPermissionsAsync();
    return status === 'undetermined'
        ? (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted
        : granted;
}

function launchGallery() {
    isGalleryOpen = true;
    return ImagePicker.launchImageLibraryAsync(GALLERY_OPTIONS).finally(() => (isGalleryOpen = false));
}

export async function pickFromGallery() {
    if (IS_ANDROID && isGalleryOpen) await launchGallery();
    const picking = launchGallery().then(filesOf, failSelection);
    const interruption = await Promise.race([
        picking.then(() => null),
        new Promise((resolve) => (endOpenPick = resolve)),
    ]);
    if (!interruption) return picking;
    picking.then((late) => late.forEach((file) => file.drop())).catch(orElse());
    throw interruption;
}

// When Android destroys the Activity behind the picker, the open pick never settles, and its selection
// may be handed over later. When it kills the process outright, the selection is lost.
export async function takeInterruptedPick() {
    endOpenPick?.(new AppError('pickInterrupted'));
    const inbox = !IS_ANDROID && (await namesIn(TEMPORARY_URI)).find((name) => name.endsWith('-Inbox'));
    if (inbox) await discard(`${TEMPORARY_URI}${inbox}/`);
    return ImagePicker.getPendingResultAsync().then(filesOf, failSelection);
}

export const hasFilePicker = true;

// The module's own copying would hold Android's main thread, and fail every file over one.
export async function pickFiles() {
    const { assets } = await DocumentPicker.getDocumentAsync({
        type: 'image/*',
        multiple: true,
        copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({ uri, name, size }) => documentAt(uri, name, size));
}
