// iOS's WEBP encoder writes a picture's numbers without their colour profile, which washes out iPhone photos.
import { readRgbProfile } from '../utilities/images/png';
import { withProfile } from '../utilities/images/webp';
import { withReader } from './content';
import { cropTo, save, transform } from './imageSteps';
import { editedCopy, withFile } from './scratchFiles';

const PNG = { format: 'png' };

const profileOf = (png) => withReader(png, readRgbProfile);

// No call tells an image's colour space. Loaded again from a PNG, it is in the space that the PNG names.
// One pixel shows whether that detour is needed.
export async function saveWebpWithProfile(image, options) {
    const onePixel = save(cropTo(image, { x: 0, y: 0, width: 1, height: 1 }), PNG);
    if (!(await withFile(onePixel, profileOf))) return save(transform(image), options);
    return withFile(save(transform(image), PNG), async (png) => {
        const profile = await profileOf(png);
        const addProfile = (webp) => editedCopy(webp, 'webp', (file) => withProfile(file, profile));
        return profile ? withFile(save(transform(png), options), addProfile) : save(transform(png), options);
    });
}
