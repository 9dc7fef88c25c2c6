import { discard, withReader } from '../device/content';
import { forgetDecodes, renderImage } from '../device/renderer';
import { AppError, toAppError } from '../utilities/errors';
import { outputName } from '../utilities/fileNames';
import { fitMode, outputSize } from '../utilities/geometry';
import { assertWhole } from '../utilities/images/inspect';
import { findPreset } from '../utilities/presets';
import { explain } from './failures';
import { inspectWhole } from './inspecting';
import { saveOutput } from './saving';

// The source is checked for a missing end while the decoder works on it, and that verdict comes first.
async function render(item, options) {
    const { content, header } = item;
    if (!header.width) throw new AppError('damaged');
    const mode = fitMode(options);
    const target = outputSize(header, options, mode, options.fieldsAreLinked);
    const [rendering, check] = await Promise.allSettled([
        renderImage({ content, header, target, mode, format: options.format, quality: options.quality }),
        withReader(content, (file) => assertWhole(file, header)),
    ]);
    if (check.reason && rendering.value) await discard(rendering.value);
    if (check.reason) throw toAppError(check.reason, 'unreadable');
    if (rendering.reason) throw rendering.reason;
    return { content: rendering.value, target };
}

// Android's encoder reports success for a short file, so the output has to prove itself.
async function assertAsAsked(content, target, format) {
    const { type, width, height } = await inspectWhole(content).catch(() => ({}));
    if (type !== format || width !== target.width || height !== target.height)
        throw new AppError('encodeFailed');
}

async function keep(item, { content, target }, { format, quality, presetId }, destination) {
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
        return await saveOutput(content, details, destination);
    } catch (error) {
        // Before the file is discarded, while a full disk is still full.
        throw await explain(error, 'encodeFailed');
    } finally {
        await discard(content);
    }
}

// Resizes one image at a time; only the writing of the previous output overlaps with it.
export async function runBatch(items, options, destination, { onChange, isCancelled }) {
    const fail = async (item, error) =>
        onChange(item.id, { status: 'failed', error: await explain(error, 'encodeFailed') });
    const clearDecodes = () => forgetDecodes().catch(() => {});
    let writing = null;

    await clearDecodes();
    for (const item of items) {
        if (isCancelled()) break;
        onChange(item.id, { status: 'processing', error: null });
        const rendered = await render(item, options).catch((error) => fail(item, error).then(() => null));
        await writing;
        if (!rendered) continue;
        writing = keep(item, rendered, options, destination).then(
            (entryId) => onChange(item.id, { status: 'done', entryId }),
            (error) => fail(item, error),
        );
    }
    await writing;
    await clearDecodes();
}
