import { useNavigation } from '@react-navigation/native';

import { checkFiles } from '../api/fileCheck';
import { reconnectFolder } from '../api/folders';
import { findEntry } from '../api/history';
import { retrySaves } from '../api/saving';
import { shareEntry } from '../api/sharing';
import { openSystemSettings } from '../api/system';
import { showError } from './toast';
import useAction from './useAction';

// What Results, History and the preview can do with outputs.
export default function useEntryActions() {
    const navigation = useNavigation();

    const [share] = useAction((ids) =>
        ids.length === 1 ? shareEntry(ids[0]) : navigation.navigate('Share', { ids }),
    );

    const [retrySave, isSaving] = useAction(async (ids) => {
        await retrySaves(ids);
        const kind = ids.map((id) => findEntry(id)?.saveError).find(Boolean);
        if (kind) showError({ kind });
    });

    const [reconnect] = useAction(
        (entry) => reconnectFolder(entry).finally(checkFiles),
        (error) => (error.kind === 'accessBlocked' ? openSystemSettings() : showError(error)),
    );

    return {
        share,
        retrySave,
        isSaving,
        reconnect,
        rename: (id) => navigation.navigate('Rename', { id }),
        remove: (ids) => navigation.navigate('Delete', { ids }),
    };
}
