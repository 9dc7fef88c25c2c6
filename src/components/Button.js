import { ActivityIndicator } from 'react-native';

import { colors } from '../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const LOOKS = {
    primary: { box: 'rounded-[10px] bg-raspberry', tone: 'white' },
    pill: { box: 'rounded-3xl bg-raspberry', tone: 'white' },
    tinted: { box: 'rounded-[10px] bg-blush', tone: 'berry' },
    grey: { box: 'rounded-[10px] bg-divider', tone: 'charcoal' },
    link: { box: '', tone: 'berry' },
    header: { box: '', tone: 'white' },
};
const DISABLED = { box: 'rounded-[10px] bg-divider', tone: 'muted' };

export default function Button({
    label,
    look = 'primary',
    icon,
    isBusy,
    disabled,
    maxTextScale,
    className = '',
    ...props
}) {
    const { box, tone } =
        disabled && !isBusy ? { ...DISABLED, ...(LOOKS[look].box === '' && { box: '' }) } : LOOKS[look];
    return (
        <Tappable
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            disabled={disabled}
            className={`min-h-12 min-w-12 flex-row items-center justify-center gap-1.5 px-2 py-1 active:opacity-70 ${box} ${className}`}
            {...props}
        >
            {isBusy ? (
                <ActivityIndicator color={colors[tone]} />
            ) : (
                icon && <Icon name={icon} size={20} color={tone} />
            )}
            <AppText strong tone={tone} maxFontSizeMultiplier={maxTextScale} className="shrink text-center">
                {label}
            </AppText>
        </Tappable>
    );
}
