import { createPreview } from '../device/renderer';
import { placeOf } from './places';

// Each resolves to `{ uri, release }` or null. With no `thumbnailSide` the picture is at full size.
export const previewOfSource = (item, thumbnailSide, isWanted) =>
    createPreview(item.content, thumbnailSide, isWanted);

export async function previewOfEntry(entry, thumbnailSide, isWanted) {
    const content = await placeOf(entry)?.open(entry.fileName);
    return content ? createPreview(content, thumbnailSide, isWanted) : null;
}
