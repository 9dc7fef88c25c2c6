import { useState } from 'react';

import { deleteEntries, willDeleteFile } from '../api/deleting';
import { entries } from '../api/history';
import AppText from '../components/AppText';
import ErrorText from '../components/ErrorText';
import StripedDialog from '../components/StripedDialog';
import useAction from '../state/useAction';
import useClose from '../state/useClose';
import useSettings from '../state/useSettings';
import { countOf } from '../utilities/display';
import { isUnsaved } from '../utilities/locations';
import { describeFailures } from '../utilities/messages';

function describeEffect(chosen, alsoFiles) {
    const fileCount = alsoFiles ? chosen.filter(willDeleteFile).length : 0;
    if (fileCount > 0)
        return `${countOf(fileCount, 'file')} will also be deleted from storage. This can't be undone.`;
    return 'Only History changes. No saved file is deleted.';
}

// Confirms deleting the entries in `ids`. With none it is Clear history, which keeps every saved file.
export default function Delete({ navigation, route }) {
    const ids = route.params?.ids;
    const alsoFiles = useSettings().deleteFileWithEntry && Boolean(ids);
    const [chosen] = useState(() => entries.get().filter((entry) => !ids || ids.includes(entry.id)));
    const [failures, setFailures] = useState(null);
    const close = useClose();

    const [confirm, isDeleting] = useAction(async () => {
        const failed = await deleteEntries(
            chosen.map((entry) => entry.id),
            { alsoFiles },
        );
        if (failed.length > 0) setFailures(failed);
        else navigation.popToTop();
    });

    if (failures) {
        return (
            <StripedDialog
                title={`${countOf(failures.length, 'file')} not deleted`}
                onClose={close}
                cancel={{ label: 'Close' }}
            >
                <ErrorText>{describeFailures(failures)}</ErrorText>
            </StripedDialog>
        );
    }

    const unsavedCount = chosen.filter((entry) => isUnsaved(entry) && entry.fileExists).length;
    return (
        <StripedDialog
            title={ids ? `Delete ${countOf(chosen.length, 'image')}?` : 'Clear history?'}
            // Closing part-way would hide the list of failures.
            onClose={() => !isDeleting && close()}
            confirm={{ label: ids ? 'Delete' : 'Clear', isBusy: isDeleting, onPress: confirm }}
        >
            {ids?.length === 1 && (
                <AppText strong className="text-center">
                    {chosen[0]?.fileName}
                </AppText>
            )}
            <AppText className="text-center">{describeEffect(chosen, alsoFiles)}</AppText>
            {unsavedCount > 0 && (
                <AppText strong tone="berry" className="text-center">
                    {`${countOf(unsavedCount, 'image')} not saved yet will be lost: the only copy is in this app.`}
                </AppText>
            )}
        </StripedDialog>
    );
}
