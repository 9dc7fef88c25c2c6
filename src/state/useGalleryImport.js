import { useCallback, useState } from 'react';

import { askForGalleryOnce, isGalleryAllowed, pickFromGallery } from '../api/importing';
import { openSystemSettings } from '../api/system';
import { AppError, toAppError } from '../utilities/errors';
import { describeFailures } from '../utilities/messages';
import { useQueue } from './QueueContext';
import useAction from './useAction';
import useOnReturn from './useOnReturn';

// "Add from gallery", and the banners that it can leave.
export default function useGalleryImport() {
    const queue = useQueue();
    const [isDenied, setIsDenied] = useState(false);
    const [refusals, setRefusals] = useState([]);

    useOnReturn(
        useCallback(async () => {
            if (isDenied && (await isGalleryAllowed())) setIsDenied(false);
        }, [isDenied]),
    );

    const [add, isAdding] = useAction(async () => {
        if (queue.freeSlots() === 0) throw new AppError('queueFull');
        setIsDenied(!(await askForGalleryOnce()));
        const files = await pickFromGallery(queue.freeSlots()).catch((error) => {
            throw toAppError(error, 'pickFailed');
        });
        setRefusals(await queue.add(files));
    });

    const notices = [
        isDenied && {
            message: 'Photo access is off. You can still pick photos one selection at a time.',
            action: { label: 'Open settings', onPress: openSystemSettings },
            onDismiss: () => setIsDenied(false),
        },
        refusals.length > 0 && { message: describeFailures(refusals), onDismiss: () => setRefusals([]) },
    ].filter(Boolean);

    return { add, isAdding, notices };
}
