// Whatever is stored, the app starts, or says what failed.
import { storedEntry } from '../../support/entries';
import { photo } from '../../support/pictures';
import { withOutputs } from '../../support/saving';
import { install } from '../../support/user';

const NOTICE = "Part of History couldn't be read";
const good = storedEntry(1, { fileName: 'good.jpg' });

test.each([
    ['history', '[{"id":"cut off', 1],
    ['history', JSON.stringify([null, 7, { id: 'x' }, good]), 2],
    ['settings', '{oops', 1],
    ['settings', '{"defaultFormat":"bmp","defaultQuality":"high","defaultLocation":"moon"}', 1],
])('%s holding %s gives a working app, and is kept aside', async (key, text, rowCount) => {
    const app = await install({}, (device) => device.store(key, text));
    await app.resizeAndFinish([await photo('new.jpg')]);
    await app.openHistory(rowCount);
    expect((await app.screenText()).includes(NOTICE)).toBe(key === 'history');
    const aside = Object.entries(await app.storage()).filter(([name]) =>
        name.startsWith(`${key}.unreadable.`),
    );
    expect(aside.map(([, value]) => value)).toEqual([text]);
});

test('History that is wholly unreadable does not say that the rest is here', async () => {
    const app = await install({}, (device) => device.store('history', '[{"id":'));
    await app.tap('tab-history');
    await app.see("History couldn't be read. No file was touched.");
    expect(await app.screenText()).not.toContain('The rest');
});

test('a screen that cannot be drawn says why, logs it, and can be tried again', async () => {
    const { app } = await withOutputs(1);
    const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
    const times = jest
        .spyOn(Date.prototype, 'toLocaleTimeString')
        .mockImplementation(() => JSON.parse('No time zone data'));
    try {
        await app.tap('history-select');
        await app.see(/This screen couldn't be shown\n.*\n.*No time/);
        expect(logging).toHaveBeenCalledWith('[resizer] unexpected', expect.any(SyntaxError));
    } finally {
        times.mockRestore();
        logging.mockRestore();
    }
    await app.tap('start-retry');
    await app.openHistory(1);
});
