import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { detourNotice } from '../api/destination';
import { isPicturesBlocked } from '../api/folders';
import { openSystemSettings } from '../api/system';
import { describeLocation } from '../utilities/locations';
import useObservable from './useObservable';
import useOnReturn from './useOnReturn';

// Banner props for what went wrong with saving. `shownEntries` are the outputs on the screen.
export default function useSaveNotices(shownEntries = []) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const detour = useObservable(detourNotice);
    const [isBlocked, setIsBlocked] = useState(false);
    // A new object after each refusal, and a refusal is when the system may stop asking.
    const denied = shownEntries.find((entry) => entry.saveError === 'permissionDenied');
    useOnReturn(
        useCallback(async () => setIsBlocked(Boolean(denied) && (await isPicturesBlocked())), [denied]),
    );

    // Three screens show these, and a screen reader should meet each alert once.
    if (!isFocused) return [];
    const onDismiss = () => detourNotice.set(null);
    return [
        detour?.kind === 'folderLost' && {
            message: `${describeLocation(detour)} is unavailable, so images went to Pictures instead.`,
            action: { label: 'Choose again', onPress: () => navigation.navigate('SaveLocation') },
            onDismiss,
        },
        detour?.kind === 'photosRejected' && {
            message: "Photos didn't accept WEBP, so those images went to Documents instead.",
            onDismiss,
        },
        isBlocked && {
            message: 'Saving to Pictures is turned off for this app in the system settings.',
            action: { label: 'Open settings', onPress: openSystemSettings },
        },
    ].filter(Boolean);
}
