import { AppError } from '../utilities/errors';
import { createObservable } from '../utilities/observable';
import {
    connect,
    currentChoice,
    describeFolder,
    folderUriFor,
    replaceCustomFolder,
    writeAccessOf,
} from './folders';
import { placeAt } from './places';
import { takenNames } from './takenNames';

// Says that outputs went somewhere other than the chosen place. It stays until dismissed.
export const detourNotice = createObservable(null);

// A target lists its folder once, so a full folder costs no more per file than an empty one.
export function targetAt(location, folderUri) {
    const place = placeAt(folderUri);
    let taken;
    return { location, place, listTaken: async () => (taken ??= await takenNames(place)) };
}

// Where one run's outputs go. Each location is asked for once, however many files follow.
export async function openDestination() {
    const choice = currentChoice();
    const connections = new Map();

    async function connectTarget(location) {
        const folderUri = await connect(location, choice, { pickWhenLost: location !== 'custom' }).catch(
            () => null,
        );
        if (!folderUri) return null;
        if (location === 'custom' && folderUri !== folderUriFor(location, choice))
            await replaceCustomFolder(folderUri);
        return targetAt(location, folderUri);
    }

    // Checked before every file, because a folder can vanish in the middle of a run.
    async function usable(location) {
        if (!connections.has(location)) connections.set(location, connectTarget(location));
        const target = await connections.get(location);
        return target && (await writeAccessOf(target.place).status()) === 'ready' ? target : null;
    }

    async function next() {
        const chosen = await usable(choice.location);
        const target = chosen ?? (await usable('pictures'));
        if (!target) throw new AppError('permissionDenied');
        return (
            chosen ?? {
                ...target,
                detour: { kind: 'folderLost', ...describeFolder(choice.location, choice) },
            }
        );
    }

    // Another target to try after `failed` refused a file, or null.
    async function after(failed, error) {
        if (error.kind === 'photosRejected')
            return { ...(await usable('documents')), detour: { kind: error.kind } };
        const target = await next();
        return target.place === failed.place ? null : target;
    }

    // Prompts come now, while the user's tap still counts; a browser allows them only then.
    await next().catch(() => {});
    return { next, after };
}
