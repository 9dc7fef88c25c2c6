import { useSyncExternalStore } from 'react';

const neverNotify = () => () => {};

export default function useObservable({ subscribe, get }, isListening = true) {
    return useSyncExternalStore(isListening ? subscribe : neverNotify, get);
}
