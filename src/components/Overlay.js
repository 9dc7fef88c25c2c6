import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Tappable from './Tappable';

// The scrim behind a dialog or a sheet. Its content stays clear of the status bar and the keyboard.
export default function Overlay({ onClose, className, children }) {
    const { top } = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-black/50" style={{ paddingTop: top }} onAccessibilityEscape={onClose}>
            <Tappable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
            <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
                <View pointerEvents="box-none" className={`flex-1 ${className}`}>
                    {children}
                </View>
            </KeyboardAvoidingView>
        </View>
    );
}
