import { useState } from 'react';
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
import { describeSize } from '../utilities/display';
import { fitMode, hasRatioOf, linkedHeight, outputSize } from '../utilities/geometry';
import { FIT_DESCRIPTIONS } from '../utilities/messages';
import { searchPresets } from '../utilities/presets';

const SHAPE_BOX = { width: 30, height: 30 };

export default function PresetPicker() {
    const { items } = useBatch();
    const { options, size, setSize } = useResizeOptions();
    const [query, setQuery] = useState('');
    const [isCustom, setIsCustom] = useState(false);
    const close = useClose();

    if (isCustom) {
        const linkedSource = options.keepAspect && items.length === 1 && items[0].width ? items[0] : null;
        const typed = size.presetId ? options : size;
        const needsLinking = linkedSource && options.width && !hasRatioOf(linkedSource, options);
        const height = needsLinking ? linkedHeight(linkedSource, options.width) : typed.height;
        return (
            <Sheet title="Custom size" onClose={close} onBack={() => setIsCustom(false)}>
                <CustomSizeForm
                    initial={{ width: String(typed.width), height: String(height) }}
                    linkedSource={linkedSource}
                    hint={
                        linkedSource
                            ? "Linked to the image's ratio"
                            : FIT_DESCRIPTIONS[fitMode({ ...options, presetId: null })]
                    }
                    onChange={setSize}
                    onApply={close}
                />
            </Sheet>
        );
    }

    const groups = searchPresets(query);
    const choose = (presetId) => {
        setSize({ presetId });
        close();
    };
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
                value="Any width and height"
                leading={<Icon name="edit" />}
                isSelected={!options.presetId}
                testID="size-custom"
                onPress={() => setIsCustom(true)}
            />
            {groups.length === 0 && (
                <AppText tone="muted">No preset has that name. Choose Custom for any size.</AppText>
            )}
            {groups.map(({ platform, presets }) => (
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
                            isSelected={preset.id === options.presetId}
                            testID={`preset-${preset.id}`}
                            onPress={() => choose(preset.id)}
                        />
                    ))}
                </View>
            ))}
        </Sheet>
    );
}
