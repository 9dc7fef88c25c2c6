// What Android's pickers hand over, and when.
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

test('after Stop on a slow pick, which holds the one thread, the screen says that it is still finishing', async () => {
    const app = await installSmall();
    await app.addPhotos([await photo('queued.jpg')]);
    const copying = app.phone.block(/launchImageLibraryAsync/);
    await app.pickPhotos([await photo('slow.jpg')]);
    await app.eventually(() => copying.count);
    await app.tap('add-stop');
    await app.see('Still finishing');
    copying.release();
    await app.seeNo('Still finishing');
    await app.resize();
    expect(app.folder('pictures').names()).toEqual(['queued_40x30.jpg']);
});
