import { useActionSheet } from '@expo/react-native-action-sheet';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { checkFiles } from '../api/fileCheck';
import { previewOfEntry } from '../api/previews';
import ActionBar from '../components/ActionBar';
import Banners from '../components/Banners';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import HistoryRow from '../components/HistoryRow';
import IconButton from '../components/IconButton';
import Page from '../components/Page';
import useEntryActions from '../state/useEntryActions';
import useHistory from '../state/useHistory';
import useOnReturn from '../state/useOnReturn';
import useSaveNotices from '../state/useSaveNotices';
import useSelection from '../state/useSelection';
import useStableCallback from '../state/useStableCallback';
import { colors, fonts } from '../styles/tokens';
import { describeDay, isSameDay } from '../utilities/display';

const MENU = {
    options: ['Rename', 'Share', 'Delete', 'Cancel'],
    destructiveButtonIndex: 2,
    cancelButtonIndex: 3,
    destructiveColor: colors.berry,
    textStyle: { fontFamily: fonts.body },
    titleTextStyle: { fontFamily: fonts.strong, color: colors.muted },
};

export default function History({ navigation }) {
    const { entries, problemOf } = useHistory();
    const selection = useSelection(entries);
    const actions = useEntryActions();
    const notices = useSaveNotices(entries);
    const { showActionSheetWithOptions } = useActionSheet();
    const { bottom } = useSafeAreaInsets();
    useOnReturn(checkFiles);

    function openMenu(entry) {
        const handlers = [
            () => actions.rename(entry.id),
            () => actions.share([entry.id]),
            () => actions.remove([entry.id]),
        ];
        showActionSheetWithOptions(
            {
                ...MENU,
                title: entry.fileName,
                disabledButtonIndices: problemOf(entry) ? [0, 1] : [],
                containerStyle: { paddingBottom: bottom },
            },
            (index) => handlers[index]?.(),
        );
    }

    const rowActions = {
        open: ({ id }) => navigation.navigate('Preview', { id }),
        select: ({ id }) => selection.toggle(id),
        retry: ({ id }) => actions.retrySave([id]),
        reconnect: actions.reconnect,
        menu: openMenu,
    };
    const onRowAction = useStableCallback((action, entry) => rowActions[action](entry));

    const renderRow = ({ item: entry, index }) => (
        <HistoryRow
            entry={entry}
            day={
                (index === 0 || !isSameDay(entry.createdAt, entries[index - 1].createdAt)) &&
                describeDay(entry.createdAt)
            }
            problem={problemOf(entry)}
            isSelected={selection.has(entry.id)}
            loadPreview={previewOfEntry}
            onAction={onRowAction}
        />
    );

    const selectedIds = selection.selected.map((entry) => entry.id);
    return (
        <Page
            title={selection.isActive ? `${selectedIds.length} selected` : 'History'}
            left={
                selection.isActive && (
                    <IconButton icon="close" label="Stop selecting" color="white" onPress={selection.end} />
                )
            }
            right={
                !selection.isActive &&
                entries.length > 0 && (
                    <IconButton icon="checklist" label="Select" color="white" onPress={selection.begin} />
                )
            }
        >
            <FlatList
                data={entries}
                keyExtractor={(entry) => entry.id}
                renderItem={renderRow}
                contentContainerClassName="grow pb-2.5"
                ListHeaderComponent={<Banners notices={notices} />}
                ListEmptyComponent={
                    <View className="flex-1 justify-center">
                        <EmptyState
                            title="No resized images yet"
                            hint="Images you resize appear here, to rename, share or delete."
                        />
                    </View>
                }
            />
            {selection.isActive && (
                <ActionBar>
                    <Button
                        label="Share"
                        icon="share"
                        testID="selection-share"
                        className="flex-1"
                        disabled={selection.selected.every(problemOf)}
                        onPress={() => actions.share(selectedIds)}
                    />
                    <Button
                        label="Delete"
                        icon="delete"
                        testID="selection-delete"
                        className="flex-1"
                        disabled={selectedIds.length === 0}
                        onPress={() => actions.remove(selectedIds)}
                    />
                </ActionBar>
            )}
        </Page>
    );
}
