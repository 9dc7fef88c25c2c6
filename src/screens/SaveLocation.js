import { useCallback, useState } from 'react';

import { saveCopies } from '../api/copies';
import { detourNotice } from '../api/destination';
import { chooseLocation, currentChoice, defaultChoice, describeAllFolders } from '../api/folders';
import { openSystemSettings } from '../api/system';
import AppText from '../components/AppText';
import ErrorText from '../components/ErrorText';
import LocationCard from '../components/LocationCard';
import Sheet from '../components/Sheet';
import { showToast } from '../state/toast';
import useAction from '../state/useAction';
import useClose from '../state/useClose';
import useOnReturn from '../state/useOnReturn';
import useSaveLocation from '../state/useSaveLocation';
import { describeLocation, LOCATIONS } from '../utilities/locations';
import { describeFailures, messageFor } from '../utilities/messages';

// Sets where this launch's runs go; with `asDefault`, the default; with `copyIds`, where copies go.
export default function SaveLocation({ route }) {
    const { asDefault = false, copyIds } = route.params ?? {};
    const { choice } = useSaveLocation({ ofDefault: asDefault });
    const [folders, setFolders] = useState({});
    const [problem, setProblem] = useState(null);
    const close = useClose();

    const refresh = useCallback(
        async () => setFolders(await describeAllFolders(asDefault ? defaultChoice() : currentChoice())),
        [asDefault],
    );
    useOnReturn(refresh);

    async function copyTo(location, pickAnother) {
        const outcome = await saveCopies(copyIds, location, { pickAnother });
        if (!outcome) return false;
        if (outcome.failures.length > 0) {
            setProblem(describeFailures(outcome.failures));
            return false;
        }
        const where = describeLocation(outcome);
        showToast(outcome.copied > 0 ? `${outcome.copied} copied to ${where}` : `Already saved in ${where}`);
        return true;
    }

    const [choose, isBusy] = useAction(
        async (location, pickAnother) => {
            setProblem(null);
            const isDone = await (copyIds
                ? copyTo(location, pickAnother)
                : chooseLocation(location, { asDefault, pickAnother }));
            if (!isDone) return refresh();
            if (!copyIds) detourNotice.set(null);
            close();
        },
        (error) => setProblem(messageFor(error)),
    );

    return (
        <Sheet
            title={copyIds ? 'Save a copy to' : asDefault ? 'Default location' : 'Save location'}
            onClose={close}
        >
            <ErrorText>{problem}</ErrorText>
            {copyIds && isBusy && <AppText aria-live="polite">Saving…</AppText>}
            {LOCATIONS.map((location) => (
                <LocationCard
                    key={location}
                    location={location}
                    folder={folders[location]}
                    isSelected={!copyIds && location === choice.location}
                    onChoose={() => choose(location, false)}
                    onPickAnother={() => choose(location, true)}
                    onOpenSettings={openSystemSettings}
                />
            ))}
        </Sheet>
    );
}
