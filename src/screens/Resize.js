import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { batch } from '../api/batch';
import ActionBar from '../components/ActionBar';
import Banners from '../components/Banners';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ErrorText from '../components/ErrorText';
import { FormatPicker, QualitySlider } from '../components/FormatControls';
import MintCorner from '../components/MintCorner';
import Page from '../components/Page';
import QueueGrid from '../components/QueueGrid';
import SettingRow from '../components/SettingRow';
import SwitchRow from '../components/SwitchRow';
import useAction from '../state/useAction';
import useBatch from '../state/useBatch';
import useGalleryImport from '../state/useGalleryImport';
import useResizeOptions from '../state/useResizeOptions';
import useSaveLocation from '../state/useSaveLocation';
import useSaveNotices from '../state/useSaveNotices';
import { MAX_PAGE_WIDTH } from '../styles/tokens';
import { countOf, describeSize } from '../utilities/display';
import { usesQuality } from '../utilities/formats';
import { fitMode } from '../utilities/geometry';
import { FIT_DESCRIPTIONS, messageFor } from '../utilities/messages';
import { findPreset } from '../utilities/presets';

export default function Resize({ navigation }) {
    const width = Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH);
    const isFocused = useIsFocused();
    const { items, phase } = useBatch();
    const { options, isValid, setKeepAspect, setFormat, setQuality } = useResizeOptions();
    const gallery = useGalleryImport();
    const location = useSaveLocation();
    const saveNotices = useSaveNotices();

    const [start] = useAction(() => batch.run(options));
    // Also brings back a run's screens after Android has recreated them.
    const hasRun = phase !== 'idle';
    useEffect(() => {
        if (hasRun && isFocused) navigation.navigate('Progress');
    }, [hasRun, isFocused, navigation]);
    const sizeName = findPreset(options.presetId)?.name ?? 'Custom';

    return (
        <Page title="Resize">
            <ScrollView>
                <Banners notices={[...gallery.notices, ...saveNotices]} />

                {/* Queue */}
                <View>
                    <MintCorner width={width} />
                    {items.length > 0 ? (
                        <QueueGrid
                            items={items}
                            width={width}
                            loadPreview={batch.preview}
                            onRemove={batch.remove}
                        />
                    ) : (
                        <EmptyState
                            title="Add images to start"
                            hint="Up to 100 at a time. They never leave this device."
                        />
                    )}
                </View>
                <View className="flex-row gap-2.5 px-2.5">
                    <Button
                        label="Add from gallery"
                        icon="photo-library"
                        look="tinted"
                        testID="add-gallery"
                        className="flex-1"
                        isBusy={gallery.isAdding}
                        onPress={gallery.add}
                    />
                    <Button
                        label="Add from URL"
                        icon="link"
                        look="tinted"
                        testID="add-url"
                        className="flex-1"
                        onPress={() => navigation.navigate('UrlImport')}
                    />
                </View>

                {/* Options */}
                <View className="px-4 pb-2 pt-1">
                    <SettingRow
                        label="Size"
                        detail={
                            isValid
                                ? describeSize(options)
                                : isFocused && (
                                      <ErrorText>{messageFor({ kind: 'invalidDimension' })}</ErrorText>
                                  )
                        }
                    >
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
                    <SettingRow label="Save to" detail={location.label}>
                        <Button
                            label="Change"
                            aria-label="Change save location"
                            look="link"
                            testID="location-change"
                            onPress={() => navigation.navigate('SaveLocation')}
                        />
                    </SettingRow>
                    {location.isTemporary && (
                        <Button
                            label="Make default"
                            look="link"
                            className="self-end"
                            onPress={location.makeDefault}
                        />
                    )}
                </View>
            </ScrollView>

            <ActionBar>
                <Button
                    label={items.length > 0 ? `Resize ${countOf(items.length, 'image')}` : 'Resize'}
                    testID="resize-start"
                    className="flex-1"
                    disabled={items.length === 0 || !isValid || gallery.isAdding}
                    onPress={start}
                />
            </ActionBar>
        </Page>
    );
}
