import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { FlatList, View } from 'react-native';

import { batch } from '../api/batch';
import { previewOfEntry } from '../api/previews';
import ActionBar from '../components/ActionBar';
import Banners from '../components/Banners';
import Button from '../components/Button';
import Page from '../components/Page';
import ResultRow from '../components/ResultRow';
import ResultsSummary from '../components/ResultsSummary';
import useAction from '../state/useAction';
import useBatch from '../state/useBatch';
import useEntryActions from '../state/useEntryActions';
import useHistory from '../state/useHistory';
import useSaveNotices from '../state/useSaveNotices';
import { isUnsaved } from '../utilities/locations';

export default function Results({ navigation }) {
    const { items } = useBatch();
    const history = useHistory();
    const actions = useEntryActions();
    const [retry, isRetrying] = useAction(batch.retry);

    // Leaving by any way is "Done", but not while a retry still needs its source.
    usePreventRemove(isRetrying, () => {});
    useEffect(
        () => navigation.addListener('beforeRemove', () => !isRetrying && batch.close()),
        [navigation, isRetrying],
    );

    const rows = items
        .filter((item) => item.status !== 'queued')
        .map((item) => ({ item, entry: item.entryId && history.find(item.entryId) }));
    const outputs = rows.map((row) => row.entry).filter(Boolean);
    const notices = useSaveNotices(outputs);
    const needsAttention = ({ entry }) => !entry || isUnsaved(entry);
    const idsOf = (chosen) => chosen.map((entry) => entry.id);

    // Unsaved outputs are tried again; saved ones are copied only to a place the user picks.
    function save(chosen) {
        const unsaved = chosen.filter(isUnsaved);
        if (unsaved.length > 0) actions.retrySave(idsOf(unsaved));
        else navigation.navigate('SaveLocation', { copyIds: idsOf(chosen) });
    }

    return (
        <Page title="Results">
            <FlatList
                data={[...rows.filter(needsAttention), ...rows.filter((row) => !needsAttention(row))]}
                keyExtractor={({ item }) => item.id}
                // At most 100 rows: they fill in by batches, and then all stay for fast scrolling.
                windowSize={61}
                contentContainerClassName="pb-2.5"
                ListHeaderComponent={
                    <>
                        <Banners notices={notices} />
                        <ResultsSummary
                            outputs={outputs}
                            processedCount={rows.length}
                            totalCount={items.length}
                        />
                        <View className="flex-row gap-2.5 px-2.5">
                            <Button
                                label="Save all"
                                icon="save-alt"
                                look="tinted"
                                className="flex-1"
                                disabled={outputs.length === 0}
                                isBusy={actions.isSaving}
                                onPress={() => save(outputs)}
                            />
                            <Button
                                label="Share all"
                                icon="share"
                                look="tinted"
                                className="flex-1"
                                disabled={outputs.length === 0}
                                onPress={() => actions.share(idsOf(outputs))}
                            />
                        </View>
                    </>
                }
                renderItem={({ item: { item, entry } }) => (
                    <ResultRow
                        item={item}
                        entry={entry}
                        loadPreview={previewOfEntry}
                        onRetry={() => retry(item.id)}
                        onSave={() => save([entry])}
                        onShare={() => actions.share([entry.id])}
                    />
                )}
            />
            <ActionBar isAtScreenEdge>
                <Button
                    label="Done"
                    testID="results-done"
                    className="flex-1"
                    disabled={isRetrying}
                    onPress={() => navigation.goBack()}
                />
            </ActionBar>
        </Page>
    );
}
