import { hasRoomFor } from '../device/content';
import { AppError, orElse, toAppError } from '../utilities/errors';

// Picking is among them, because what is picked is copied.
const WRITE_FAILURES = [
    'pickFailed',
    'filePickFailed',
    'unreadable',
    'saveFailed',
    'encodeFailed',
    'photosRejected',
    'renameFailed',
    'downloadFailed',
    'shareFailed',
];

// A full disk can show as a short file or as a message in the phone's language, so free space decides.
export async function diagnose(error, refusalKind, bytesNeeded = 0) {
    const failure = toAppError(error, refusalKind);
    const isDiskFull =
        WRITE_FAILURES.includes(failure.kind) && !(await hasRoomFor(bytesNeeded).catch(orElse(true)));
    return isDiskFull ? new AppError('noSpace', { cause: error }) : failure;
}
