import { CROP_SIZES, cropSources, expectCrop } from '../support/crops';
import { install } from '../support/user';

test('a moved crop is right in any orientation, at any scale, and across HEIC tiles', async () => {
    const sources = await cropSources();
    const app = await install();
    await app.setOnline(true);
    await app.addPhotos(sources);
    for (const id of ['format-png', 'size-open', 'size-custom', 'fit-crop', 'size-apply']) await app.tap(id);
    await app.seeCount('sheet-close', 0);
    for (const [round, [width, height]] of CROP_SIZES.entries()) {
        await app.chooseSize(width, height);
        for (const [tile, { share }] of round % 2 ? [] : sources.entries())
            await app.moveCrop(tile, share * 100);
        await app.resize();
        const history = await app.history();
        for (const source of sources) {
            const { fileName } = history.find(
                (entry) => entry.sourceName === source.name && entry.width === width,
            );
            await expectCrop(await app.folder('pictures').read(fileName), source);
        }
        await app.resizeAgain();
    }
});
