import { Text } from 'react-native';

const SIZES = {
    tiny: 'text-xs',
    small: 'text-sm',
    body: 'text-base',
    large: 'text-xl',
    title: 'text-[25px] leading-8',
};
const TONES = {
    black: 'text-black',
    charcoal: 'text-charcoal',
    muted: 'text-muted',
    berry: 'text-berry',
    success: 'text-success',
    white: 'text-white',
};

export default function AppText({ size = 'body', tone = 'black', strong = false, className = '', ...props }) {
    const font = strong ? 'font-strong' : 'font-body';
    return <Text className={`${font} ${SIZES[size]} ${TONES[tone]} ${className}`} {...props} />;
}
