import { useCallback, useState } from 'react';

import { locations } from '../api/locations';
import { openSystemSettings } from '../api/system';
import { isDownload } from '../utilities/locations';
import { messageFor } from '../utilities/messages';
import useAction from './useAction';
import useClose from './useClose';
import useLocations from './useLocations';
import useOnReturn from './useOnReturn';

const keyOf = ({ location, folderUri }) => `${location} ${folderUri}`;

// LocationSheet's props. A choice is handed to `apply`, which alone decides what it changes.
export default function useLocationList(apply, selected = null) {
    useLocations();
    const close = useClose();
    const [statuses, setStatuses] = useState({});
    const [problem, setProblem] = useState(null);
    const [isApplying, setIsApplying] = useState(false);

    const refresh = useCallback(() => {
        for (const row of locations.list(selected)) {
            locations
                .status(row)
                .then((status) => setStatuses((known) => ({ ...known, [keyOf(row)]: status })));
        }
    }, [selected]);
    useOnReturn(refresh);

    const [choose] = useAction(
        async (ask) => {
            setProblem(null);
            const where = await ask();
            if (!where) return refresh();
            setIsApplying(true);
            await apply(where);
            close();
        },
        (error) => {
            setIsApplying(false);
            setProblem(messageFor(error));
        },
    );

    return {
        rows: locations.list(selected).map((row) => ({
            ...row,
            key: keyOf(row),
            status: statuses[keyOf(row)],
            isDownload: isDownload(locations.describe(row)),
        })),
        problem,
        isApplying,
        onChoose: ({ location, folderUri }) => choose(() => locations.connect({ location, folderUri })),
        onPick: (location) => choose(() => locations.pick(location)),
        onForget: locations.forget,
        onOpenSettings: openSystemSettings,
        onClose: close,
    };
}
