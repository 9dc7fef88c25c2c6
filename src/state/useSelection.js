import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

// Multi-select over `entries`. It ends on Android's back button, and when all it held is deleted.
export default function useSelection(entries) {
    const [ids, setIds] = useState(null);
    const selected = ids ? entries.filter((entry) => ids.has(entry.id)) : [];
    if (ids?.size > 0 && selected.length === 0) setIds(null);
    const isActive = ids !== null;

    useFocusEffect(
        useCallback(() => {
            if (!isActive || Platform.OS !== 'android') return undefined;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                setIds(null);
                return true;
            });
            return () => subscription.remove();
        }, [isActive]),
    );

    return {
        isActive,
        selected,
        has: (id) => ids?.has(id),
        begin: () => setIds(new Set()),
        end: () => setIds(null),
        toggle(id) {
            const next = new Set(ids);
            if (!next.delete(id)) next.add(id);
            setIds(next);
        },
    };
}
