// What JavaScript notices when the app leaves the screen: AppState, and timers that stop.
import { setImmediate, clearImmediate } from 'node:timers';

let phone = null;
let returning = null;
const listeners = new Set();
const heldTimers = new Map();

// Android's timers wait for a frame, and a paused Activity has none (JavaTimerManager.kt).
const areTimersStopped = () => phone?.isSuspended || (phone?.isAndroid && phone.appState !== 'active');

// Wraps whichever timers are installed, Jest's fake ones too.
export function stopTimersInBackground() {
    for (const kind of ['Timeout', 'Interval']) {
        const [set, clear] = [global[`set${kind}`], global[`clear${kind}`]];
        global[`set${kind}`] = Object.assign((callback, delay, ...args) => {
            const fire = () => callback(...args);
            const timer = set(() => (areTimersStopped() ? heldTimers.set(timer, fire) : fire()), delay);
            return timer;
        }, set);
        global[`clear${kind}`] = Object.assign((timer) => {
            heldTimers.delete(timer);
            clear(timer);
        }, clear);
    }
}

function releaseTimers() {
    for (const [timer, fire] of heldTimers) {
        heldTimers.delete(timer);
        fire();
    }
}

export function setAppState(state) {
    clearImmediate(returning);
    if (phone.appState === state) return;
    // iOS passes through "inactive" both ways (RCTAppState.mm).
    for (const next of phone.isAndroid ? [state] : ['inactive', state]) {
        phone.appState = next;
        [...listeners].forEach((listener) => listener(next));
    }
    if (state === 'active') releaseTimers();
}

export function startLifecycle(newPhone) {
    phone = newPhone;
    listeners.clear();
    // On Android a picker, a prompt or a share sheet pauses the Activity, and answers just before it resumes.
    phone.onCovered = () => {
        if (phone.appState !== 'active') return;
        const { app } = phone;
        setAppState('background');
        returning = setImmediate(() => app.isAlive && setAppState('active'));
    };
    // React Native's own modules outlive a process here, and may be waiting on one of these.
    releaseTimers();
}

const { AppState } = require('react-native');
Object.defineProperty(AppState, 'currentState', { get: () => phone?.appState });
AppState.addEventListener = (type, callback) => {
    const listener = (state) => type === 'change' && callback(state);
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
};

stopTimersInBackground();
// An idle callback is a task of the JavaScript thread, and needs no frame (NativeIdleCallbacks.cpp).
Object.assign(global, { requestIdleCallback: setImmediate, cancelIdleCallback: clearImmediate });
delete global.MessageChannel;
