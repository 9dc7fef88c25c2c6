// The shapes of stored data. docs/stored-data.md describes each field.
import { OUTPUT_FORMATS } from './formats';
import { LOCATIONS } from './locations';

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isText = (value) => typeof value === 'string';
const isFlag = (value) => typeof value === 'boolean';
const isFolder = (value) => value === null || isText(value);

const SETTING_RULES = {
    defaultFormat: ['jpg', (value) => OUTPUT_FORMATS.includes(value)],
    defaultQuality: [85, (value) => Number.isInteger(value) && value >= 1 && value <= 100],
    defaultKeepAspect: [true, isFlag],
    defaultLocation: ['pictures', (value) => LOCATIONS.includes(value)],
    customFolderUri: [null, isFolder],
    documentsFolderUri: [null, isFolder],
    picturesFolderUri: [null, isFolder],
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
    const valid = fields.filter(([name, value]) => SETTING_RULES[name]?.[1](value) ?? true);
    return {
        value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid) },
        isWhole: valid.length === fields.length,
    };
}

const isStray = (stray) => isObject(stray) && isText(stray.folderUri) && isText(stray.fileName);

const isEntry = (entry) =>
    isObject(entry) &&
    [entry.id, entry.fileName, entry.format, entry.location, entry.createdAt].every(isText) &&
    [entry.width, entry.height, entry.bytes].every(Number.isFinite) &&
    isFolder(entry.folderUri ?? null) &&
    isFolder(entry.folderName ?? null) &&
    (entry.strays === undefined || (Array.isArray(entry.strays) && entry.strays.every(isStray)));

export function salvageEntries(stored) {
    if (!Array.isArray(stored)) return { value: [], isWhole: false };
    const value = stored.filter(isEntry);
    return { value, isWhole: value.length === stored.length };
}
