import { useLayoutEffect } from 'react';
import { FlatList, View } from 'react-native';

import { batch } from '../api/batch';
import { history } from '../api/history';
import { locations } from '../api/locations';
import { outputs } from '../api/outputs';
import ActionBar from '../components/ActionBar';
import Banners from '../components/Banners';
import Button from '../components/Button';
import drawnInSlices from '../components/drawnInSlices';
import Page from '../components/Page';
import ResultRow, { FailedRow } from '../components/ResultRow';
import ResultsSummary from '../components/ResultsSummary';
import { reportOutcome, showError } from '../state/toast';
import useBatch from '../state/useBatch';
import useEntryActions from '../state/useEntryActions';
import useFileCheck from '../state/useFileCheck';
import useHistory from '../state/useHistory';
import useSaveLocation from '../state/useSaveLocation';
import useStableCallback from '../state/useStableCallback';
import useUnsaved from '../state/useUnsaved';
import { isDownload, isUnsaved } from '../utilities/locations';
import { describeFallback } from '../utilities/messages/outcomes';

function Results({ navigation }) {
    const { items } = useBatch();
    useHistory();
    const processed = items.filter((item) => item.status !== 'queued');
    const failed = processed.filter((item) => item.status !== 'done');
    // An output may since have been deleted in Preview.
    const entries = processed
        .map((item) => item.status === 'done' && history.find(item.entryId))
        .filter(Boolean);
    const ids = entries.map((entry) => entry.id);
    // "Save all" is the one button that retries them all.
    const unsaved = useUnsaved(entries, { offersRetry: false });
    const { label, chooseAgain } = useSaveLocation();
    const actions = useEntryActions();
    const onRowShown = useFileCheck();

    // Leaving by any way is "Done", from the moment that button shows.
    useLayoutEffect(() => navigation.addListener('beforeRemove', () => batch.close()), [navigation]);

    function resizeAgain() {
        batch.resizeAgain();
        navigation.goBack();
    }

    // A browser that can only download has no folder to choose.
    const canOnlyDownload = entries.some(isDownload);
    const copy = (chosenIds) =>
        canOnlyDownload
            ? reportOutcome(outputs.copy(chosenIds, locations.get().current), 'copied')
            : navigation.navigate('SaveCopy', { ids: chosenIds });
    const waiting = entries.filter(isUnsaved);
    const saved = entries.filter((entry) => !isUnsaved(entry));
    const saveAll =
        waiting.length > 0
            ? {
                  label: 'Save all unsaved',
                  isBusy: ids.some(unsaved.isRetrying),
                  onPress: () => unsaved.retry(ids),
              }
            : { label: canOnlyDownload ? 'Save all again' : 'Save all as copies', onPress: () => copy(ids) };

    const isLost = chooseAgain && locations.get().current.location !== 'pictures';
    const fellBack = isLost ? saved.filter(({ location }) => location === 'pictures') : [];
    const fallbackNotice = {
        message: describeFallback(label, fellBack),
        action: { label: 'Choose again', onPress: chooseAgain },
    };

    const rowActions = {
        open: actions.open,
        retry: (id) => unsaved.retry([id]),
        copy: (id) => copy([id]),
        share: (id) => actions.share([id]),
    };
    const onRowAction = useStableCallback((action, entry) => rowActions[action](entry.id));

    const renderRow = ({ item: row }) =>
        failed.includes(row) ? (
            <FailedRow item={row} onRetry={() => batch.retry(row.id).catch(showError)} />
        ) : (
            <ResultRow
                entry={outputs.asNow(row)}
                waitsFor={unsaved.folderFor(row)}
                problem={outputs.problemOf(row)}
                isRetrying={unsaved.isRetrying(row.id)}
                loadPreview={outputs.preview}
                onShown={onRowShown}
                onAction={onRowAction}
            />
        );

    return (
        <Page title="Results">
            <FlatList
                data={[...failed, ...waiting, ...saved]}
                keyExtractor={({ id }) => id}
                renderItem={renderRow}
                // At most 100 rows: they fill in by batches, and then all stay for fast scrolling.
                windowSize={61}
                maxToRenderPerBatch={5}
                contentContainerClassName="pb-2.5"
                ListHeaderComponent={
                    <>
                        <Banners
                            notices={[...(fellBack.length > 0 ? [fallbackNotice] : []), ...unsaved.notices]}
                        />
                        <ResultsSummary
                            entries={entries}
                            failedCount={failed.length}
                            processedCount={processed.length}
                            totalCount={items.length}
                        />
                        <View className="flex-row flex-wrap gap-2.5 px-2.5">
                            <Button
                                icon="save-alt"
                                look="tinted"
                                testID="save-all"
                                className="grow"
                                disabled={entries.length === 0}
                                {...saveAll}
                            />
                            <Button
                                label="Share all"
                                icon="share"
                                look="tinted"
                                className="grow"
                                disabled={!ids.some(actions.canShare)}
                                onPress={() => actions.share(ids)}
                            />
                        </View>
                    </>
                }
            />
            <ActionBar isAtScreenEdge>
                <Button
                    label="Resize again"
                    look="tinted"
                    testID="resize-again"
                    className="flex-1"
                    onPress={resizeAgain}
                />
                <Button
                    label="Done"
                    testID="results-done"
                    className="flex-1"
                    onPress={() => navigation.goBack()}
                />
            </ActionBar>
        </Page>
    );
}

export default drawnInSlices(Results, 'Results');
