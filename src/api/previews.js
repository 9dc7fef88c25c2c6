import { createPreview } from '../device/renderer';
import { placeOf } from './places';

export async function previewOfEntry(entry, thumbnailSide, isWanted) {
    const content = await placeOf(entry)?.open(entry.fileName);
    return content ? createPreview(content, thumbnailSide, isWanted) : null;
}
