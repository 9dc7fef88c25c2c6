import { useEffect } from 'react';
import { View } from 'react-native';

import { checkFile } from '../api/fileCheck';
import { previewOfEntry } from '../api/previews';
import ActionBar from '../components/ActionBar';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import Page from '../components/Page';
import usePreview from '../components/usePreview';
import ZoomView from '../components/ZoomView';
import useEntryActions from '../state/useEntryActions';
import useHistory from '../state/useHistory';
import { describeFile } from '../utilities/display';
import { describeLocation } from '../utilities/locations';
import { messageFor } from '../utilities/messages';

export default function Preview({ navigation, route }) {
    const { id } = route.params;
    const { find, problemOf } = useHistory();
    const actions = useEntryActions();
    const entry = find(id);
    const problem = entry && problemOf(entry);
    const uri = usePreview(entry && !problem ? entry.fileUri : null, () => previewOfEntry(entry));
    useEffect(() => void checkFile(id), [id]);

    // Deleted from here: the Delete dialog closes this screen with itself.
    if (!entry) return <Page title="Preview" />;
    return (
        <Page
            title="Preview"
            left={
                <IconButton
                    icon="arrow-back"
                    label="Back"
                    color="white"
                    onPress={() => navigation.goBack()}
                />
            }
        >
            {problem ? (
                <View className="flex-1 justify-center">
                    <EmptyState
                        title={messageFor({ kind: problem })}
                        hint="There is nothing to show for this entry."
                    />
                </View>
            ) : (
                <ZoomView uri={uri} width={entry.width} height={entry.height} label={entry.fileName} />
            )}
            <View testID="preview-details" className="px-4 py-2">
                <AppText strong numberOfLines={3}>
                    {entry.fileName}
                </AppText>
                <AppText size="small" tone="muted">
                    {`${describeFile(entry)}\n${describeLocation(entry)}`}
                </AppText>
            </View>
            <ActionBar isAtScreenEdge>
                <Button
                    label="Rename"
                    look="pill"
                    className="grow"
                    disabled={Boolean(problem)}
                    onPress={() => actions.rename(id)}
                />
                <Button
                    label="Share"
                    look="pill"
                    className="grow"
                    disabled={Boolean(problem)}
                    onPress={() => actions.share([id])}
                />
                <Button label="Delete" look="pill" className="grow" onPress={() => actions.remove([id])} />
            </ActionBar>
        </Page>
    );
}
