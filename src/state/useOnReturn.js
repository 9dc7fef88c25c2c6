import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

// Runs when the screen opens and when the user comes back from another app, which may have
// changed files or permissions. `refresh` must be stable.
export default function useOnReturn(refresh) {
    useFocusEffect(
        useCallback(() => {
            refresh();
            const subscription = AppState.addEventListener(
                'change',
                (state) => state === 'active' && refresh(),
            );
            return () => subscription.remove();
        }, [refresh]),
    );
}
