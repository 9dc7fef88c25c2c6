import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { history } from '../api/history';
import { outputs } from '../api/outputs';
import AppText from '../components/AppText';
import FormField from '../components/FormField';
import StripedDialog from '../components/StripedDialog';
import { showError } from '../state/toast';
import useClose from '../state/useClose';
import useDialogWork from '../state/useDialogWork';
import { baseName } from '../utilities/fileNames';
import { messageFor } from '../utilities/messages';

// After these the file may have another name than the dialog opened with, so "Cancel" would mislead.
const PARTLY_DONE = ['renameStopped', 'renameLeftOld', 'renameStalled'];

export default function Rename({ route }) {
    const [entry] = useState(() => history.find(route.params.id));
    const oldName = baseName(entry.fileName);
    const { control, handleSubmit, setError } = useForm({ defaultValues: { name: oldName } });
    const close = useClose();

    const [rename, isRenaming] = useDialogWork(
        async ({ name }) => {
            if (name !== oldName) await outputs.rename(entry.id, name);
            return true;
        },
        (error) => {
            if (!PARTLY_DONE.includes(error.kind)) return setError('name', { message: messageFor(error) });
            showError(error);
            close();
        },
    );
    const submit = handleSubmit(rename);

    return (
        <StripedDialog
            title="Rename"
            onClose={close}
            cancel={{ disabled: isRenaming }}
            confirm={{ label: 'Save', isBusy: isRenaming, onPress: submit }}
        >
            <FormField
                control={control}
                name="name"
                label="File name"
                suffix={`.${entry.format}`}
                autoFocus
                selectTextOnFocus
                testID="rename-input"
                onSubmitEditing={submit}
            />
            {outputs.keepsOwnName(entry) && (
                <AppText size="small" tone="muted">
                    {`No app can rename what is in ${entry.folderName ?? 'Downloads'}. The new name applies in History and when you share.`}
                </AppText>
            )}
        </StripedDialog>
    );
}
