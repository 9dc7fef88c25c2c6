import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { locations } from '../api/locations';
import { outputs } from '../api/outputs';
import { openSystemSettings } from '../api/system';
import { isUnsaved } from '../utilities/locations';
import { describeOutcome, describeUnsaved } from '../utilities/messages/outcomes';
import { showError, showToast } from './toast';
import useOnReturn from './useOnReturn';

// The outputs among `entries` that wait in app storage, the ways to save them, and their banners.
export default function useUnsaved(entries) {
    const navigation = useNavigation();
    const unsaved = useMemo(() => entries.filter((entry) => isUnsaved(entry) && entry.fileExists), [entries]);
    const ids = unsaved.map((entry) => entry.id);
    const [retries, setRetries] = useState([]);
    const [isBlocked, setIsBlocked] = useState(false);

    // A refusal is when the system may stop asking, so this is looked up again after each retry.
    const isDenied = retries.length === 0 && unsaved.some((entry) => entry.saveError === 'permissionDenied');
    useOnReturn(
        useCallback(async () => {
            setIsBlocked(isDenied && (await locations.status(locations.whereOf('pictures'))) === 'blocked');
        }, [isDenied]),
    );

    async function retry(chosenIds) {
        const running = new Set(chosenIds);
        setRetries((others) => [...others, running]);
        // Success shows in the rows; a second failure would look like no response.
        await outputs
            .retry(chosenIds)
            .then(
                (outcome) => outcome.failures.length > 0 && showToast(describeOutcome(outcome, 'saved')),
                showError,
            );
        setRetries((all) => all.filter((other) => other !== running));
    }

    const notices = [
        isBlocked && {
            message: 'Saving to Pictures is turned off for this app in the system settings.',
            action: { label: 'Open settings', onPress: openSystemSettings },
        },
        ids.length > 0 && {
            message: describeUnsaved(unsaved),
            action: {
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

    return { ids, retry, isRetrying: (id) => retries.some((running) => running.has(id)), notices };
}
