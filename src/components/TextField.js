import { TextInput, View } from 'react-native';

import { colors } from '../styles/tokens';
import AppText from './AppText';
import ErrorText from './ErrorText';
import Icon from './Icon';

// With an `icon` the label is only spoken; a `suffix` is fixed text after what the user types.
export default function TextField({ label, icon, suffix, error, className = '', ...props }) {
    return (
        <View className={`gap-1 ${className}`}>
            {!icon && (
                <AppText size="small" strong>
                    {label}
                </AppText>
            )}
            <View className="flex-row items-center gap-2 rounded-[5px] bg-field px-2.5 web:focus-within:outline web:focus-within:outline-2 web:focus-within:outline-raspberry">
                {icon && <Icon name={icon} color="muted" />}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    autoCapitalize="none"
                    autoCorrect={false}
                    placeholderTextColor={colors.muted}
                    className="min-h-12 min-w-0 flex-1 font-body text-[16px] text-black web:outline-none"
                    {...props}
                />
                {suffix && <AppText tone="muted">{suffix}</AppText>}
            </View>
            <ErrorText>{error}</ErrorText>
        </View>
    );
}
