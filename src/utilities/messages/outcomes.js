// Sentences about several outputs at once. They stay short however many there are.
import { countOf } from '../display';
import { describeLocation, isDownload } from '../locations';
import { messageFor } from '.';

const MAX_FOLDERS_NAMED = 3;

// `[entry, count]` for each folder, with one of its entries.
function countByFolder(entries) {
    const counts = new Map();
    for (const entry of entries) {
        const tally = counts.get(entry.folderUri);
        if (tally) tally[1] += 1;
        else counts.set(entry.folderUri, [entry, 1]);
    }
    return [...counts.values()];
}

function nameFolders(entries) {
    const names = [...new Set(countByFolder(entries).map(([entry]) => describeLocation(entry)))];
    const others = names.splice(MAX_FOLDERS_NAMED).length;
    if (others > 0) names.push(countOf(others, 'other folder'));
    return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

const isOrAre = (entries) => (entries.length === 1 ? 'is' : 'are');

// One line for each folder: "3 saved to Work".
export const describeSaved = (entries, verb = 'saved') =>
    countByFolder(entries).map(
        ([entry, count]) => `${count} ${isDownload(entry) ? 'sent' : verb} to ${describeLocation(entry)}`,
    );

// What a retry or a copy did. `verb` is 'saved' or 'copied'.
export function describeOutcome({ saved, already = [], failures, lost }, verb) {
    const isAllThere = saved.length + failures.length === 0;
    return [
        lost && `${lost} is unavailable.`,
        ...describeSaved(saved, verb),
        already.length > 0 &&
            `${isAllThere ? 'Already' : `${already.length} already`} saved in ${nameFolders(already)}`,
        failures.length > 0 && `${failures.length} not ${verb}. ${messageFor(failures[0].error)}`,
    ]
        .filter(Boolean)
        .join('\n');
}

// What confirming a plan to delete or clear will do: `effects` for saved files, `losses` for only copies.
export function describePlan({ files, changed, offloaded, unreachable, onlyCopies }) {
    const downloads = onlyCopies.filter(isDownload);
    const unsavedCount = onlyCopies.length - downloads.length;
    return {
        effects: [
            files.length > 0
                ? `${countOf(files.length, 'file')} will also be deleted from ${nameFolders(files)}. This can't be undone.`
                : 'No saved file is deleted.',
            changed.length > 0 &&
                `${countOf(changed.length, 'file')} that changed outside this app ${isOrAre(changed)} kept.`,
            offloaded.length > 0 &&
                `${countOf(offloaded.length, 'file')} stored only in iCloud can't be checked, and ${isOrAre(offloaded)} kept.`,
            unreachable.length > 0 &&
                `${countOf(unreachable.length, 'file')} in ${nameFolders(unreachable)} can't be reached, and ${isOrAre(unreachable)} kept.`,
        ].filter(Boolean),
        losses: [
            unsavedCount > 0 &&
                `${countOf(unsavedCount, 'image')} not saved yet will be lost: the only copy is in this app.`,
            downloads.length > 0 &&
                `The app's copy of ${countOf(downloads.length, 'image')} goes. Check your Downloads first.`,
        ].filter(Boolean),
    };
}

export const describeUnsaved = (entries) =>
    `${countOf(entries.length, 'image')} ${isOrAre(entries)} waiting to be saved.`;

export const describeUnreadable = (entries) =>
    entries.length > 0
        ? "Part of History couldn't be read. The rest is here, and no file was touched."
        : "History couldn't be read. No file was touched.";

// `folder` is the name of one that is revoked or missing.
export const describeLost = (folder, location) =>
    `${folder} is unavailable${location === 'pictures' ? '' : '. Saving to Pictures'}`;

export const describeFallback = (folder, entries) =>
    `${folder} is unavailable, so ${countOf(entries.length, 'image')} went to Pictures instead.`;

export function describeTakeOver({ lost, found, wasDefault, wasCurrent, fileCount }) {
    const role = (wasDefault && ' as the default') || (wasCurrent && ' until the app closes') || '';
    const files = fileCount > 0 ? ` ${countOf(fileCount, 'file')} found there.` : '';
    return `${found} takes the place of ${lost}${role}.${files}`;
}

// Why a folder picker is about to open.
export const describeQuestion = (kind, folder) =>
    ({
        confirm: {
            title: 'Confirm the folder',
            reason: `Access to ${folder} ends when the app closes. The picker opens at that folder: tap Open to go on saving there. Another folder would take its place.`,
        },
        lost: {
            title: 'Folder unavailable',
            reason: `${folder} can't be reached. Choose it again, or another folder to take its place.`,
        },
        lostOrPictures: {
            title: 'Folder unavailable',
            reason: `${folder} can't be reached. Choose it again, or another folder to take its place. Otherwise images go to Pictures.`,
        },
        fallback: {
            title: 'Choose a Pictures folder',
            reason: "The folder you chose can't be used, so images go to Pictures instead. Choose the folder to use as Pictures from now on.",
        },
    })[kind];
