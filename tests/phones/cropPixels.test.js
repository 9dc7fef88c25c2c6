import { folderOn } from '../simulator/folders';
import { CROP_SIZES, cropSources, expectCrop } from '../support/crops';
import { start } from '../support/rendering';

test.each(CROP_SIZES)('a moved crop of %i×%i is right in any orientation', async (width, height) => {
    const { phone, api } = await start();
    const sources = await cropSources();
    const items = (await api.pick(sources)).map((item, index) => ({
        ...item,
        cropPosition: { x: sources[index].share, y: sources[index].share },
    }));
    await api.run(items, { width, height, keepAspect: true, cropsToFill: true, format: 'png' });
    for (const source of sources) {
        const { fileName } = api.entries().find(({ sourceName }) => sourceName === source.name);
        await expectCrop(folderOn(phone, 'pictures').read(fileName), source);
    }
});
