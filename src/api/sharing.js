import { shareFile } from '../device/sharing';
import { mimeOf } from '../utilities/formats';
import { createLane } from '../utilities/scheduling';
import { explain } from './failures';
import { requireOwnFile } from './fileCheck';
import { inFileLane } from './fileLane';
import { findEntry } from './history';

// Android throws when a second sheet opens over the first.
const oneSheetAtATime = createLane();

export const shareEntry = (id) =>
    oneSheetAtATime(async () => {
        const { fileName, format, bytes } = findEntry(id);
        try {
            await shareFile(await inFileLane(() => requireOwnFile(findEntry(id))), fileName, mimeOf(format));
        } catch (error) {
            throw await explain(error, 'shareFailed', bytes);
        }
    });
