// Every failure the user can see has a `kind`, and `messages` holds the words for each.
//
// A failure is expected when the app threw it on purpose or the platform refused a call. Anything else is
// a fault in the app: it gets the kind 'unexpected', so it is never shown as a folder or image problem.
// Both go to the console, which is the app's only log.
export class AppError extends Error {
    // `detail` is what the message names: a file's type, a name, what a server sent.
    constructor(kind, { cause, status, detail } = {}) {
        super(kind, { cause });
        Object.assign(this, { kind, status, detail });
    }
}

// Expo's native errors and the browser's DOMExceptions have a code. JavaScript's own have none.
const isFromPlatform = (error) => error?.code !== undefined;

// No library gives a full disk its own code, so it is known by its wording.
const DISK_FULL = /ENOSPC|No space left|enough space|QuotaExceeded|disk is full/i;

// `refusalKind` is what it means here if the platform refused.
export function toAppError(error, refusalKind) {
    if (error instanceof AppError) return error;
    if (!refusalKind || !isFromPlatform(error)) {
        console.error('[resizer] unexpected', error);
        return new AppError('unexpected', { cause: error });
    }
    const kind = DISK_FULL.test(`${error.name} ${error.message}`) ? 'noSpace' : refusalKind;
    console.info(`[resizer] ${kind}`, error.code, error.message);
    return new AppError(kind, { cause: error });
}

// For a failure that the caller can do without. A fault is passed on.
export function assertExpected(error) {
    const failure = toAppError(error, 'refused');
    if (failure.kind === 'unexpected') throw failure;
}

// For `.catch`: gives `value` after an expected failure.
export const orElse = (value) => (error) => {
    assertExpected(error);
    return value;
};
