import { AppError } from '../utilities/errors';
import { targetAt } from './destination';
import { explain } from './failures';
import { inFileLane } from './fileLane';
import { connect, currentChoice } from './folders';
import { entries, findEntry, removeEntries } from './history';
import { describePlace, findOwnFile, stagingFor } from './places';
import { stage, writeUnderFreeName } from './saving';

const originalId = (entry) => entry.copyOf ?? entry.id;

// Resolves to false when the folder already has this output.
async function saveCopy(entry, target) {
    const twins = entries.get().filter((other) => originalId(other) === originalId(entry));
    for (const twin of twins) {
        if (twin.folderUri === target.place.folderUri && (await findOwnFile(twin))) return false;
    }
    const content = await findOwnFile(entry);
    if (!content) throw new AppError('fileMissing');
    const { strays, assetId, ...details } = entry;
    const id = await stage(content, { ...details, copyOf: originalId(entry) });
    try {
        await writeUnderFreeName(id, await stagingFor(id).open(entry.fileName), target);
        return true;
    } catch (error) {
        // The original is safe, so a copy that failed need not wait in app storage.
        await stagingFor(id).removeAll();
        await removeEntries([id]);
        throw error;
    }
}

// Copies saved outputs to another location. Resolves to null when the user declines its prompt.
export async function saveCopies(ids, location, { pickAnother }) {
    const folderUri = await connect(location, currentChoice(), { pickAnother });
    if (!folderUri) return null;
    const target = targetAt(location, folderUri);
    const outcome = {
        ...describePlace(target.place, location),
        copied: 0,
        failures: [],
    };
    await inFileLane(async () => {
        for (const entry of ids.map(findEntry).filter(Boolean)) {
            try {
                if (await saveCopy(entry, target)) outcome.copied += 1;
            } catch (error) {
                outcome.failures.push({
                    name: entry.fileName,
                    error: await explain(error, 'saveFailed', entry.bytes),
                });
            }
        }
    });
    return outcome;
}
