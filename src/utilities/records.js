// The shapes of stored data. docs/stored-data.md describes each field.
import { OUTPUT_FORMATS } from './formats';
import { isUnsaved, LOCATIONS } from './locations';

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isText = (value) => typeof value === 'string';
const isFlag = (value) => typeof value === 'boolean';
const isFolder = (value) => value === null || isText(value);
const isUriList = (value) => value === null || (Array.isArray(value) && value.every(isText));
const isDestination = (value) =>
    isObject(value) && LOCATIONS.includes(value.location) && isFolder(value.folderUri);

const SETTING_RULES = {
    defaultFormat: ['jpg', (value) => OUTPUT_FORMATS.includes(value)],
    defaultQuality: [85, (value) => Number.isInteger(value) && value >= 1 && value <= 100],
    defaultKeepAspect: [true, isFlag],
    defaultLocation: ['pictures', (value) => LOCATIONS.includes(value)],
    customFolderUri: [null, isFolder],
    documentsFolderUri: [null, isFolder],
    picturesFolderUri: [null, isFolder],
    recentFolderUris: [null, isUriList],
    pickedFolderUris: [null, isUriList],
    lastSize: [null, (value) => value === null || isObject(value)],
    deleteFileWithEntry: [true, isFlag],
};

export const DEFAULT_SETTINGS = Object.fromEntries(
    Object.entries(SETTING_RULES).map(([name, [initial]]) => [name, initial]),
);

// Fields this release does not know are carried along untouched.
export function salvageSettings(stored) {
    if (!isObject(stored)) return { value: DEFAULT_SETTINGS, isWhole: false };
    // Format 2 stored a notice.
    const fields = Object.entries(stored).filter(([name]) => name !== 'folderNotice');
    const valid = fields.filter(([name, value]) => SETTING_RULES[name]?.[1]?.(value) ?? true);
    return {
        value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid) },
        isWhole: valid.length === fields.length,
    };
}

const isAttempt = (value) => isObject(value) && isText(value.folderUri) && isText(value.fileName);

const isEntry = (entry) =>
    isObject(entry) &&
    [entry.id, entry.fileName, entry.format, entry.location, entry.createdAt].every(isText) &&
    [entry.width, entry.height, entry.bytes].every(Number.isFinite) &&
    isFolder(entry.folderUri ?? null) &&
    isFolder(entry.folderName ?? null) &&
    (entry.meantFor === undefined || isDestination(entry.meantFor)) &&
    (entry.attempt === undefined || isAttempt(entry.attempt));

const WITH_KEPT_COPY = ['app:photos', 'app:downloads'];

// Formats 1 and 2 listed every name under which a file might turn up, as `strays` or `writes`. The last
// becomes the attempt, if it can still give the entry its file. `isInherited` keeps it from removing any.
function withOneAttempt({ strays, writes = strays, isChanged, isReplaced, ...entry }) {
    const isOfUse = (write) => isAttempt(write) && (isUnsaved(entry) || write.folderUri === entry.folderUri);
    const last = Array.isArray(writes) && writes.findLast(isOfUse);
    if (!last) return entry;
    const { location, folderUri, fileName } = last;
    const keptAs = strays && WITH_KEPT_COPY.includes(entry.folderUri) ? fileName : undefined;
    return { ...entry, attempt: { location, folderUri, fileName, keptAs, isInherited: true } };
}

function upgrade(stored) {
    const isOlder = stored.strays || stored.writes || stored.isChanged || stored.isReplaced;
    const entry = isOlder ? withOneAttempt(stored) : stored;
    // Format 1 named the app's copy after its entry.
    const lacksCopyName = WITH_KEPT_COPY.includes(entry.folderUri) && !entry.keptAs;
    return lacksCopyName ? { ...entry, keptAs: entry.fileName } : entry;
}

export function salvageEntries(stored) {
    if (!Array.isArray(stored)) return { value: [], isWhole: false };
    const value = stored.filter(isEntry).map(upgrade);
    return { value, isWhole: value.length === stored.length };
}
