import { useEffect, useEffectEvent, useState } from 'react';

import { findEntry } from '../api/history';
import { shareEntry } from '../api/sharing';
import AppText from '../components/AppText';
import ErrorText from '../components/ErrorText';
import StripedDialog from '../components/StripedDialog';
import useAction from '../state/useAction';
import useClose from '../state/useClose';
import { describeFailures } from '../utilities/messages';

// iOS cannot open a sheet over a dialog that is still appearing.
const APPEAR_MS = 500;

// The system shares one file at a time, so this steps through them and can stop between sheets.
export default function Share({ route }) {
    const { ids } = route.params;
    const [sharedCount, setSharedCount] = useState(0);
    const [failures, setFailures] = useState([]);
    const close = useClose();
    const entry = findEntry(ids[sharedCount]);

    const [shareNext, isSharing] = useAction(async () => {
        const failure = await shareEntry(entry.id).then(
            () => null,
            (error) => ({ name: entry.fileName, error }),
        );
        if (failure) setFailures([...failures, failure]);
        if (sharedCount + 1 === ids.length && !failure && failures.length === 0) close();
        else setSharedCount(sharedCount + 1);
    });

    const shareFirst = useEffectEvent(() => sharedCount === 0 && shareNext());
    useEffect(() => {
        const timer = setTimeout(() => shareFirst(), APPEAR_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <StripedDialog
            title={entry ? `Share ${sharedCount + 1} of ${ids.length}` : 'Some files were not shared'}
            onClose={close}
            cancel={{ label: entry ? 'Stop' : 'Close' }}
            confirm={entry && { label: 'Share', isBusy: isSharing, onPress: shareNext }}
        >
            {entry && <AppText className="text-center">{entry.fileName}</AppText>}
            <ErrorText>{describeFailures(failures)}</ErrorText>
        </StripedDialog>
    );
}
