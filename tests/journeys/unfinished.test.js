import { unfinishedKinds } from '../support/kinds';
import { expectQuarters, install } from '../support/user';

test('a picture that is all there is resized, however its file ends', async () => {
    const app = await install();
    const kinds = await unfinishedKinds();
    await app.addPhotos(kinds);
    await app.stretchTo(90, 60);
    await app.resize();
    expect(await app.texts('result-failed')).toEqual([]);
    const names = await app.folder('pictures').names();
    expect(names).toHaveLength(kinds.length);
    for (const name of names) expectQuarters(await app.saved(name));
});
