import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useNavigationState } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { history } from '../api/history';
import { outputs } from '../api/outputs';
import ActionBar from '../components/ActionBar';
import Banners from '../components/Banners';
import Button from '../components/Button';
import drawnInSlices from '../components/drawnInSlices';
import EmptyState from '../components/EmptyState';
import HistoryRow from '../components/HistoryRow';
import IconButton from '../components/IconButton';
import Page from '../components/Page';
import useEntryActions from '../state/useEntryActions';
import useFileCheck from '../state/useFileCheck';
import useHistory from '../state/useHistory';
import useSelection from '../state/useSelection';
import useStableCallback from '../state/useStableCallback';
import useToday from '../state/useToday';
import useUnsaved from '../state/useUnsaved';
import { colors, fonts } from '../styles/tokens';
import { describeDay, isSameDay, shortenName } from '../utilities/display';
import { isOutOfReach } from '../utilities/locations';
import { describeUnreadable } from '../utilities/messages/outcomes';

const MENU = {
    options: ['Rename', 'Share', 'Delete', 'Cancel'],
    destructiveButtonIndex: 2,
    cancelButtonIndex: 3,
    useModal: true,
    destructiveColor: colors.berry,
    textStyle: { fontFamily: fonts.body },
    titleTextStyle: { fontFamily: fonts.strong, color: colors.muted },
};

const FEW_ROWS = 10;

function History({ route }) {
    // Unlike focus, this holds under a dialog, where the banners and the selection stay.
    const isOnTab = useNavigationState(({ routes, index }) => routes[index].key === route.key);
    const latest = useHistory();
    const deferred = useDeferredValue(latest);
    // A run or a delete can bring a screenful of new rows into view, and those are built between frames.
    const hasNewRows = latest.entries.length > FEW_ROWS && latest.entries.length !== deferred.entries.length;
    const { entries, isLoaded, isWhole } = hasNewRows ? deferred : latest;
    const selection = useSelection(entries, isOnTab);
    const unsaved = useUnsaved(entries);
    const actions = useEntryActions();
    const onRowShown = useFileCheck();
    const today = useToday();
    const menu = useRef(null);
    const { bottom } = useSafeAreaInsets();

    // A new output is at the top, so that is where the list opens.
    const list = useRef(null);
    const newestSeen = useRef('');
    const newest = entries[0]?.createdAt ?? '';
    useEffect(() => {
        if (!isOnTab) return;
        if (newest > newestSeen.current) list.current.scrollToOffset({ offset: 0, animated: false });
        newestSeen.current = newest;
    }, [isOnTab, newest]);

    function openMenu(entry) {
        const problem = outputs.problemOf(history.find(entry.id));
        const handlers = [
            () => actions.rename(entry.id),
            () => actions.share([entry.id]),
            () => actions.remove([entry.id]),
        ];
        menu.current.showActionSheetWithOptions(
            {
                ...MENU,
                title: shortenName(entry.fileName),
                disabledButtonIndices: [...(problem ? [0] : []), ...(isOutOfReach(problem) ? [1] : [])],
                containerStyle: { paddingBottom: bottom },
            },
            (index) => void handlers[index]?.(),
        );
    }

    const rowActions = {
        open: ({ id }) => actions.open(id),
        select: ({ id }) => selection.toggle(id),
        retry: ({ id }) => unsaved.retry([id]),
        reconnect: actions.reconnect,
        menu: openMenu,
    };
    const onRowAction = useStableCallback((action, entry) => rowActions[action](entry));

    const renderRow = ({ item: entry, index }) => (
        <HistoryRow
            entry={outputs.asNow(entry)}
            waitsFor={unsaved.folderFor(entry)}
            day={
                (index === 0 || !isSameDay(entry.createdAt, entries[index - 1].createdAt)) &&
                describeDay(entry.createdAt, today)
            }
            problem={outputs.problemOf(entry)}
            isSelected={selection.has(entry.id)}
            isRetrying={unsaved.isRetrying(entry.id)}
            loadPreview={outputs.preview}
            onShown={onRowShown}
            onAction={onRowAction}
        />
    );

    function shareSelected() {
        actions.share(selection.ids);
        selection.end();
    }

    const header = selection.isActive
        ? {
              title: `${selection.ids.length} selected`,
              left: <IconButton icon="close" label="Stop selecting" color="white" onPress={selection.end} />,
              right: (
                  <Button
                      label={selection.isAll ? 'None' : 'All'}
                      aria-label={selection.isAll ? 'Select none' : 'Select all'}
                      look="header"
                      maxTextScale={1.3}
                      testID="select-all"
                      onPress={selection.toggleAll}
                  />
              ),
          }
        : {
              title: 'History',
              right: entries.length > 0 && (
                  <IconButton
                      icon="checklist"
                      label="Select"
                      color="white"
                      testID="history-select"
                      onPress={selection.begin}
                  />
              ),
          };

    return (
        <Page {...header}>
            <FlatList
                ref={list}
                data={entries}
                keyExtractor={(entry) => entry.id}
                renderItem={renderRow}
                // Few rows at a time: each has a file to read, and selecting redraws them all.
                windowSize={5}
                maxToRenderPerBatch={5}
                contentContainerClassName="grow pb-2.5"
                ListHeaderComponent={
                    isOnTab && (
                        <Banners
                            notices={[
                                ...(isWhole ? [] : [{ message: describeUnreadable(entries) }]),
                                ...unsaved.notices,
                            ]}
                        />
                    )
                }
                ListEmptyComponent={
                    isLoaded &&
                    isWhole && (
                        <View className="flex-1 justify-center">
                            <EmptyState
                                title="No resized images yet"
                                hint="Images you resize appear here, to rename, share or delete."
                            />
                        </View>
                    )
                }
            />
            {selection.isActive && (
                <ActionBar>
                    <Button
                        label="Share"
                        icon="share"
                        testID="selection-share"
                        className="flex-1"
                        disabled={!selection.ids.some(actions.canShare)}
                        onPress={shareSelected}
                    />
                    <Button
                        label="Delete"
                        icon="delete"
                        testID="selection-delete"
                        className="flex-1"
                        disabled={selection.ids.length === 0}
                        onPress={() => actions.remove(selection.ids)}
                    />
                </ActionBar>
            )}
            {/* Around the app, this would make Android move every view at each opening of the menu. */}
            <View className="h-0">
                <ActionSheetProvider ref={menu}>
                    <View />
                </ActionSheetProvider>
            </View>
        </Page>
    );
}

export default drawnInSlices(History, 'History');
