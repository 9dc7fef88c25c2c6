import { useCallback, useState } from 'react';

import { locations } from '../api/locations';
import { outputs } from '../api/outputs';
import { openSystemSettings } from '../device/system';
import { isDownload } from '../utilities/locations';
import { messageFor } from '../utilities/messages';
import { reportFound } from './toast';
import useAction from './useAction';
import useClose from './useClose';
import useObservable from './useObservable';
import useOnReturn from './useOnReturn';

const keyOf = ({ location, folderUri }) => `${location} ${folderUri}`;

// A tap on a lost folder is the same action as "Choose again".
async function reach(destination) {
    if ((await locations.status(destination)) !== 'lost') return locations.connect(destination);
    const outcome = await outputs.findFolder(destination);
    reportFound(outcome);
    return outcome.found;
}

// LocationSheet's props. A choice joins the recent folders, and `apply` decides what else it changes.
export default function useLocationList(apply, selected = null) {
    const { byDefault } = useObservable(locations);
    const close = useClose();
    const [statuses, setStatuses] = useState({});
    const [problem, setProblem] = useState(null);
    const [isApplying, setIsApplying] = useState(false);

    const refresh = useCallback(() => {
        for (const row of locations.list())
            locations
                .status(row)
                .then((status) => setStatuses((known) => ({ ...known, [keyOf(row)]: status })));
    }, []);
    useOnReturn(refresh);

    const [choose] = useAction(
        async (ask, onChosen) => {
            setProblem(null);
            const destination = await ask();
            if (!destination) return refresh();
            locations.remember(destination);
            setIsApplying(true);
            await onChosen(destination);
            close();
        },
        (error) => {
            setIsApplying(false);
            setProblem(messageFor(error));
        },
    );

    return {
        rows: locations.list().map((destination) => ({
            ...destination,
            key: keyOf(destination),
            status: statuses[keyOf(destination)],
            folderName: locations.describe(destination).folderName,
            isDownload: isDownload(locations.describe(destination)),
            goesWithApp:
                Boolean(destination.folderUri) && locations.folderAt(destination.folderUri).goesWithApp,
            canPick: locations.canPick(destination.location),
            isSelected: locations.isSame(selected, destination),
            isDefault: locations.isSame(byDefault, destination),
        })),
        problem,
        isApplying,
        onChoose: ({ location, folderUri }) => choose(() => reach({ location, folderUri }), apply),
        onPick: (start, onChosen = apply) => choose(() => locations.pick(start), onChosen),
        onForget: locations.forget,
        onOpenSettings: openSystemSettings,
        onClose: close,
    };
}
