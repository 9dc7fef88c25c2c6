import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { batch } from '../api/batch';
import ActionBar from '../components/ActionBar';
import AddButtons from '../components/AddButtons';
import Banners from '../components/Banners';
import Button from '../components/Button';
import { FormatPicker, QualitySlider } from '../components/FormatControls';
import LeftOutNotice from '../components/LeftOutNotice';
import Page from '../components/Page';
import PinnedSummary from '../components/PinnedSummary';
import QueueScroller from '../components/QueueScroller';
import SettingRow from '../components/SettingRow';
import SwitchRow from '../components/SwitchRow';
import useAction from '../state/useAction';
import useAdding from '../state/useAdding';
import useBatch from '../state/useBatch';
import useDrawnQueue from '../state/useDrawnQueue';
import useResizeOptions from '../state/useResizeOptions';
import useSaveLocation from '../state/useSaveLocation';
import { MAX_PAGE_WIDTH } from '../styles/tokens';
import { countOf, describeSize } from '../utilities/display';
import { usesQuality } from '../utilities/formats';
import { fitMode, optionsForQueue, planQueue } from '../utilities/geometry';
import { FIT_DESCRIPTIONS } from '../utilities/messages';
import { findPreset } from '../utilities/presets';

export default function Resize({ navigation }) {
    const width = Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH);
    const isFocused = useIsFocused();
    const { items, phase, isAdding, leftOut } = useBatch();
    const { options, sizing, isSizeFormInvalid, setKeepAspect, setFormat, setQuality } = useResizeOptions();
    const adding = useAdding();
    const location = useSaveLocation();
    const scroller = useRef(null);

    const [start] = useAction(() => batch.run(options));
    // Also brings back a run's screens after Android has recreated them.
    const hasRun = phase !== 'idle';
    useEffect(() => {
        if (hasRun && isFocused) navigation.navigate('Progress');
    }, [hasRun, isFocused, navigation]);

    const count = items.length;
    const queueSizing = useMemo(() => optionsForQueue(sizing, count), [sizing, count]);
    const plan = useMemo(() => planQueue(items, queueSizing), [items, queueSizing]);
    const drawn = useDrawnQueue(items, queueSizing);
    const isDrawn = drawn.items.length >= count;
    const isBusy = isAdding || !isDrawn;
    const size = `${plan.isExact ? '' : 'up to '}${describeSize(plan.size)}`;
    const facts = [
        size,
        options.format.toUpperCase(),
        plan.enlargedCount > 0 && `${plan.enlargedCount}\u00a0enlarged`,
        plan.stretchedCount > 0 && `${plan.stretchedCount}\u00a0stretched`,
    ];
    const sizeName = findPreset(options.presetId)?.name ?? 'Custom';
    const startLabel = count > 0 ? `Resize ${countOf(count, 'image')}` : 'Resize';

    const headerAction = isAdding ? (
        <Button
            key="stop"
            label="Stop"
            aria-label="Stop adding"
            look="header"
            maxTextScale={1.3}
            testID="add-stop"
            onPress={batch.stopAdding}
        />
    ) : (
        count > 0 && (
            <Button
                key="clear"
                label="Clear"
                aria-label="Clear the queue"
                look="header"
                maxTextScale={1.3}
                testID="queue-clear"
                onPress={batch.clear}
            />
        )
    );

    return (
        <Page title="Resize" right={headerAction}>
            <QueueScroller
                ref={scroller}
                header={<Banners notices={[...adding.notices, ...location.notices]} />}
                items={drawn.items}
                isDrawn={isDrawn}
                sizing={drawn.sizing}
                width={width}
                loadPreview={batch.preview}
                onRemove={batch.remove}
            >
                <AddButtons
                    disabled={isAdding}
                    onGallery={adding.addFromGallery}
                    onUrl={() => navigation.navigate('UrlImport')}
                    onFiles={adding.addFromFiles}
                />

                {/* Options */}
                <View className="px-4 pb-2">
                    <SettingRow label="Size" detail={size}>
                        <Button
                            label={sizeName}
                            aria-label={`Size: ${sizeName}`}
                            look="pill"
                            icon="aspect-ratio"
                            testID="size-open"
                            className="max-w-[60%] px-4"
                            onPress={() => navigation.navigate('PresetPicker')}
                        />
                    </SettingRow>
                    <SwitchRow
                        label="Keep Aspect Ratio"
                        detail={FIT_DESCRIPTIONS[fitMode(options)]}
                        testID="keep-aspect"
                        value={options.keepAspect}
                        onChange={setKeepAspect}
                    />
                    <FormatPicker label="Format" value={options.format} onChange={setFormat} />
                    {usesQuality(options.format) && (
                        <QualitySlider label="Quality" value={options.quality} onChange={setQuality} />
                    )}
                </View>
            </QueueScroller>

            {/* Pinned */}
            {leftOut && <LeftOutNotice {...leftOut} onDismiss={batch.dismissLeftOut} />}
            <ActionBar
                above={
                    <PinnedSummary
                        summary={facts.filter(Boolean).join(' · ')}
                        location={location}
                        onShowOptions={() => scroller.current.showOptions()}
                        onChangeFolder={() => navigation.navigate('SaveLocation')}
                    />
                }
            >
                <Button
                    label={isBusy ? 'Adding…' : startLabel}
                    testID="resize-start"
                    className="flex-1"
                    isBusy={isBusy}
                    disabled={count === 0 || isSizeFormInvalid || isBusy}
                    onPress={start}
                />
            </ActionBar>
        </Page>
    );
}
