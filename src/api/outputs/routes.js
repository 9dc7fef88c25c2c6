// A route is how the outputs of one run, Retry or copy reach their folder. Whatever the folder needs is
// asked for once, when the route opens, and the folder is listed once, however many files follow.
//
// `{ wanted, mayFallBack, destination, failure, nameKeys }`: `destination` is `wanted`, or Pictures if
// that is lost. With a `failure`, no output is tried.
import { AppError, orElse } from '../../utilities/errors';
import { locations } from '../locations';
import { takeOver } from './lostFolders';

// Resolves to a destination that can be tried, or to null. A lost custom folder is not asked for, and a
// picker is explained first unless it is the location's first and the user chose that location.
async function reach(destination, status, questions) {
    const { location } = destination;
    if (status === 'ready' || status === 'unknown') return destination;
    if (status === 'lost' && (location === 'custom' || !locations.canPick(location))) return null;
    const question = { confirm: 'confirm', lost: 'lost', ...questions }[status];
    if (question && !(await locations.askFirst(question, destination))) return null;
    const found = await locations.connect(destination).catch(orElse(null));
    if (found) await takeOver(destination, found);
    return found;
}

function refusalKind({ folderUri }, status) {
    if (!folderUri) return 'folderNotChosen';
    if (status === 'lost') return 'folderUnavailable';
    return status === 'confirm' ? 'folderNotConfirmed' : 'permissionDenied';
}

export async function openRoute(wanted, { mayFallBack }) {
    const route = { wanted, mayFallBack, failure: null, nameKeys: null };
    const status = await locations.status(wanted);
    // Pictures may sync to a cloud, so nothing but a revoked or missing folder leads there.
    const fallsBack = mayFallBack && status === 'lost' && wanted.location !== 'pictures';

    const reached = await reach(wanted, status, fallsBack && { lost: 'lostOrPictures' });
    if (reached) return { ...route, wanted: reached, destination: reached };
    if (!fallsBack) return { ...route, failure: new AppError(refusalKind(wanted, status)) };

    const pictures = locations.destinationOf('pictures');
    const destination = await reach(pictures, await locations.status(pictures), { unset: 'fallback' });
    return { ...route, destination, failure: destination ? null : new AppError('fallbackDenied') };
}
