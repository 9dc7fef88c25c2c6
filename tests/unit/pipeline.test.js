// The order of a run's stages, with stand-ins for the device that finish in any order.
import * as fc from 'fast-check';

import { runBatch } from '../../src/api/batch/pipeline';
import { AppError } from '../../src/utilities/errors';

let mockDevice;
jest.mock('../../src/device/renderer', () => ({
    loadSource: (id) => mockDevice.stage('read', id),
    drawImage: ({ source }) => mockDevice.draw(source),
}));
jest.mock('../../src/device/content', () => ({
    discard: async (id) => mockDevice.files.delete(id),
    hasRoomFor: async () => true,
}));
jest.mock('../../src/api/inspecting', () => ({ inspectWhole: async () => mockDevice.outputHeader }));

const STAGES = ['read', 'draw', 'encode', 'save'];
const IDS = [...'abcdef'];

// `wait` decides when a stage ends. `faults` and `cancelAt` name stages, such as 'draw c'.
async function run({ wait, side = 100, faults = [], cancelAt }) {
    const [busy, pictures, files, moments] = [new Set(), new Set(), new Set(), []];
    const statuses = Object.fromEntries(IDS.map((id) => [id, 'queued']));
    const saved = [];
    let currentAtCancel;

    async function stage(name, id) {
        const label = `${name} ${id}`;
        const current = IDS.filter((one) => statuses[one] === 'processing');
        if (label === cancelAt)
            currentAtCancel = current[0] ?? IDS.findLast((one) => statuses[one] !== 'queued');
        busy.add(label);
        moments.push({ busy: [...busy], pictures: pictures.size, current });
        await wait();
        busy.delete(label);
        if (faults.includes(label)) throw new AppError('damaged');
        return id;
    }
    async function draw(id) {
        pictures.add(await stage('draw', id));
        async function encode() {
            files.add(await stage('encode', id).finally(() => pictures.delete(id)));
            return id;
        }
        return { encode };
    }
    const size = { width: side, height: side };
    mockDevice = { stage, draw, files, outputHeader: { type: 'jpg', ...size } };
    await runBatch(
        IDS.map((id) => ({ id, name: id, content: id, header: size })),
        { ...size, format: 'jpg', keepAspect: false },
        {
            save: async ({ id }) => {
                saved.push(await stage('save', id));
                files.delete(id);
            },
            onChange: (id, { status }) => (statuses[id] = status),
            isCancelled: () => Boolean(currentAtCancel),
        },
    );
    return { moments, statuses, saved, currentAtCancel, left: [...busy, ...pictures, ...files] };
}

const nextTurn = () => new Promise(setImmediate);
const anyStage = fc
    .tuple(fc.constantFrom(...STAGES), fc.constantFrom(...IDS))
    .map((parts) => parts.join(' '));

test('whatever fails or is slow, each stage holds one item, and Cancel stops after the current one', () =>
    fc.assert(
        fc.asyncProperty(
            fc.scheduler(),
            fc.array(anyStage),
            fc.option(anyStage),
            async (order, faults, cancelAt) => {
                const wait = () => order.schedule(Promise.resolve());
                const { moments, statuses, saved, currentAtCancel, left } = await order.waitFor(
                    run({ wait, faults, cancelAt }),
                );
                for (const { busy, pictures, current } of moments) {
                    expect(new Set(busy.map((label) => label.split(' ')[0])).size).toBe(busy.length);
                    expect(pictures).toBeLessThanOrEqual(2);
                    expect(current.length).toBeLessThanOrEqual(1);
                }
                const reached = IDS.filter((id) => !currentAtCancel || id <= currentAtCancel);
                const isSound = (id) => !faults.some((label) => label.endsWith(` ${id}`));
                const statusOf = (id) => (!reached.includes(id) ? 'queued' : isSound(id) ? 'done' : 'failed');
                expect(Object.values(statuses)).toEqual(IDS.map(statusOf));
                expect(saved).toEqual(reached.filter(isSound));
                expect(left).toEqual([]);
            },
        ),
        { numRuns: 300 },
    ));

test('one output encodes while the next source decodes, unless it is very large', async () => {
    const overlaps = async (side) =>
        (await run({ wait: nextTurn, side })).moments.some(({ busy }) =>
            ['draw', 'encode'].every((name) => busy.some((label) => label.startsWith(name))),
        );
    expect(await overlaps(1920)).toBe(true);
    expect(await overlaps(10000)).toBe(false);
});
