import NativeSlider from '@react-native-community/slider';

import { colors } from '../styles/tokens';

export default function Slider({ label, min, max, onChange, ...props }) {
    return (
        <NativeSlider
            accessibilityLabel={label}
            minimumValue={min}
            maximumValue={max}
            step={1}
            tapToSeek
            minimumTrackTintColor={colors.raspberry}
            maximumTrackTintColor={colors.muted}
            thumbTintColor={colors.raspberry}
            onValueChange={(value) => onChange(Math.round(value))}
            style={{ height: 48 }}
            {...props}
        />
    );
}
