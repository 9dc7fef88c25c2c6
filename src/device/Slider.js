import NativeSlider from '@react-native-community/slider';

export default function Slider({ label, min, max, color, trackColor, onChange, ...props }) {
    return (
        <NativeSlider
            accessibilityLabel={label}
            minimumValue={min}
            maximumValue={max}
            step={1}
            tapToSeek
            minimumTrackTintColor={color}
            maximumTrackTintColor={trackColor}
            thumbTintColor={color}
            onValueChange={(value) => onChange(Math.round(value))}
            style={{ height: 48 }}
            {...props}
        />
    );
}
