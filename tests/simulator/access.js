// What a URI means, and whether the app may touch it.
import { CARD, PRIMARY } from './disk';

export const DEVICE_STORAGE = 'content://com.android.externalstorage.documents';
const VOLUMES = { primary: PRIMARY, '1A2B-3C4D': CARD };

export const isContentUri = (uri) => uri.startsWith('content://');

export function treeUriOf(devicePath) {
    const [volume, root] = Object.entries(VOLUMES).find(([, prefix]) => devicePath.startsWith(prefix));
    return `${DEVICE_STORAGE}/tree/${encodeURIComponent(`${volume}:${devicePath.slice(root.length + 1)}`)}`;
}

export const documentUriOf = (treeUri, devicePath) =>
    `${treeUri}/document/${treeUriOf(devicePath).split('/').pop()}`;

// Without a grant every query comes back empty, just as for a deleted folder
// (expo-file-system/android/…/unifiedfile/SAFDocumentFile.kt).
function resolveDocument(phone, uri) {
    const [, treeUri, treeId, documentId = treeId] = uri.match(
        /^(.*\/tree\/([^/]+))(?:\/document\/([^/]+))?\/?$/,
    );
    const [, volume, relative] = decodeURIComponent(documentId).match(/^([^:]*):(.*)$/);
    const isInTree = decodeURIComponent(documentId).startsWith(decodeURIComponent(treeId));
    const path = [VOLUMES[volume], relative].filter(Boolean).join('/');
    return { path, treeUri, isAllowed: isInTree && phone.grants.has(treeUri) };
}

export const rowAt = (phone, path) => [...phone.mediaRows.values()].find((row) => row.path === path);

// Outside its own folders, Expo asks java.io.File.canRead, which is false for a file that does not
// exist yet (expo-modules-core/android/…/services/FilePermissionService.kt). From Android 11 an app
// can read only the pictures that it made.
function mayUseOnAndroid(phone, path) {
    if (path.startsWith(phone.disk.home)) return true;
    if (phone.apiLevel < 30) return phone.permissions.storage === 'granted' && Boolean(phone.disk.stat(path));
    return phone.disk.isFolder(path) || (phone.disk.isFile(path) && Boolean(rowAt(phone, path)?.isOwn));
}

// A picked folder is open for this launch only (expo-file-system/ios/FilePickingUtils.swift).
const mayUseOnIos = (phone, path) =>
    [phone.disk.home, ...phone.app.pickedFolders].some((folder) => path.startsWith(folder));

export function resolveUri(phone, uri) {
    if (isContentUri(uri)) return resolveDocument(phone, uri);
    // java.net.URI is stricter than JavaScript's URL (expo-file-system/android/…/unifiedfile/JavaFile.kt).
    if (phone.isAndroid && /[[\] "<>^`{|}#?]|%(?![\da-f]{2})/i.test(uri)) {
        throw new Error(`Illegal character in path: ${uri}`);
    }
    const path = decodeURIComponent(uri.replace('file://', '')).replace(/\/$/, '');
    return { path, isAllowed: (phone.isAndroid ? mayUseOnAndroid : mayUseOnIos)(phone, path) };
}

export function allowedPath(phone, uri) {
    const { path, isAllowed } = resolveUri(phone, uri);
    if (!isAllowed) throw new Error(`Missing permission for ${uri}`);
    return path;
}

// Android's providers answer a clash with "name (1).ext" (AOSP FileUtils.buildUniqueFile).
export function uniquePath(phone, folder, name, mark = (number) => ` (${number})`) {
    let candidate = name;
    for (let number = 1; phone.disk.stat(`${folder}/${candidate}`); number++) {
        candidate = name.replace(/(\.[^.]*)?$/, (extension) => mark(number) + extension);
    }
    return `${folder}/${candidate}`;
}
