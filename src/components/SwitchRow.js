import { Pressable, Switch } from 'react-native';

import { colors } from '../styles/tokens';
import SettingRow from './SettingRow';

// The whole row toggles, since the switch alone is smaller than a thumb.
export default function SwitchRow({ label, detail, value, onChange, testID }) {
    return (
        <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
            <SettingRow label={label} detail={detail}>
                <Switch
                    aria-label={label}
                    testID={testID}
                    value={value}
                    onValueChange={onChange}
                    trackColor={{ false: colors.muted, true: colors.raspberry }}
                    ios_backgroundColor={colors.muted}
                    thumbColor={colors.white}
                    activeThumbColor={colors.white}
                />
            </SettingRow>
        </Pressable>
    );
}
