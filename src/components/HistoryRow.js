import { memo, useEffect } from 'react';
import { View } from 'react-native';

import { describeFile, describeTime } from '../utilities/display';
import { describeWhereabouts, isOutOfReach, isUnsaved, whyUnsaved } from '../utilities/locations';
import { messageFor } from '../utilities/messages';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import OutputCard from './OutputCard';

// `isSelected` is undefined unless rows are being selected. `day` heads the first row of each day.
// `waitsFor` names the folder of an output that is not saved yet.
function HistoryRow({
    entry,
    waitsFor,
    day,
    problem,
    isSelected,
    isRetrying,
    loadPreview,
    onShown,
    onAction,
}) {
    useEffect(() => onShown(entry.id), [onShown, entry.id]);
    const on = (action) => () => onAction(action, entry);
    const isSelecting = isSelected !== undefined;
    const shownProblem = problem ?? whyUnsaved(entry);
    const remedy =
        (problem === 'folderUnavailable' && {
            label: 'Reconnect',
            icon: 'folder-open',
            onPress: on('reconnect'),
        }) ||
        (!problem &&
            isUnsaved(entry) && {
                label: 'Retry',
                icon: 'refresh',
                isBusy: isRetrying,
                onPress: on('retry'),
            });

    return (
        <>
            {day && (
                <AppText role="heading" strong className="mx-4 mt-4">
                    {day}
                </AppText>
            )}
            <OutputCard
                testID="history-row"
                name={entry.fileName}
                thumbnail={isOutOfReach(problem) ? { icon: 'broken-image' } : { subject: entry, loadPreview }}
                details={[
                    describeFile(entry),
                    `${describeTime(entry.createdAt)} · ${describeWhereabouts(entry, waitsFor)}`,
                ]}
                problem={shownProblem && messageFor({ kind: shownProblem })}
                isSelected={isSelected}
                press={{
                    role: isSelecting ? 'checkbox' : 'button',
                    'aria-checked': isSelected,
                    testID: 'history-open',
                    onPress: on(isSelecting ? 'select' : 'open'),
                    onLongPress: on('select'),
                }}
                icons={[
                    isSelecting ? (
                        <View
                            key="tick"
                            pointerEvents="none"
                            className="h-12 w-12 items-center justify-center"
                        >
                            <Icon
                                name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                                color={isSelected ? 'berry' : 'muted'}
                            />
                        </View>
                    ) : (
                        <IconButton
                            key="menu"
                            icon="more-vert"
                            label={`Actions for ${entry.fileName}`}
                            testID="history-menu"
                            onPress={on('menu')}
                        />
                    ),
                ]}
                action={
                    remedy &&
                    !isSelecting && (
                        <Button look="link" aria-label={`${remedy.label} ${entry.fileName}`} {...remedy} />
                    )
                }
            />
        </>
    );
}

export default memo(HistoryRow);
