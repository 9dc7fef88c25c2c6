import { View } from 'react-native';

import Slider from '../device/Slider';
import { colors } from '../styles/tokens';
import { OUTPUT_FORMATS } from '../utilities/formats';
import AppText from './AppText';
import Tappable from './Tappable';

export function FormatPicker({ label, value, onChange, idPrefix = '' }) {
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-b border-divider py-2">
            <AppText strong>{label}</AppText>
            <View
                role="radiogroup"
                aria-label={label}
                className="flex-row overflow-hidden rounded-[10px] bg-field"
            >
                {OUTPUT_FORMATS.map((format) => (
                    <Tappable
                        key={format}
                        role="radio"
                        aria-label={format.toUpperCase()}
                        aria-checked={format === value}
                        testID={`${idPrefix}format-${format}`}
                        onPress={() => onChange(format)}
                        className={`min-h-12 min-w-16 items-center justify-center px-2 active:opacity-70 ${format === value ? 'bg-raspberry' : 'bg-field'}`}
                    >
                        <AppText strong tone={format === value ? 'white' : 'charcoal'}>
                            {format.toUpperCase()}
                        </AppText>
                    </Tappable>
                ))}
            </View>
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
                color={colors.raspberry}
                trackColor={colors.muted}
            />
        </View>
    );
}
