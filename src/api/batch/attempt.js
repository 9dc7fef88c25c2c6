// One pass of the pipeline over some items. It can be left behind, since a native call may never return.
import { AppError } from '../../utilities/errors';
import { outputs } from '../outputs';
import { runBatch } from './pipeline';

// Longer than the saver takes to give up on a stuck write, so that its verdict comes first.
const PATIENCE_MS = 10_000;

export function createAttempt(onChange) {
    let isCancelled = false;
    let isLeft = false;
    let timer = null;
    let leave;
    const left = new Promise((resolve) => {
        leave = () => {
            isCancelled = isLeft = true;
            resolve();
        };
    });

    async function run(items, options, saver) {
        // The item being worked on, and whether its output has gone to the saver.
        let current = null;
        function save(...output) {
            if (isLeft) return Promise.reject(new AppError('cancelled'));
            current.isHandedOver = true;
            return saver.save(...output);
        }
        function report(id, fields) {
            // A file that was saved after all still counts.
            if (isLeft && fields.status !== 'done') return;
            current = fields.status === 'processing' ? { id } : null;
            onChange(id, fields);
        }

        const running = runBatch(
            items,
            options,
            { save },
            { isCancelled: () => isCancelled, onChange: report },
        );
        await Promise.race([running, left]).finally(() => clearTimeout(timer));
        if (!current) return;
        // Back in the queue, an item that may yet be saved would be saved twice.
        const error = current.isHandedOver && new AppError('stalled', { outcome: running });
        onChange(current.id, error ? { status: 'failed', error } : { status: 'queued' });
    }

    return {
        // May prompt for a permission or a folder.
        open: () => Promise.race([outputs.openSaver(() => isCancelled), left]),
        run,
        // Stops after the current item, or without it if it does not end.
        cancel() {
            isCancelled = true;
            timer = setTimeout(leave, PATIENCE_MS);
        },
        leave,
    };
}
