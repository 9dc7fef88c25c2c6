// Older History lives in files named <page>.<revision>.json. A page is never rewritten in place:
// the next revision is checked and moved in first, so an interruption leaves a whole one.
import { createContent, discard, readText } from '../../device/content';
import { privateFolder } from '../../device/folders/privateFolder';
import { AppError, orElse } from '../../utilities/errors';
import { salvageEntries } from '../../utilities/records';
import { createPacer, twice } from '../../utilities/scheduling';
import { parseJson } from '../storage';

const folder = privateFolder('history');
const aside = privateFolder('unreadable');
// The revisions on disk of each page that was read or written, newest first. No other page is touched.
const revisions = new Map();

const nameOf = (page, revision) => `${page}.${revision}.json`;

async function listPages() {
    const pages = new Map();
    for (const name of await twice(folder.names)) {
        const [, page, revision] = name.match(/^([^.]+)\.(\d+)\.json$/) ?? [];
        if (page)
            pages.set(
                page,
                [...(pages.get(page) ?? []), Number(revision)].sort((a, b) => b - a),
            );
    }
    return pages;
}

// What is damaged is copied aside, and the rest of the page stays in use.
async function readPage(page, found) {
    let parsed;
    let name;
    for (const revision of found) {
        name = nameOf(page, revision);
        parsed = parseJson(await twice(async () => readText(await folder.open(name))));
        if (Array.isArray(parsed)) break;
    }
    const salvaged = salvageEntries(parsed);
    if (!salvaged.isWhole) await aside.put(await folder.open(name), name);
    revisions.set(page, found);
    return salvaged;
}

// Resolves to `{ pages, hasUnread }`, with each page that could be read as `{ value, isWhole }`.
export async function readPages() {
    const pace = createPacer();
    const pages = new Map();
    const listed = await listPages().catch(orElse(null));
    for (const [page, found] of listed ?? []) {
        await readPage(page, found).then((salvaged) => pages.set(page, salvaged), orElse());
        await pace();
    }
    return { pages, hasUnread: pages.size !== listed?.size };
}

// A page with no entries is removed.
export async function writePage(page, entries) {
    const older = revisions.get(page) ?? [];
    if (entries.length > 0) {
        const revision = (older[0] ?? 0) + 1;
        const text = JSON.stringify(entries);
        const content = await createContent(text, 'json');
        try {
            if ((await readText(content)) !== text) throw new AppError('storageFailed');
            revisions.set(page, [revision, ...older]);
            await folder.take(content, nameOf(page, revision));
        } finally {
            await discard(content);
        }
    }
    // Oldest first, so that an interruption never brings back an outdated revision.
    for (const revision of [...older].reverse()) {
        await folder.remove(nameOf(page, revision));
        revisions.get(page).pop();
    }
}

export async function removeUnreadPages() {
    for (const [page, found] of await listPages()) {
        if (revisions.has(page)) continue;
        revisions.set(page, found);
        await writePage(page, []);
    }
}
