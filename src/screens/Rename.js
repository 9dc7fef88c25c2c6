import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { findEntry } from '../api/history';
import { isLibraryCopy, renameEntry } from '../api/renaming';
import AppText from '../components/AppText';
import FormField from '../components/FormField';
import StripedDialog from '../components/StripedDialog';
import useAction from '../state/useAction';
import useClose from '../state/useClose';
import { baseName } from '../utilities/fileNames';
import { messageFor } from '../utilities/messages';

export default function Rename({ route }) {
    const [entry] = useState(() => findEntry(route.params.id));
    const { control, handleSubmit, setError } = useForm({
        defaultValues: { name: baseName(entry.fileName) },
    });
    const close = useClose();

    const [rename, isRenaming] = useAction(
        ({ name }) => renameEntry(entry.id, name).then(close),
        (error) => setError('name', { message: messageFor(error) }),
    );
    const submit = handleSubmit(rename);

    return (
        <StripedDialog
            title="Rename"
            onClose={close}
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
            {isLibraryCopy(entry) && (
                <AppText size="small" tone="muted">
                    {`No app can rename what is in ${entry.folderName ?? 'Downloads'}. The new name applies in History and when you share.`}
                </AppText>
            )}
        </StripedDialog>
    );
}
