import { useNavigation } from '@react-navigation/native';

import { history } from '../api/history';
import { outputs } from '../api/outputs';
import { openSystemSettings } from '../device/system';
import { isOutOfReach } from '../utilities/locations';
import { reportFound, showError } from './toast';
import useAction from './useAction';

// What Results, History and Preview can do with outputs.
export default function useEntryActions() {
    const navigation = useNavigation();

    const [reconnect] = useAction(
        (entry) => outputs.findFolderOf(entry).then(reportFound),
        (error) => (error.kind === 'accessBlocked' ? openSystemSettings() : showError(error)),
    );

    return {
        reconnect,
        canShare: (id) => Boolean(history.find(id)) && !isOutOfReach(outputs.problemOf(history.find(id))),
        // No guard against a second tap: a sheet that never appeared would leave Share dead.
        share: (ids) =>
            ids.length === 1 ? outputs.share(ids[0]).catch(showError) : navigation.navigate('Share', { ids }),
        open: (id) => navigation.navigate('Preview', { id }),
        rename: (id) => navigation.navigate('Rename', { id }),
        remove: (ids) => navigation.navigate('Delete', { ids }),
    };
}
