import { clearTemporaryFiles, fingerprint } from '../device/content';
import { startRenderer } from '../device/renderer';
import { becomeOnlyInstance } from '../device/singleInstance';
import { isUnsaved, UNSAVED } from '../utilities/locations';
import { inFileLane } from './fileLane';
import { addEntry, findEntry, loadOlderHistory, loadRecentHistory, storeHistory } from './history';
import { inspectWhole } from './inspecting';
import { homeIn, stagingFor, stagingRoot } from './places';
import { settings } from './settings';
import { settleAllStrays } from './strays';

// An output that was staged but never recorded. Its source is no longer known.
async function listOrphan(id) {
    const staging = stagingFor(id);
    const [fileName] = await staging.names();
    if (!fileName) return staging.removeAll();
    const content = await staging.open(fileName);
    try {
        const { type, width, height } = await inspectWhole(content);
        const print = await fingerprint(content);
        const source = { sourceName: fileName, sourceBytes: print.bytes, presetName: null, quality: 100 };
        const createdAt = new Date().toISOString();
        addEntry({
            id,
            width,
            height,
            format: type,
            createdAt,
            ...source,
            ...print,
            ...homeIn(staging, fileName, UNSAVED),
        });
    } catch (error) {
        // Only a file that was cut short goes; one that could not be read is tried again next time.
        if (['damaged', 'unsupported'].includes(error.kind)) await staging.removeAll();
    }
}

async function repairInterruptions() {
    await settleAllStrays();
    for (const id of await stagingRoot.names()) {
        const entry = findEntry(id);
        if (!entry) await listOrphan(id);
        else if (!isUnsaved(entry) && (await storeHistory())) await stagingFor(id).removeAll();
    }
    await storeHistory();
}

// Resolves when the first screen can show. Older History and repairs follow, ahead of any other file work.
export async function startApp() {
    await becomeOnlyInstance();
    await Promise.all([settings.load(), loadRecentHistory(), clearTemporaryFiles(), startRenderer()]);
    // Whatever fails here is left as it is, and tried again at the next start.
    inFileLane(() => loadOlderHistory().then(repairInterruptions)).catch(() => {});
}
