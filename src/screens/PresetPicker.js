import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import AppText from '../components/AppText';
import ChoiceCard from '../components/ChoiceCard';
import CustomSizeForm from '../components/CustomSizeForm';
import Icon from '../components/Icon';
import Sheet from '../components/Sheet';
import TextField from '../components/TextField';
import useBatch from '../state/useBatch';
import useClose from '../state/useClose';
import useResizeOptions from '../state/useResizeOptions';
import { describeOutputSize, describeSize } from '../utilities/display';
import { outputSize } from '../utilities/geometry';
import { searchPresets } from '../utilities/presets';

const SHAPE_BOX = { width: 30, height: 30 };

export default function PresetPicker() {
    const { items } = useBatch();
    const { sizing, custom, setSize, setIsSizeFormInvalid } = useResizeOptions();
    const [query, setQuery] = useState('');
    const [isCustom, setIsCustom] = useState(false);
    const close = useClose();
    // Null at first, so that the sheet opens before its list is drawn.
    const listedQuery = useDeferredValue(query, null);

    function choose(size) {
        setSize(size);
        close();
    }

    if (isCustom) {
        return (
            <Sheet title="Custom size" onClose={close} onBack={() => setIsCustom(false)}>
                <CustomSizeForm
                    custom={custom}
                    keepAspect={sizing.keepAspect}
                    onlySource={items.length === 1 && items[0].width > 0 ? items[0] : null}
                    onInvalidChange={setIsSizeFormInvalid}
                    onApply={choose}
                />
            </Sheet>
        );
    }

    const groups = listedQuery === null ? null : searchPresets(listedQuery);
    return (
        <Sheet title="Size" onClose={close}>
            <TextField
                label="Search presets"
                placeholder="Search presets"
                icon="search"
                testID="preset-search"
                value={query}
                onChangeText={setQuery}
            />
            <ChoiceCard
                title="Custom"
                value={
                    sizing.presetId ? 'Your own size' : describeOutputSize({ size: sizing, isExact: true })
                }
                leading={<Icon name="edit" />}
                isSelected={!sizing.presetId}
                testID="size-custom"
                onPress={() => setIsCustom(true)}
            />
            {groups?.length === 0 && (
                <AppText tone="muted">No preset matches. Choose Custom for any size.</AppText>
            )}
            {groups?.map(({ platform, presets }) => (
                <View key={platform} className="gap-1.5">
                    <AppText role="heading" strong size="small" tone="muted">
                        {platform}
                    </AppText>
                    {presets.map((preset) => (
                        <ChoiceCard
                            key={preset.id}
                            title={preset.name}
                            value={describeSize(preset)}
                            leading={
                                <View
                                    className="rounded-sm border-2 border-charcoal bg-mint"
                                    style={outputSize(preset, SHAPE_BOX, 'fit')}
                                />
                            }
                            isSelected={preset.id === sizing.presetId}
                            testID={`preset-${preset.id}`}
                            onPress={() => choose({ presetId: preset.id })}
                        />
                    ))}
                </View>
            ))}
        </Sheet>
    );
}
