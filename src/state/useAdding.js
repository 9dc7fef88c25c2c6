import { useCallback, useEffect } from 'react';

import { batch } from '../api/batch';
import { imports } from '../api/imports';
import { openSystemSettings } from '../device/system';
import { orElse } from '../utilities/errors';
import { createObservable } from '../utilities/observable';
import useObservable from './useObservable';
import useOnReturn from './useOnReturn';

const galleryDenied = createObservable(false);

const DENIED_NOTICE = {
    message: 'Photo access is off. You can still pick photos one selection at a time.',
    action: { label: 'Open settings', onPress: openSystemSettings },
    onDismiss: () => galleryDenied.set(false),
};

const addFromGallery = () =>
    batch.addPicked(async (room) => {
        // The picker needs no permission, so a question that fails must not stop it.
        galleryDenied.set(!(await imports.askForGallery().catch(orElse(true))));
        return imports.fromGallery(room);
    });

const addFromFiles = imports.hasFilePicker ? () => batch.addPicked(imports.fromFiles) : null;

// The pickers, and the banner that a refused permission leaves. `addFromFiles` is null where there is none.
export default function useAdding() {
    const isDenied = useObservable(galleryDenied);

    useEffect(() => {
        batch.recoverPick();
    }, []);

    useOnReturn(
        useCallback(async () => {
            if (isDenied && (await imports.isGalleryAllowed().catch(orElse(false)))) galleryDenied.set(false);
        }, [isDenied]),
    );

    return { addFromGallery, addFromFiles, notices: isDenied ? [DENIED_NOTICE] : [] };
}
