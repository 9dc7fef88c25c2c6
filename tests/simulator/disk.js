// The phone's storage, in a real temporary folder. Paths here are the phone's own.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PRIMARY = '/storage/emulated/0';
export const CARD = '/storage/1A2B-3C4D';
export const ICLOUD = '/private/var/mobile/Library/Mobile Documents/com~apple~CloudDocs';

export const toUri = (devicePath) => `file://${devicePath.split('/').map(encodeURIComponent).join('/')}`;

// The sweeps make and remove thousands of folders, which takes a fraction of the time in memory.
const MEMORY_DISK = '/dev/shm';
const freeBytesIn = (folder) =>
    fs.existsSync(folder) ? fs.statfsSync(folder).bavail * fs.statfsSync(folder).bsize : 0;
const SCRATCH = freeBytesIn(MEMORY_DISK) > 2 ** 31 ? MEMORY_DISK : os.tmpdir();

export class Disk {
    freeBytes = 2 ** 36;
    writeCount = 0;
    writesShort = false;
    // Folders that can be read but not changed, like a locked card.
    readOnly = new Set();
    root = fs.mkdtempSync(path.join(SCRATCH, 'resizer-phone-'));

    constructor(phone) {
        this.phone = phone;
        this.home = phone.isAndroid ? '/data/user/0/app.offlineimageresizer' : this.#newContainer();
        [this.documents, this.cache].forEach((folder) => this.makeFolder(folder));
    }

    get documents() {
        return `${this.home}/${this.phone.isAndroid ? 'files' : 'Documents'}`;
    }

    get cache() {
        return `${this.home}/${this.phone.isAndroid ? 'cache' : 'Library/Caches'}`;
    }

    #newContainer = () => `/var/mobile/Containers/Data/Application/${randomUUID()}`;

    // iOS gives an app a new container path when it updates.
    moveContainer() {
        const moved = this.#newContainer();
        fs.renameSync(this.hostPath(this.home), this.hostPath(moved));
        this.home = moved;
    }

    // Android's shared storage ignores letter case. iOS keeps case apart, and decomposes accents.
    hostPath(devicePath) {
        if (!this.phone.isAndroid) return this.root + devicePath.replace(/^\/private/, '').normalize('NFD');
        const exact = this.root + devicePath;
        const folder = path.dirname(exact);
        if (!devicePath.startsWith('/storage/') || fs.existsSync(exact) || !fs.existsSync(folder))
            return exact;
        const wanted = path.basename(exact).toLowerCase();
        const twin = fs.readdirSync(folder).find((name) => name.toLowerCase() === wanted);
        return twin ? path.join(folder, twin) : exact;
    }

    stat = (devicePath) => fs.statSync(this.hostPath(devicePath), { throwIfNoEntry: false });
    isFile = (devicePath) => this.stat(devicePath)?.isFile() ?? false;
    isFolder = (devicePath) => this.stat(devicePath)?.isDirectory() ?? false;
    read = (devicePath) => fs.readFileSync(this.hostPath(devicePath));
    list = (devicePath) =>
        this.isFolder(devicePath) ? fs.readdirSync(this.hostPath(devicePath)).sort() : [];
    makeFolder = (devicePath) => fs.mkdirSync(this.hostPath(devicePath), { recursive: true });
    move = (from, to) => fs.renameSync(this.hostPath(from), this.hostPath(to));
    dispose = () => fs.rmSync(this.root, { recursive: true, force: true });

    filesUnder(devicePath) {
        if (this.isFile(devicePath)) return [devicePath];
        return this.list(devicePath).flatMap((name) => this.filesUnder(`${devicePath}/${name}`));
    }

    remove(devicePath) {
        for (const file of this.filesUnder(devicePath)) this.freeBytes += this.stat(file).size;
        fs.rmSync(this.hostPath(devicePath), { recursive: true, force: true });
    }

    assertWritable(devicePath) {
        if (this.readOnly.has(path.dirname(devicePath))) throw new Error('EROFS (Read-only file system)');
    }

    // Like a real disk, it keeps what fitted before it reports being full.
    write(devicePath, bytes, { append = false } = {}) {
        this.assertWritable(devicePath);
        this.writeCount += 1;
        const wanted = this.writesShort ? Math.floor(bytes.length / 2) : bytes.length;
        const written = Math.min(wanted, this.freeBytes);
        fs.writeFileSync(this.hostPath(devicePath), bytes.subarray(0, written), { flag: append ? 'a' : 'w' });
        this.freeBytes -= written;
        if (written === wanted) return;
        // iOS describes the error in the phone's language.
        throw new Error(
            this.phone.isAndroid ? 'write failed: ENOSPC (No space left on device)' : 'Das Volume ist voll.',
        );
    }

    // A write by the user or another app, which no fault touches.
    plant(devicePath, bytes) {
        this.makeFolder(path.dirname(devicePath));
        fs.writeFileSync(this.hostPath(devicePath), bytes);
    }
}
