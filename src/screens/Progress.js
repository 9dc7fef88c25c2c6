import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { batch } from '../api/batch';
import { history } from '../api/history';
import AppText from '../components/AppText';
import FileName from '../components/FileName';
import ProgressRow from '../components/ProgressRow';
import StripedDialog from '../components/StripedDialog';
import useBatch from '../state/useBatch';

export default function Progress({ navigation }) {
    const { items, phase } = useBatch();
    const list = useRef(null);
    // One tag, since Android cannot release the last one while it recreates the Activity.
    useKeepAwake('run', { suppressDeactivateWarnings: true });

    // Android's back button acts as Cancel.
    usePreventRemove(phase !== 'finished', batch.cancel);
    useEffect(() => {
        if (phase === 'finished') navigation.replace('Results');
    }, [phase, navigation]);

    const reached = items.filter((item) => item.status !== 'queued');
    const position = Math.max(1, reached.length);
    const finishedCount = reached.filter((item) => item.status !== 'processing').length;
    const count = `${position} of ${items.length}`;

    return (
        <StripedDialog
            title={phase === 'stopping' ? 'Stopping after this image' : 'Resizing'}
            cancel={{
                label: phase === 'stopping' ? 'Stop now' : 'Cancel',
                onPress: batch.cancel,
            }}
            list={
                <ScrollView
                    ref={list}
                    className="mt-2 h-36 grow-0 px-4"
                    onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
                >
                    {reached.map(({ id, name, status, error, entryId }) => (
                        <ProgressRow
                            key={id}
                            name={name}
                            status={status}
                            problem={error?.kind ?? (entryId && history.find(entryId)?.saveError)}
                        />
                    ))}
                </ScrollView>
            }
        >
            <AppText strong testID="progress-count" className="text-center">
                {count}
            </AppText>
            <View
                role="progressbar"
                aria-label="Progress"
                aria-valuemin={0}
                aria-valuemax={items.length}
                aria-valuenow={finishedCount}
                aria-valuetext={count}
                className="h-3 overflow-hidden rounded-full bg-divider"
            >
                <View
                    className="h-full bg-raspberry"
                    style={{ width: `${(100 * finishedCount) / items.length}%` }}
                />
            </View>
            <FileName
                name={items[position - 1]?.name ?? ''}
                size="small"
                tone="muted"
                className="max-w-full self-center"
            />
        </StripedDialog>
    );
}
