// Pickers that hand over the user's own file instead of a copy.
import { DOWNLOADS } from '../../simulator/pickers';
import { photo } from '../../support/pictures';
import { installSmall } from '../../support/saving';

test('an original that the picker passes on by its path stays where it is', async () => {
    const app = await installSmall({ apiLevel: 28 });
    const original = await photo('scan');
    await app.resizeAndFinish([{ ...original, hasNoType: true, isByPath: true }]);
    await app.phone.calm();
    expect(app.folder('pictures').names()).toEqual(['image_40x30.jpg']);
    expect(app.folder(DOWNLOADS).read('scan')).toEqual(original.bytes);
});

test('"From files" takes a photo that a cloud provider streams', async () => {
    const app = await installSmall();
    app.phone.answers.photos = [{ ...(await photo('cloud.jpg')), isPipe: true }];
    await app.tap('add-files');
    await app.seeCount('queue-item', 1);
});
