import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// Has VoiceOver say `text` when it appears, since iOS ignores `aria-live`.
export default function useAnnouncement(text) {
    useEffect(() => {
        if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
}
