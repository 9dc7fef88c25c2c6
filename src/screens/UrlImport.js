import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { batch } from '../api/batch';
import { fetchImage } from '../api/imports';
import { readClipboard } from '../api/system';
import AppText from '../components/AppText';
import Button from '../components/Button';
import FormField from '../components/FormField';
import StripedDialog from '../components/StripedDialog';
import useAction from '../state/useAction';
import useClose from '../state/useClose';
import { AppError } from '../utilities/errors';
import { nameFromLink, parseLink } from '../utilities/links';
import { messageFor } from '../utilities/messages';

// A network error looks the same for a mistyped host, and in a browser for a site that forbids the download.
const OFFLINE_HINT = `If you are online, check the link.${Platform.OS === 'web' ? ' Some sites also block downloads from web apps.' : ''}`;

export default function UrlImport() {
    const close = useClose();
    const { control, handleSubmit, setValue, setError, clearErrors, formState } = useForm({
        defaultValues: { url: '' },
    });
    const download = useRef(null);
    useEffect(() => () => download.current?.abort(), []);

    const showError = (error) => setError('url', { type: error.kind, message: messageFor(error) });

    const [add, isAdding] = useAction(async ({ url }) => {
        const sourceUrl = parseLink(url);
        if (batch.freeSlots() === 0) throw new AppError('queueFull');
        download.current = new AbortController();
        const { content } = await fetchImage(sourceUrl, download.current.signal);
        const {
            refusals: [refusal],
        } = await batch.add([{ content, sourceUrl, name: nameFromLink(sourceUrl) }]);
        if (refusal) throw refusal.error;
        close();
    }, showError);
    const submit = () => handleSubmit((values) => void add(values))();

    async function paste() {
        const text = await readClipboard().catch(() => '');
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
            {formState.errors.url?.type === 'offline' && (
                <AppText size="small" tone="muted">
                    {OFFLINE_HINT}
                </AppText>
            )}
            <Button label="Paste" icon="content-paste" look="tinted" onPress={paste} />
        </StripedDialog>
    );
}
