import { withReader } from '../device/content';
import { assertFinished, readHeader } from '../utilities/images/inspect';

// The header of a file that is known to be a complete image.
export const inspectWhole = (content) =>
    withReader(content, async (file) => {
        const header = await readHeader(file);
        await assertFinished(file, header);
        return header;
    });
