import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

// While `isActive`, Android's back button calls `onBack` and does not navigate.
export default function useAndroidBack(isActive, onBack) {
    const goBack = useEffectEvent(onBack);
    useEffect(() => {
        if (!isActive || Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            goBack();
            return true;
        });
        return () => subscription.remove();
    }, [isActive]);
}
