import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import useAction from './useAction';
import useClose from './useClose';

// A dialog's work that cannot be called back once begun, so the dialog stays until it ends.
// The dialog closes if `work` resolves to true.
export default function useDialogWork(work, onError) {
    const navigation = useNavigation();
    const close = useClose();
    const isWorking = useRef(false);
    useEffect(
        () => navigation.addListener('beforeRemove', (event) => isWorking.current && event.preventDefault()),
        [navigation],
    );

    return useAction(async (...args) => {
        isWorking.current = true;
        if (await work(...args).finally(() => (isWorking.current = false))) close();
    }, onError);
}
