import { withReader } from '../device/content';
import { assertWhole, readHeader } from '../utilities/images/inspect';

// The header of a file that is known to be a complete image.
export const inspectWhole = (content) =>
    withReader(content, async (file) => {
        const header = await readHeader(file);
        await assertWhole(file, header);
        return header;
    });
