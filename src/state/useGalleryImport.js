import { useCallback, useEffect, useState } from 'react';

import { batch } from '../api/batch';
import { askForGalleryOnce, isGalleryAllowed, pickFromGallery, takeInterruptedPick } from '../api/imports';
import { openSystemSettings } from '../api/system';
import { AppError, toAppError } from '../utilities/errors';
import { describeFailures } from '../utilities/messages';
import { showError } from './toast';
import useAction from './useAction';
import useOnReturn from './useOnReturn';

// "Add from gallery", and the banners that it can leave.
export default function useGalleryImport() {
    const [isDenied, setIsDenied] = useState(false);
    const [refusals, setRefusals] = useState([]);

    useEffect(() => {
        takeInterruptedPick().then(batch.add, () => showError({ kind: 'pickFailed' }));
    }, []);

    useOnReturn(
        useCallback(async () => {
            if (isDenied && (await isGalleryAllowed())) setIsDenied(false);
        }, [isDenied]),
    );

    const [add, isAdding] = useAction(async () => {
        if (batch.freeSlots() === 0) throw new AppError('queueFull');
        setIsDenied(!(await askForGalleryOnce()));
        const files = await pickFromGallery(batch.freeSlots()).catch((error) => {
            throw toAppError(error, 'pickFailed');
        });
        const outcome = await batch.add(files);
        setRefusals(outcome.refusals);
        if (outcome.isOverLimit) throw new AppError('queueFull');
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
