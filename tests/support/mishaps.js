// Things that go wrong while the app writes, the same on every platform. `place` is what `app.folder` takes.
import { folderPath } from '../simulator/folders';
import { until } from './until';

// Runs in the page. The next write to that folder is held, or fails after the mishap.
function interceptNextWrite([folderName, mode]) {
    const { prototype } = window.FileSystemDirectoryHandle;
    const { getFileHandle } = prototype;
    prototype.getFileHandle = async function (name, options) {
        const file = await getFileHandle.call(this, name, options);
        if (this.name !== folderName || !options?.create) return file;
        prototype.getFileHandle = getFileHandle;
        const createWritable = file.createWritable.bind(file);
        file.createWritable = async () => {
            window.isWriting = true;
            await (mode === 'hold' ? new Promise((resolve) => (window.release = resolve)) : window.mishap());
            if (mode === 'fail') throw new DOMException('', 'NotFoundError');
            return createWritable();
        };
        return file;
    };
}

function cutNextWrite({ phone }, place, mishap) {
    const { disk } = phone;
    const { write } = disk;
    disk.write = (path, bytes, options) => {
        if (!path.startsWith(`${folderPath(phone, place)}/`) || path.includes('/.resizer/')) {
            return write.call(disk, path, bytes, options);
        }
        disk.write = write;
        disk.write(path, bytes.subarray(0, bytes.length / 2));
        mishap();
        throw new Error('EIO (I/O error)');
    };
}

// `mishap` happens in the middle of the next write to that folder, which fails.
export async function duringNextWrite(app, place, mishap) {
    if (app.phone) return cutNextWrite(app, place, mishap);
    await app.page.exposeFunction('mishap', mishap);
    await app.page.evaluate(interceptNextWrite, [place, 'fail']);
}

// The next write to a picked folder does not return until `release()`. `reached()` waits for it to begin.
export async function holdNextWrite(app, place) {
    if (app.phone) {
        const stall = app.phone.block(/^(writeAsStringAsync|File\.copy)$/);
        return { reached: () => until(() => stall.count > 0), release: stall.release };
    }
    await app.page.evaluate(interceptNextWrite, [place, 'hold']);
    return {
        reached: () => app.page.waitForFunction('window.isWriting'),
        release: () => app.page.evaluate('window.release()'),
    };
}

// Kills the app in the middle of the write that `start` leads to, and launches it again.
export async function killDuringWrite(app, place, start) {
    if (app.phone) cutNextWrite(app, place, () => (app.phone.app.isAlive = false));
    const held = app.page && (await holdNextWrite(app, place));
    await start();
    await (held ? held.reached() : until(() => !app.phone.app.isAlive));
    await app.launch();
}

// In a browser this lasts until the next launch.
export function makeReadOnly(app, place) {
    if (app.phone) return app.folder(place).setReadOnly();
    return app.page.evaluate((folderName) => {
        const { prototype } = window.FileSystemDirectoryHandle;
        for (const [method, changes] of [
            ['getFileHandle', (options) => options?.create],
            ['removeEntry', () => true],
        ]) {
            const original = prototype[method];
            prototype[method] = async function (name, options) {
                if (this.name === folderName && changes(options))
                    throw new DOMException('', 'NoModificationAllowedError');
                return original.call(this, name, options);
            };
        }
    }, place);
}

// Files of that name cannot be deleted.
export function lockFile(app, name) {
    if (app.page) {
        return app.page.evaluate((locked) => {
            const { prototype } = window.FileSystemDirectoryHandle;
            const { removeEntry } = prototype;
            prototype.removeEntry = async function (entry) {
                if (entry === locked) throw new DOMException('', 'NoModificationAllowedError');
                return removeEntry.call(this, entry);
            };
        }, name);
    }
    const { disk } = app.phone;
    const { remove } = disk;
    disk.remove = (path) => {
        if (path.endsWith(`/${name}`)) throw new Error('EACCES (Permission denied)');
        remove.call(disk, path);
    };
}

// A file of exactly that name finds the storage full.
export function fillStorageAt(app, name) {
    if (app.page) {
        return app.page.evaluate((full) => {
            const { prototype } = window.FileSystemFileHandle;
            const { createWritable } = prototype;
            prototype.createWritable = async function () {
                if (this.name === full) throw new DOMException('', 'QuotaExceededError');
                return createWritable.call(this);
            };
        }, name);
    }
    const { disk } = app.phone;
    const { write } = disk;
    disk.write = (path, ...rest) => {
        if (path.endsWith(`/${name}`)) throw new Error('ENOSPC (No space left on device)');
        write.call(disk, path, ...rest);
    };
}

// The database refuses every write, until the returned function is called.
export async function breakDatabase(app) {
    if (app.page) {
        await app.page.evaluate(() => {
            window.Storage.prototype.setItem = () => {
                throw new DOMException('', 'QuotaExceededError');
            };
        });
        return () => {};
    }
    app.phone.beforeCall = (name) => {
        if (name === 'AsyncStorage.set') throw new Error('database or disk is full');
    };
    return () => (app.phone.beforeCall = null);
}
