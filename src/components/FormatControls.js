import { View } from 'react-native';

import Slider from '../device/Slider';
import { OUTPUT_FORMATS } from '../utilities/formats';
import AppText from './AppText';
import Segments from './Segments';

export function FormatPicker({ label, value, onChange, idPrefix = '' }) {
    const choices = OUTPUT_FORMATS.map((format) => ({
        value: format,
        label: format.toUpperCase(),
        testID: `${idPrefix}format-${format}`,
    }));
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-b border-divider py-2">
            <AppText strong>{label}</AppText>
            <Segments label={label} choices={choices} value={value} onChange={onChange} />
        </View>
    );
}

export function QualitySlider({ label, value, onChange, idPrefix = '' }) {
    return (
        <View className="border-b border-divider pt-2">
            <View className="flex-row justify-between">
                <AppText strong>{label}</AppText>
                <AppText strong tone="berry">
                    {value}
                </AppText>
            </View>
            <Slider
                label={label}
                testID={`${idPrefix}quality`}
                min={1}
                max={100}
                value={value}
                onChange={onChange}
            />
        </View>
    );
}
