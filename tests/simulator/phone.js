// A simulated phone: what outlives the app (disk, gallery, grants, database) and the bridge that
// every native call crosses. Source paths in these files are relative to node_modules.
import { setImmediate } from 'node:timers';

import { Disk } from './disk';

const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

export const nativeError = (code, message) => Object.assign(new Error(message), { code });

export class Phone {
    // 'undetermined', 'granted', 'limited', 'denied', or 'blocked' once the system stops asking.
    permissions = { storage: 'undetermined', photosAdd: 'undetermined', photosRead: 'undetermined' };
    // What the user does when asked.
    answers = { permission: 'granted', folder: undefined, photos: [], confirmsDeletion: true };
    prompts = [];
    grants = new Set();
    mediaRows = new Map();
    pendingMediaRows = 0;
    photos = new Map();
    database = new Map();
    decodeCache = new Map();
    shared = [];
    encodes = [];
    clipboard = '';
    isOnline = true;
    awakeTags = new Set();
    bitmaps = { live: 0, peak: 0, limit: 2 ** 30, decodedPixels: 0, references: 0 };
    calls = [];
    bytesRead = 0;
    longestBlockingRun = 0;
    // `{ at, kind }`: what happens to the call at that index. Kinds are listed in `#run`.
    fault = null;
    // Called with each call's name before it runs; it may throw, or change the phone.
    beforeCall = null;
    #blockingRun = 0;

    constructor({ os, apiLevel = 34 }) {
        Object.assign(this, { os, apiLevel, isAndroid: os === 'android' });
        this.disk = new Disk(this);
    }

    // A new process. Calls from an earlier one no longer have any effect.
    startProcess() {
        const app = { isAlive: true, pickedFolders: new Set() };
        if (this.app) this.app.isAlive = false;
        this.app = app;
        Object.assign(this.bitmaps, { live: 0, references: 0 });
        return {
            sync: (name, work) => {
                this.#countBlocking();
                return this.#run(app, name, work);
            },
            async: async (name, work) => {
                await nextTurn();
                const result = await this.#run(app, name, work);
                if (!app.isAlive) throw new Error('The app was killed');
                return result;
            },
        };
    }

    #run(app, name, work) {
        if (!app.isAlive) throw new Error('The app was killed');
        this.beforeCall?.(name);
        const kind = this.fault?.at === this.calls.length ? this.fault.kind : null;
        const call = { name, writes: false };
        this.calls.push(call);
        if (kind === 'fail') throw nativeError('ERR_UNEXPECTED', `${name} failed`);
        const writesBefore = this.disk.writeCount;
        this.disk.writesShort = kind === 'short' || kind === 'kill mid-write';
        try {
            return work();
        } finally {
            call.writes = this.disk.writeCount > writesBefore;
            this.disk.writesShort = false;
            if (kind?.startsWith('kill')) app.isAlive = false;
        }
    }

    // Blocking calls made in one turn of the event loop, when no frame can be drawn.
    #countBlocking() {
        if (this.#blockingRun === 0) setImmediate(() => (this.#blockingRun = 0));
        this.longestBlockingRun = Math.max(this.longestBlockingRun, ++this.#blockingRun);
    }

    // Android asks again after one refusal and stops after two; iOS asks once.
    requestPermission(name) {
        const now = this.permissions[name];
        if (now === 'undetermined' || now === 'denied') {
            this.prompts.push(name);
            const isFinal = this.answers.permission === 'denied' && (now === 'denied' || !this.isAndroid);
            this.permissions[name] = isFinal ? 'blocked' : this.answers.permission;
        }
        return this.permissionReply(name);
    }

    permissionReply(name) {
        const state = name ? this.permissions[name] : 'granted';
        const granted = state === 'granted' || state === 'limited';
        return {
            granted,
            status: granted ? 'granted' : state.replace('blocked', 'denied'),
            canAskAgain: state !== 'blocked',
            accessPrivileges: { granted: 'all', limited: 'limited' }[state] ?? 'none',
        };
    }
}
