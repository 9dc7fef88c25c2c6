// Every failure the user can see has a `kind`; messages.js holds the words for each.
export class AppError extends Error {
    constructor(kind, details = {}) {
        super(kind, { cause: details.cause });
        this.kind = kind;
        this.status = details.status;
        // What the message names: a file's type, a name, what a server sent.
        this.detail = details.detail;
        // For work that was given up on: a promise that resolves if it ever ends.
        this.outcome = details.outcome;
    }
}

// No library gives a full disk its own code, so it is known by its wording.
const DISK_FULL = /ENOSPC|No space left|enough space|QuotaExceeded|disk is full/i;

export function toAppError(error, fallbackKind) {
    if (error instanceof AppError) return error;
    const isDiskFull = DISK_FULL.test(`${error?.name} ${error?.message}`);
    return new AppError(isDiskFull ? 'noSpace' : fallbackKind, { cause: error });
}
