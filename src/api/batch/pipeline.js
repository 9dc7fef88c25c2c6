import { discard } from '../../device/content';
import { forgetDecodes, loadSource, renderImage } from '../../device/renderer';
import { AppError, toAppError } from '../../utilities/errors';
import { outputName } from '../../utilities/fileNames';
import { fitMode, outputSize } from '../../utilities/geometry';
import { assertWhole } from '../../utilities/images/inspect';
import { findPreset } from '../../utilities/presets';
import { explain } from '../failures';
import { inspectWhole } from '../inspecting';

// Settles to `{ source }` or `{ error }`, since it may finish long before anything awaits it.
const readAhead = (item) =>
    item &&
    loadSource(item.content, (file) => assertWhole(file, item.header)).then(
        (source) => ({ source }),
        (error) => ({ error: toAppError(error, 'unreadable') }),
    );

async function render({ header }, { source, error }, options) {
    if (error) throw error;
    const { format, quality, fieldsAreLinked } = options;
    const mode = fitMode(options);
    const target = outputSize(header, options, mode, fieldsAreLinked);
    return { content: await renderImage({ source, header, target, mode, format, quality }), target };
}

// Android's encoder reports success for a short file, so the output has to prove itself.
async function assertAsAsked(content, target, format) {
    const { type, width, height } = await inspectWhole(content).catch(() => ({}));
    if (type !== format || width !== target.width || height !== target.height)
        throw new AppError('encodeFailed');
}

async function keep(item, { content, target }, { format, quality, presetId }, saver) {
    try {
        await assertAsAsked(content, target, format);
        const details = {
            fileName: outputName(item.name, target, format),
            ...target,
            format,
            quality,
            sourceName: item.name,
            sourceBytes: item.bytes,
            presetName: findPreset(presetId)?.name ?? null,
        };
        return await saver.save(content, details);
    } catch (error) {
        // Before the file is discarded, while a full disk is still full.
        throw await explain(error, 'encodeFailed');
    } finally {
        await discard(content);
    }
}

// One image is decoded and resized at a time. Meanwhile the next file is read and the last is written.
export async function runBatch(items, options, saver, { onChange, isCancelled }) {
    const fail = async (item, error) =>
        onChange(item.id, { status: 'failed', error: await explain(error, 'encodeFailed') });
    const clearDecodes = () => forgetDecodes().catch(() => {});
    let reading = readAhead(items[0]);
    let writing = null;

    await clearDecodes();
    for (const [index, item] of items.entries()) {
        if (isCancelled()) break;
        onChange(item.id, { status: 'processing', error: null });
        const rendering = render(item, await reading, options);
        reading = readAhead(items[index + 1]);
        const rendered = await rendering.catch((error) => fail(item, error).then(() => null));
        await writing;
        if (!rendered) continue;
        writing = keep(item, rendered, options, saver).then(
            (entryId) => onChange(item.id, { status: 'done', entryId }),
            (error) => fail(item, error),
        );
    }
    await Promise.all([reading, writing]);
    await clearDecodes();
}
