// Who made each file in the user's folders, judged from the disk alone, and what the app may do to it.
import { createHash } from 'node:crypto';

import { rowAt } from '../../simulator/access';
import { appFiles } from '../../simulator/folders';

export const PHOTOS = 'photos';

export const digestOf = (bytes) => createHash('md5').update(bytes).digest('hex');

// Every output here is a JPEG.
const isWhole = (bytes) => bytes.length > 2 && bytes.readUInt16BE(bytes.length - 2) === 0xffd9;

function fault(message) {
    throw new Error(message);
}

export class Ledger {
    // By path: `{ bytes, digest, isApps, isReleased, mayStay }`. A released file is one whose entry the user removed.
    files = new Map();
    // By digest: how many more whole files the app has been asked for.
    allowance = new Map();

    constructor(world) {
        this.world = world;
    }

    #read() {
        const { phone, folders, placeOf } = this.world;
        const onDisk = folders.flatMap((folder) =>
            phone.disk
                .list(placeOf(folder))
                .filter((name) => name !== '.resizer')
                .map((name) => [`${folder}/${name}`, phone.disk.read(`${placeOf(folder)}/${name}`)]),
        );
        return new Map([
            ...onDisk,
            ...[...phone.photos].map(([id, { bytes }]) => [`${PHOTOS}/${id}`, bytes]),
        ]);
    }

    // Android's storage ignores letter case, so there an entry names a file in any spelling.
    pathOf(entry) {
        const path = `${this.world.pathOf(entry.folderUri)}/${entry.assetId ?? entry.fileName}`;
        const isSpelling = (other) =>
            this.world.phone.isAndroid && other.toLowerCase() === path.toLowerCase();
        return [...this.files.keys()].find(isSpelling) ?? path;
    }

    allow(digest, count = 1) {
        this.allowance.set(digest, (this.allowance.get(digest) ?? 0) + count);
    }

    // Whatever changed since the last step was the user's doing.
    noteUserChanges() {
        const now = this.#read();
        const waiting = this.world.api?.entries().filter(({ location }) => location === 'app') ?? [];
        for (const [path, file] of [...this.files]) {
            if (now.get(path)?.equals(file.bytes)) continue;
            // It went before the app could record it, so its output is still to be saved.
            if (file.isApps && waiting.some(({ digest }) => digest === file.digest)) this.allow(file.digest);
            this.files.delete(path);
        }
        for (const [path, bytes] of now) {
            if (!this.files.has(path)) this.files.set(path, { bytes, digest: digestOf(bytes) });
        }
    }

    // The step fills in what the user confirmed: `plan`, or the entry being `renamed`.
    open(mishap) {
        this.noteUserChanges();
        return { mishap, entries: this.world.api?.entries() ?? [] };
    }

    // The only leftovers that are allowed. A card keeps what had reached it when it was pulled, and so does
    // a folder picked on iOS, which no start can reach. A kill may leave a second whole copy in Photos or
    // under a rename's other name.
    #mayStay(path, bytes, mishap, renamed) {
        const { phone, paths } = this.world;
        if (mishap?.kind === 'lose') return path.startsWith(mishap.path);
        if (!mishap?.kind.startsWith('kill')) return false;
        if (isWhole(bytes)) return path.startsWith(PHOTOS) || Boolean(renamed);
        return !phone.isAndroid && [paths.work, paths.card].some((folder) => path.startsWith(folder));
    }

    #mark(entry, marks) {
        Object.assign(this.files.get(this.pathOf(entry)) ?? {}, marks);
    }

    close({ plan, renamed, mishap, entries }, { error, wasKilled }) {
        const now = this.#read();
        const confirmed = new Map(plan?.files.map((entry) => [this.pathOf(entry), entry.digest]));
        const renamedPath = renamed && this.pathOf(renamed);
        const hasMoved = (file) =>
            [...now].some(([path, bytes]) => !this.files.has(path) && bytes.equals(file.bytes));
        let moved = null;

        for (const [path, file] of [...this.files]) {
            if (now.get(path)?.equals(file.bytes)) continue;
            if (path === renamedPath && file.digest === renamed.digest && hasMoved(file)) moved = file;
            else if (confirmed.get(path) !== file.digest && !(file.isApps && !isWhole(file.bytes)))
                fault(
                    `The app deleted or changed ${file.isApps ? 'its whole file' : "the user's file"} ${path}`,
                );
            this.files.delete(path);
        }
        for (const [path, bytes] of now) {
            if (this.files.has(path)) continue;
            const digest = digestOf(bytes);
            this.files.set(path, {
                bytes,
                digest,
                isApps: true,
                mayStay: this.#mayStay(path, bytes, mishap, renamed),
            });
            if (!isWhole(bytes)) continue;
            if (moved?.digest === digest) moved = null;
            else if (this.allowance.get(digest) > 0) this.allow(digest, -1);
            else if (!(mishap && renamed?.digest === digest)) fault(`Nobody asked for ${path}`);
        }

        // The message has told the user of a rename's old file.
        if (renamed && (wasKilled || error?.kind === 'renameLeftOld')) {
            const fileName = wasKilled ? renamed.fileName : error.detail;
            this.#mark({ ...renamed, fileName }, { mayStay: true });
        }

        // A kill ends access to a folder picked on iOS, so Save elsewhere cannot know what had reached it.
        for (const { id, attempt } of entries.filter((entry) => entry.attempt)) {
            const { api, phone, paths } = this.world;
            const folder = this.world.pathOf(attempt.folderUri);
            const isPicked = !phone.isAndroid && [paths.work, paths.card].includes(folder);
            if (isPicked && !phone.app.pickedFolders.has(folder) && !api.history.find(id)?.attempt)
                this.#mark(attempt, { mayStay: true });
        }

        const left = new Set(this.world.api.entries().map(({ id }) => id));
        const removed = entries.filter(({ id }) => !left.has(id));
        for (const entry of removed) {
            if (!plan?.entries.some(({ id }) => id === entry.id)) fault(`History lost ${entry.fileName}`);
            for (const file of [entry, entry.attempt ?? entry]) this.#mark(file, { isReleased: true });
        }
    }

    // With every folder in reach and History checked, History and the disk must tell the same story.
    assertSettled() {
        const { api, phone } = this.world;
        const entries = api.entries();
        const { temporary, staged, photoCopies } = appFiles(phone);
        const seesPhotos = phone.permissions.photosRead === 'granted';
        const claimed = new Set();

        for (const entry of entries) {
            const problem = api.outputs.problemOf(entry);
            const path = this.pathOf(entry);
            if (entry.location === 'app') {
                const file = staged.find((candidate) => candidate.includes(entry.id));
                if (problem || !file || digestOf(phone.disk.read(file)) !== entry.digest)
                    fault(`The unsaved ${entry.fileName} is lost`);
                continue;
            }
            if (!problem && claimed.has(path)) fault(`Two entries claim ${path}`);
            if (!problem) claimed.add(path);
            if (entry.assetId && !seesPhotos) continue;
            const isOwner = (other) =>
                other.location !== 'app' && this.pathOf(other) === path && !api.outputs.problemOf(other);
            if (problem === 'fileMissing' && entries.some(isOwner)) continue;
            const file = this.files.get(path);
            // From Android 11 the gallery hides other apps' pictures, and outputs that came by a folder grant.
            const isScoped = phone.isAndroid && phone.apiLevel >= 30 && entry.location === 'pictures';
            const isHidden = !file?.isApps || (file.digest !== entry.digest && !rowAt(phone, path)?.isOwn);
            if (isScoped && isHidden && problem === 'fileMissing') continue;
            const truth = file ? (file.digest === entry.digest ? null : 'fileChanged') : 'fileMissing';
            if (problem !== truth) fault(`History says ${problem} of ${path}, and the disk says ${truth}`);
        }
        for (const [path, { bytes, isApps, isReleased, mayStay }] of this.files) {
            if (!isApps || mayStay) continue;
            if (!isWhole(bytes)) fault(`${path} is left half written`);
            const isAttempted = entries.some(({ attempt }) => attempt && this.pathOf(attempt) === path);
            if (!isReleased && !claimed.has(path) && !isAttempted) fault(`${path} is not in History`);
        }

        const needsCopy = (entry) => entry.assetId && (!seesPhotos || api.outputs.problemOf(entry));
        const keepers = entries.filter((entry) => entry.location === 'app' || needsCopy(entry));
        const spare = [...temporary, ...staged, ...photoCopies].filter(
            (path) => !keepers.some(({ id }) => path.includes(id)),
        );
        if (spare.length > 0) fault(`App storage keeps ${spare.join(', ')}`);
        if (phone.isAndroid && entries.some((entry) => entry.attempt)) fault('An attempt outlasted a start');
    }
}
