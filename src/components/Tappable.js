// A tap often changes what lies beneath the finger, and the second half of a double tap would land on that.
// So each tap leaves an unseen patch over its own spot for a moment. The rest of the screen stays live.
import { useSyncExternalStore } from 'react';
import { I18nManager, Pressable, View } from 'react-native';

import { createObservable } from '../utilities/observable';

const PATCH_MS = 400;
const PATCH_RADIUS = 24;

const patch = createObservable(null);

const isCovered = (x, y, spot) =>
    spot !== null && Math.max(Math.abs(x - spot.x), Math.abs(y - spot.y)) < PATCH_RADIUS;

function cover(spot) {
    patch.set(spot);
    setTimeout(() => patch.get() === spot && patch.set(null), PATCH_MS);
}

// Pressable, with that guard.
export default function Tappable({ onPress, ...props }) {
    function press(event) {
        // A keyboard or a screen reader presses at no spot.
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        if (x || y) {
            // A busy phone can aim the second tap before it has drawn the patch.
            if (isCovered(x, y, patch.get())) return;
            cover({ x, y });
        }
        onPress?.(event);
    }
    return <Pressable onPress={press} {...props} />;
}

// Goes last in the root, whose corner is where taps are measured from.
export function TapPatch() {
    const spot = useSyncExternalStore(patch.subscribe, patch.get);
    if (!spot) return null;
    return (
        <View
            aria-hidden
            collapsable={false}
            testID="tap-patch"
            className="absolute z-50 web:select-none"
            style={{
                // Right-to-left languages swap `left`, but taps are still measured from the left.
                [I18nManager.isRTL ? 'end' : 'start']: spot.x - PATCH_RADIUS,
                top: spot.y - PATCH_RADIUS,
                width: 2 * PATCH_RADIUS,
                height: 2 * PATCH_RADIUS,
            }}
        />
    );
}
