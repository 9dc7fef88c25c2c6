import { fingerprint } from '../device/content';
import { newId } from '../device/ids';
import { AppError } from '../utilities/errors';
import { freeName, nameKey } from '../utilities/fileNames';
import { isUnsaved, UNSAVED } from '../utilities/locations';
import { detourNotice, openDestination } from './destination';
import { explain } from './failures';
import { inFileLane } from './fileLane';
import { addEntry, findEntry, updateEntry } from './history';
import { findOwnFile, homeIn, putVerified, stagingFor } from './places';
import { adoptStray, settleAllStrays, withStray } from './strays';

const MAX_NAME_ATTEMPTS = 100;

// Puts an output in durable app storage and lists it as not saved yet.
export async function stage(content, details) {
    const id = newId();
    const staging = stagingFor(id);
    try {
        const print = await fingerprint(content);
        await putVerified(staging, content, details.fileName, print);
        addEntry({
            ...details,
            ...print,
            ...homeIn(staging, details.fileName, UNSAVED),
            id,
            createdAt: new Date().toISOString(),
        });
        return id;
    } catch (error) {
        await staging.removeAll().catch(() => {});
        throw await explain(error, 'saveFailed');
    }
}

export async function writeUnderFreeName(id, content, { place, location, listTaken }) {
    const entry = findEntry(id);
    const taken = await listTaken();
    for (let attempt = 0; attempt < MAX_NAME_ATTEMPTS; attempt++) {
        const fileName = freeName(entry.fileName, taken);
        taken.add(nameKey(fileName));
        // The listing may be minutes old.
        if (await place.open(fileName)) continue;
        const stray = { folderUri: place.folderUri, fileName, location };
        try {
            return await withStray(id, stray, async () => {
                await putVerified(place, content, fileName, entry);
                await adoptStray(id, stray, place, { assetId: await place.library?.add(fileName) });
            });
        } catch (error) {
            if (error.kind !== 'nameTaken') throw error;
        }
    }
    throw new AppError('saveFailed');
}

// A failure is recorded on the entry, which stays in app storage until a retry.
async function deliver(id, content, destination) {
    const { bytes } = findEntry(id);
    try {
        let target = await destination.next();
        await writeUnderFreeName(id, content, target).catch(async (error) => {
            const failure = await explain(error, 'saveFailed', bytes);
            target = await destination.after(target, failure);
            if (!target) throw failure;
            await writeUnderFreeName(id, content, target);
        });
        if (target.detour) detourNotice.set(target.detour);
    } catch (error) {
        await updateEntry(id, { saveError: (await explain(error, 'saveFailed', bytes)).kind });
    }
}

// Stages, saves and records a new output. Resolves to its entry's id; throws only if it was not kept.
export const saveOutput = (content, details, destination) =>
    inFileLane(async () => {
        const id = await stage(content, details);
        await deliver(id, content, destination);
        return id;
    });

// Tries the unsaved ones again, in the location now chosen.
export async function retrySaves(ids) {
    const destination = await openDestination();
    await inFileLane(async () => {
        // An interrupted save may turn out to be whole, now that its folder can be reached.
        await settleAllStrays();
        for (const entry of ids.map(findEntry).filter((found) => found && isUnsaved(found))) {
            const content = await findOwnFile(entry);
            if (content) await deliver(entry.id, content, destination);
            else await updateEntry(entry.id, { fileExists: false, saveError: 'fileMissing' });
        }
    });
}
