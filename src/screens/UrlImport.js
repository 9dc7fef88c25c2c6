import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { batch } from '../api/batch';
import { imports } from '../api/imports';
import AppText from '../components/AppText';
import Button from '../components/Button';
import FormField from '../components/FormField';
import StripedDialog from '../components/StripedDialog';
import { readClipboard } from '../device/system';
import useAction from '../state/useAction';
import useClose from '../state/useClose';
import { orElse } from '../utilities/errors';
import { parseLink } from '../utilities/links';
import { messageFor } from '../utilities/messages';
import { hintForLink } from '../utilities/messages/adding';

export default function UrlImport() {
    const close = useClose();
    const { control, handleSubmit, setValue, setError, clearErrors, formState } = useForm({
        defaultValues: { url: '' },
    });
    const download = useRef(null);
    useEffect(() => () => download.current?.abort(), []);

    const [hint, setHint] = useState(null);
    function showError(error) {
        setError('url', { message: messageFor(error) });
        setHint(hintForLink(error, Platform.OS === 'web'));
    }

    const [add, isAdding] = useAction(async ({ url }) => {
        const link = parseLink(url);
        download.current = new AbortController();
        await batch.add(() => imports.fromUrl(link, download.current.signal));
        close();
    }, showError);
    const submit = () => handleSubmit((values) => void add(values))();

    async function paste() {
        const text = await readClipboard().catch(orElse(''));
        if (!text.trim()) return showError({ kind: 'pasteFailed' });
        clearErrors();
        setValue('url', text.trim());
    }

    return (
        <StripedDialog
            title="Add from URL"
            onClose={close}
            confirm={{ label: 'Add', testID: 'url-submit', isBusy: isAdding, onPress: submit }}
        >
            <FormField
                control={control}
                name="url"
                label="Image link"
                placeholder="https://"
                inputMode="url"
                autoFocus
                testID="url-input"
                onSubmitEditing={submit}
            />
            {formState.errors.url && hint && (
                <AppText size="small" tone="muted">
                    {hint}
                </AppText>
            )}
            <Button label="Paste" icon="content-paste" look="tinted" onPress={paste} />
        </StripedDialog>
    );
}
