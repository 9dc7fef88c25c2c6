import { colors } from '../styles/tokens';

// The library's web slider ignores the keyboard and tells screen readers no value.
export default function Slider({ label, onChange, testID, ...props }) {
    return (
        <input
            type="range"
            aria-label={label}
            data-testid={testID}
            onChange={(event) => onChange(event.target.valueAsNumber)}
            style={{ height: 48, width: '100%', accentColor: colors.raspberry }}
            {...props}
        />
    );
}
