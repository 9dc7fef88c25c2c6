import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { locations } from '../api/locations';
import { outputs } from '../api/outputs';
import { openSystemSettings } from '../device/system';
import { isUnsaved } from '../utilities/locations';
import { describeUnsaved } from '../utilities/messages/outcomes';
import { reportOutcome } from './toast';
import useOnReturn from './useOnReturn';

const DENIALS = ['permissionDenied', 'fallbackDenied'];

// The outputs among `entries` that wait in app storage, the ways to save them, and their banners.
export default function useUnsaved(entries, { offersRetry = true } = {}) {
    const navigation = useNavigation();
    const unsaved = useMemo(() => entries.filter(isUnsaved), [entries]);
    const ids = unsaved.map((entry) => entry.id);
    const [retries, setRetries] = useState([]);
    const [isBlocked, setIsBlocked] = useState(false);

    // A refusal is when the system may stop asking, so this is looked up again after each retry.
    const isDenied = retries.length === 0 && unsaved.some((entry) => DENIALS.includes(entry.saveError));
    useOnReturn(
        useCallback(async () => {
            setIsBlocked(
                isDenied && (await locations.status(locations.destinationOf('pictures'))) === 'blocked',
            );
        }, [isDenied]),
    );

    async function retry(chosenIds) {
        const running = new Set(chosenIds);
        setRetries((others) => [...others, running]);
        await reportOutcome(outputs.retry(chosenIds), 'saved');
        setRetries((all) => all.filter((other) => other !== running));
    }

    const notices = [
        isBlocked && {
            message: 'Saving to Pictures is turned off for this app in the system settings.',
            action: { label: 'Open settings', onPress: openSystemSettings },
        },
        ids.length > 0 && {
            message: describeUnsaved(unsaved),
            action: offersRetry && {
                label: 'Retry all',
                testID: 'retry-all',
                isBusy: retries.length > 0,
                onPress: () => retry(ids),
            },
            otherAction: {
                label: 'Save elsewhere',
                testID: 'save-elsewhere',
                onPress: () => navigation.navigate('SaveElsewhere', { ids }),
            },
        },
    ].filter(Boolean);

    return {
        retry,
        isRetrying: (id) => retries.some((running) => running.has(id)),
        folderFor: (entry) => isUnsaved(entry) && locations.labelOf(locations.meantFor(entry)),
        notices,
    };
}
