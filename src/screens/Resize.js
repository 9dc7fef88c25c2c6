import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { batch } from '../api/batch';
import ActionBar from '../components/ActionBar';
import AppText from '../components/AppText';
import Banners from '../components/Banners';
import Button from '../components/Button';
import { cropAxis } from '../components/CropPreview';
import { FormatPicker, QualitySlider } from '../components/FormatControls';
import LeftOutNotice from '../components/LeftOutNotice';
import Page from '../components/Page';
import PinnedSummary from '../components/PinnedSummary';
import QueueList from '../components/QueueList';
import SettingRow from '../components/SettingRow';
import SwitchRow from '../components/SwitchRow';
import useAction from '../state/useAction';
import useAdding from '../state/useAdding';
import useBatch from '../state/useBatch';
import useObservable from '../state/useObservable';
import useResizeOptions, { chosenQuality } from '../state/useResizeOptions';
import useSaveLocation from '../state/useSaveLocation';
import { countOf, describeOutputs, describeOutputSize } from '../utilities/display';
import { usesQuality } from '../utilities/formats';
import { fitMode, optionsForQueue, planOutput, planQueue } from '../utilities/geometry';
import { FIT_DESCRIPTIONS } from '../utilities/messages';
import { findPreset } from '../utilities/presets';

// More tiles than this are redrawn between frames, just behind the rest of the screen.
const MAX_TILES_AT_ONCE = 12;

const Quality = () => (
    <QualitySlider label="Quality" value={useObservable(chosenQuality)} onChange={chosenQuality.set} />
);

export default function Resize({ navigation }) {
    const isFocused = useIsFocused();
    const { items, phase, isAdding, leftOut } = useBatch();
    const { sizing, format, isSizeFormInvalid, setKeepAspect, setFormat } = useResizeOptions();
    const adding = useAdding();
    const location = useSaveLocation();
    const list = useRef(null);

    const [start, isStarting] = useAction(() =>
        batch.run({ ...sizing, format, quality: chosenQuality.get() }),
    );
    // Also brings back a run's screens after Android has recreated them.
    const hasRun = phase !== 'idle';
    useEffect(() => {
        if (hasRun && isFocused) navigation.navigate('Progress');
    }, [hasRun, isFocused, navigation]);

    const count = items.length;
    const queueSizing = useMemo(() => optionsForQueue(sizing, count), [sizing, count]);
    const plan = useMemo(() => planQueue(items, queueSizing), [items, queueSizing]);
    const queue = useMemo(() => ({ items, sizing: queueSizing }), [items, queueSizing]);
    const laterQueue = useDeferredValue(queue);
    const tiles = Math.max(count, laterQueue.items.length) > MAX_TILES_AT_ONCE ? laterQueue : queue;
    // After a run, the list likewise catches up between frames.
    const hadRun = useDeferredValue(hasRun);
    const hasCrops = items.some((item) => item.width > 0 && cropAxis(item, planOutput(item, queueSizing)));
    // A tile may outlast its photo by a few frames.
    const openCrop = useCallback(
        (id) => batch.get().items.some((item) => item.id === id) && navigation.navigate('Crop', { id }),
        [navigation],
    );
    const sizeName = findPreset(sizing.presetId)?.name ?? 'Custom';
    const startLabel = count > 0 ? `Resize ${countOf(count, 'image')}` : 'Resize';

    const headerAction = isAdding
        ? { label: 'Stop', 'aria-label': 'Stop adding', testID: 'add-stop', onPress: batch.stopAdding }
        : { label: 'Clear', 'aria-label': 'Clear the queue', testID: 'queue-clear', onPress: batch.clear };

    const addLook = { look: 'tinted', className: 'grow', disabled: isAdding };
    const openUrlImport = () => navigation.navigate('UrlImport');
    const footer = (
        <View className="flex-row flex-wrap gap-2 p-2">
            {hasCrops && (
                <AppText size="small" tone="muted" className="w-full text-center">
                    Tap a photo to move its crop
                </AppText>
            )}
            <Button
                label="Add from gallery"
                icon="photo-library"
                testID="add-gallery"
                onPress={adding.addFromGallery}
                {...addLook}
            />
            <Button label="Add from URL" icon="link" testID="add-url" onPress={openUrlImport} {...addLook} />
            {adding.addFromFiles && (
                <Button
                    label="From files"
                    look="link"
                    testID="add-files"
                    className="-my-2 w-full"
                    disabled={isAdding}
                    onPress={adding.addFromFiles}
                />
            )}
        </View>
    );

    const optionRows = (
        <View className="px-4 pb-2">
            <SettingRow label="Size" detail={describeOutputSize(plan)}>
                <Button
                    label={sizeName}
                    aria-label={`Size: ${sizeName}`}
                    look="pill"
                    icon="aspect-ratio"
                    testID="size-open"
                    className="max-w-[62%] px-3"
                    onPress={() => navigation.navigate('PresetPicker')}
                />
            </SettingRow>
            <SwitchRow
                label="Keep Aspect Ratio"
                detail={FIT_DESCRIPTIONS[fitMode(sizing)]}
                testID="keep-aspect"
                value={sizing.keepAspect}
                onChange={setKeepAspect}
            />
            <FormatPicker label="Format" value={format} onChange={setFormat} />
            {usesQuality(format) && <Quality />}
        </View>
    );

    return (
        <Page
            title="Resize"
            right={
                (isAdding || count > 0) && (
                    <Button key={headerAction.label} look="header" maxTextScale={1.3} {...headerAction} />
                )
            }
        >
            <QueueList
                ref={list}
                header={<Banners notices={[...adding.notices, ...location.notices]} />}
                items={tiles.items}
                sizing={tiles.sizing}
                footer={footer}
                options={optionRows}
                isCovered={hasRun || hadRun}
                loadPreview={batch.preview}
                onCrop={openCrop}
                onRemove={batch.remove}
            />

            {/* Pinned */}
            {leftOut && <LeftOutNotice {...leftOut} onDismiss={batch.dismissLeftOut} />}
            <ActionBar
                above={
                    <PinnedSummary
                        summary={describeOutputs(plan, format)}
                        location={location}
                        onShowOptions={() => list.current.showOptions()}
                        onChangeFolder={() => navigation.navigate('SaveLocation')}
                    />
                }
            >
                <Button
                    label={isAdding ? 'Adding…' : startLabel}
                    testID="resize-start"
                    className="flex-1"
                    isBusy={isAdding || isStarting}
                    disabled={count === 0 || isSizeFormInvalid || isAdding}
                    onPress={start}
                />
            </ActionBar>
        </Page>
    );
}
