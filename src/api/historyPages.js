// Older History lives in files named <page>.<revision>.json. A page is never rewritten in place:
// the next revision is written and read back first, so an interruption leaves a whole one.
import { createContent, discard, readText } from '../device/content';
import { privateFolder } from '../device/places/privateFolder';
import { AppError } from '../utilities/errors';
import { salvageEntries } from '../utilities/records';
import { parseJson } from './storedValue';

const folder = privateFolder('history');
// Each page's revisions on disk, newest first.
const revisions = new Map();

const nameOf = (page, revision) => `${page}.${revision}.json`;
const textOf = async (name) => readText(await folder.open(name));

async function readPage(page) {
    for (const revision of revisions.get(page)) {
        const { value, isWhole } = salvageEntries(
            parseJson(await textOf(nameOf(page, revision)).catch(() => '')),
        );
        if (isWhole) return value;
    }
    // Left on disk untouched: nothing is ever filed under a page that did not load.
    return [];
}

export async function readPages() {
    for (const name of await folder.names()) {
        const [page, revision] = name.split('.');
        revisions.set(
            page,
            [...(revisions.get(page) ?? []), Number(revision)].sort((a, b) => b - a),
        );
    }
    const pages = new Map();
    for (const page of revisions.keys()) pages.set(page, await readPage(page));
    return pages;
}

export async function writePage(page, entries) {
    const older = revisions.get(page) ?? [];
    if (entries.length > 0) {
        const revision = (older[0] ?? 0) + 1;
        const text = JSON.stringify(entries);
        revisions.set(page, [revision, ...older]);
        const content = await createContent(text, 'json');
        await folder.put(content, nameOf(page, revision)).finally(() => discard(content));
        if ((await textOf(nameOf(page, revision))) !== text) throw new AppError('storageFailed');
    }
    // Oldest first, so that an interruption never brings back an outdated revision.
    for (const revision of [...older].reverse()) {
        if (await folder.open(nameOf(page, revision))) await folder.remove(nameOf(page, revision));
        revisions.get(page).pop();
    }
}
