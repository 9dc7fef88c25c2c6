// A simulated phone: what outlives the app (disk, gallery, grants, database) and the bridge that
// every native call crosses. Source paths in these files are relative to node_modules.
import { setImmediate } from 'node:timers';

import { Disk } from './disk';

const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

const CALM_TURNS = 10;
const OTHER_ACTIVITIES = /^(launchImageLibrary|getDocument|share)Async$/;

export const nativeError = (code, message) => Object.assign(new Error(message), { code });

// Expo gives a code to whatever native code throws (expo-modules-core, CodedException.kt and Exception.swift).
function throwWithCode(error) {
    throw error.code ? error : nativeError('ERR_UNEXPECTED', error.message);
}

const killed = () => nativeError('ERR_KILLED', 'The app was killed');

export class Phone {
    // 'undetermined', 'granted', 'limited', 'denied', or 'blocked' once the system stops asking.
    permissions = { storage: 'undetermined', photosAdd: 'undetermined', photosRead: 'undetermined' };
    // What the user does when asked.
    answers = { permission: 'granted', folder: undefined, photos: [], confirmsDeletion: true };
    prompts = [];
    grants = new Set();
    pipes = new Set();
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
    // Each native call so far: `{ name, blocks, writes }`. One that blocks holds the JavaScript thread.
    calls = [];
    bytesRead = 0;
    longestBlockingRun = 0;
    // `{ at, kind }`: what happens to the call at that index: 'fail', 'short', 'kill', 'kill mid-write',
    // or 'hang' (an asynchronous call never settles).
    fault = null;
    // Called with each call's name before it runs; it may throw, or change the phone.
    beforeCall = null;
    appState = 'active';
    #askedCount = 0;
    #blockingRun = 0;
    #stalls = new Set();

    constructor({ os, apiLevel = 34 }) {
        Object.assign(this, { os, apiLevel, isAndroid: os === 'android' });
        this.disk = new Disk(this);
    }

    // A new process. Calls from an earlier one no longer have any effect.
    startProcess() {
        const app = { isAlive: true, pickedFolders: new Set() };
        if (this.app) this.app.isAlive = false;
        this.app = app;
        this.appState = 'active';
        this.isSuspended = false;
        Object.assign(this.bitmaps, { live: 0, references: 0 });
        return {
            sync: (name, work) => {
                this.#countBlocking();
                return this.#run(app, name, work, true);
            },
            async: async (name, work) => {
                this.#askedCount += 1;
                await nextTurn();
                const stalled = this.#waitIfStalled(app, name);
                if (stalled) await stalled;
                const promptCount = this.prompts.length;
                const result = await Promise.resolve(this.#run(app, name, work, false)).catch(throwWithCode);
                if (!app.isAlive) throw killed();
                if (this.isAndroid && (this.prompts.length > promptCount || OTHER_ACTIVITIES.test(name)))
                    this.onCovered?.();
                return result;
            },
        };
    }

    // Resolves once the app has stopped asking for calls. Turns are counted, since a busy machine can
    // let any amount of time pass between two of them.
    async calm() {
        for (let turn = 0, seen = this.#askedCount; turn < CALM_TURNS; turn++) {
            await nextTurn();
            if (seen !== this.#askedCount) [turn, seen] = [0, this.#askedCount];
        }
    }

    // Asynchronous calls that match (a name, a pattern, or a function of the name) neither run nor
    // settle until `release()`. `count` says how many have been caught.
    stall(wanted) {
        const matches =
            typeof wanted === 'function' ? wanted : (name) => wanted.test?.(name) ?? wanted === name;
        const stall = { matches, count: 0 };
        stall.released = new Promise((resolve) => {
            stall.release = () => resolve(this.#stalls.delete(stall));
        });
        this.#stalls.add(stall);
        return stall;
    }

    // The same for the first matching call, when it is busy and not waiting for the user. On Android it holds
    // the one thread that Expo's asynchronous calls share (expo-modules-core/…/AppContext.kt), and so all of
    // them. AsyncStorage has a thread of its own.
    block(wanted) {
        const stall = this.stall((name) =>
            stall.count === 0 ? wanted.test(name) : this.isAndroid && !name.startsWith('AsyncStorage'),
        );
        return stall;
    }

    #waitIfStalled(app, name) {
        if (!app.isAlive) return null;
        if (this.fault?.kind === 'hang' && this.fault.at === this.calls.length) {
            this.calls.push({ name, blocks: false, writes: false });
            return new Promise(() => {});
        }
        const stall = [...this.#stalls].find(({ matches }) => matches(name));
        if (stall) stall.count += 1;
        return stall?.released;
    }

    // Either system empties an app's cache folder when storage runs low, Android even while it runs.
    purgeCache() {
        this.disk.list(this.disk.cache).forEach((name) => this.disk.remove(`${this.disk.cache}/${name}`));
        this.decodeCache.clear();
    }

    #run(...call) {
        try {
            return this.#runWithFault(...call);
        } catch (error) {
            return throwWithCode(error);
        }
    }

    #runWithFault(app, name, work, blocks) {
        if (!app.isAlive) throw killed();
        this.beforeCall?.(name);
        const kind = this.fault?.at === this.calls.length ? this.fault.kind : null;
        const call = { name, blocks, writes: false };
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
