// The shapes of stored data. docs/stored-data.md describes each field.
import { OUTPUT_FORMATS } from './formats';
import { LOCATIONS } from './locations';

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isText = (value) => typeof value === 'string';
const isFlag = (value) => typeof value === 'boolean';
const isFolder = (value) => value === null || isText(value);
const isWhere = (value) => isObject(value) && LOCATIONS.includes(value.location) && isFolder(value.folderUri);

const SETTING_RULES = {
    defaultFormat: ['jpg', (value) => OUTPUT_FORMATS.includes(value)],
    defaultQuality: [85, (value) => Number.isInteger(value) && value >= 1 && value <= 100],
    defaultKeepAspect: [true, isFlag],
    defaultLocation: ['pictures', (value) => LOCATIONS.includes(value)],
    customFolderUri: [null, isFolder],
    documentsFolderUri: [null, isFolder],
    picturesFolderUri: [null, isFolder],
    recentFolderUris: [null, (value) => value === null || (Array.isArray(value) && value.every(isText))],
    folderNotice: [null, (value) => value === null || (isWhere(value) && isText(value.kind))],
    lastSize: [null, (value) => value === null || isObject(value)],
    deleteFileWithEntry: [true, isFlag],
};

export const DEFAULT_SETTINGS = Object.fromEntries(
    Object.entries(SETTING_RULES).map(([name, [initial]]) => [name, initial]),
);

// Fields this release does not know are carried along untouched.
export function salvageSettings(stored) {
    if (!isObject(stored)) return { value: DEFAULT_SETTINGS, isWhole: false };
    const fields = Object.entries(stored);
    const valid = fields.filter(([name, value]) => SETTING_RULES[name]?.[1]?.(value) ?? true);
    return {
        value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid) },
        isWhole: valid.length === fields.length,
    };
}

const isWrite = (write) => isObject(write) && isText(write.folderUri) && isText(write.fileName);
const areWrites = (writes) => writes === undefined || (Array.isArray(writes) && writes.every(isWrite));

const isEntry = (entry) =>
    isObject(entry) &&
    [entry.id, entry.fileName, entry.format, entry.location, entry.createdAt].every(isText) &&
    [entry.width, entry.height, entry.bytes].every(Number.isFinite) &&
    isFolder(entry.folderUri ?? null) &&
    isFolder(entry.folderName ?? null) &&
    (entry.meantFor === undefined || isWhere(entry.meantFor)) &&
    areWrites(entry.writes) &&
    areWrites(entry.strays);

const HANDED_OVER = ['app:photos', 'app:downloads'];

// Format 1 named the app's copy after its entry. Its strays do not tell the app's files from the
// user's, so they become writes that may neither remove nor list anything.
function fromFormat1(stored) {
    const lacksCopyName = HANDED_OVER.includes(stored.folderUri) && !stored.keptAs;
    if (!stored.strays && !lacksCopyName) return stored;
    const { strays, ...entry } = stored;
    return { ...entry, ...(strays && { writes: strays }), ...(lacksCopyName && { keptAs: entry.fileName }) };
}

export function salvageEntries(stored) {
    if (!Array.isArray(stored)) return { value: [], isWhole: false };
    const value = stored.filter(isEntry).map(fromFormat1);
    return { value, isWhole: value.length === stored.length };
}
