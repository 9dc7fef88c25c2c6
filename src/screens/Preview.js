import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { history } from '../api/history';
import { locations } from '../api/locations';
import { outputs } from '../api/outputs';
import ActionBar from '../components/ActionBar';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ErrorText from '../components/ErrorText';
import FileName from '../components/FileName';
import IconButton from '../components/IconButton';
import Page from '../components/Page';
import usePreview from '../components/usePreview';
import ZoomView from '../components/ZoomView';
import useEntryActions from '../state/useEntryActions';
import useHistory from '../state/useHistory';
import useOnReturn from '../state/useOnReturn';
import { describeFile } from '../utilities/display';
import { describeWhereabouts, isOutOfReach } from '../utilities/locations';
import { messageFor } from '../utilities/messages';

export default function Preview({ navigation, route }) {
    const { id } = route.params;
    useHistory();
    const actions = useEntryActions();
    const recorded = history.find(id);
    const problem = recorded && outputs.problemOf(recorded);
    const entry = recorded && outputs.asNow(recorded);
    const [isOffloaded, setIsOffloaded] = useState(false);
    const canShow = Boolean(entry) && !isOutOfReach(problem) && !isOffloaded;
    const uri = usePreview(canShow ? `${entry.fileUri} ${entry.digest}` : null, () => outputs.preview(entry));
    useOnReturn(
        useCallback(async () => setIsOffloaded((await outputs.open(id))?.isOffloaded), [id, setIsOffloaded]),
    );

    const isDeleted = useIsFocused() && !entry;
    useEffect(() => void (isDeleted && navigation.goBack()), [isDeleted, navigation]);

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
            {canShow ? (
                <ZoomView uri={uri} width={entry.width} height={entry.height} label={entry.fileName} />
            ) : (
                <View className="flex-1 items-center justify-center">
                    <EmptyState
                        title={messageFor({ kind: problem ?? 'fileOffloaded' })}
                        hint="There is nothing to show for this entry."
                    />
                    {problem === 'folderUnavailable' && (
                        <Button
                            label="Reconnect"
                            icon="folder-open"
                            look="link"
                            onPress={() => actions.reconnect(entry)}
                        />
                    )}
                </View>
            )}
            <View testID="preview-details" className="px-4 py-2">
                <FileName isWhole strong name={entry.fileName} />
                <AppText size="small" tone="muted">
                    {`${describeFile(entry)}\n${describeWhereabouts(entry, locations.labelOf(locations.meantFor(entry)))}`}
                </AppText>
                <ErrorText>{canShow && problem && messageFor({ kind: problem })}</ErrorText>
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
                    disabled={!canShow}
                    onPress={() => actions.share([id])}
                />
                <Button label="Delete" look="pill" className="grow" onPress={() => actions.remove([id])} />
            </ActionBar>
        </Page>
    );
}
