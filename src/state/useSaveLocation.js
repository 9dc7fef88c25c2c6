import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { locations } from '../api/locations';
import { outputs } from '../api/outputs';
import { isUnsaved } from '../utilities/locations';
import { describeLost, describeUnsaved } from '../utilities/messages/outcomes';
import { reportFound } from './toast';
import useAction from './useAction';
import useBatch from './useBatch';
import useHistory from './useHistory';
import useObservable from './useObservable';
import useOnReturn from './useOnReturn';

// The folder that runs go to, and its state now.
export default function useSaveLocation() {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { current, byDefault } = useObservable(locations);
    const { entries } = useHistory();
    const unsaved = useMemo(() => entries.filter(isUnsaved), [entries]);

    // Asked on each return, and after each add, since a run is then near.
    const { isAdding } = useBatch();
    const { folderUri } = current;
    const [lostUri, setLostUri] = useState();
    const refresh = useCallback(async () => {
        if (!isAdding) setLostUri((await locations.status({ folderUri })) === 'lost' && folderUri);
    }, [folderUri, isAdding]);
    useOnReturn(refresh);
    const isLost = lostUri === folderUri;

    const [chooseAgain] = useAction(() => outputs.findFolder(current).then(reportFound).then(refresh));
    const label = locations.labelOf(current);
    const waitingNotice = {
        message: describeUnsaved(unsaved),
        action: { label: 'Open History', onPress: () => navigation.navigate('History') },
    };

    return {
        label,
        warning: isLost ? describeLost(label, current.location) : null,
        chooseAgain: isLost ? chooseAgain : null,
        isTemporary: !locations.isSame(current, byDefault),
        makeDefault: () => locations.setDefault(current),
        // Results lies over Resize, and a screen reader should meet the alert once.
        notices: isFocused && unsaved.length > 0 ? [waitingNotice] : [],
    };
}
