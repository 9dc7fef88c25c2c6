import { Image } from 'expo-image';
import { PixelRatio, StyleSheet, View } from 'react-native';

import Icon from './Icon';
import usePreview from './usePreview';

// A picture of `subject`, a queue item or a History entry. With none it shows only `icon`.
// The box is `width` by `height`, or a square of `side`.
export default function Thumbnail({
    subject,
    loadPreview,
    side,
    width = side,
    height = side,
    contentFit = 'cover',
    radius = Math.min(width, height) / 2,
    icon = 'image',
}) {
    const uri = usePreview(subject ? `${subject.id} ${subject.fileUri}` : null, (isWanted) =>
        loadPreview(subject, PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height)), isWanted),
    );
    return (
        <View
            aria-hidden
            className="items-center justify-center overflow-hidden bg-field"
            style={{ width, height, borderRadius: radius }}
        >
            {uri ? (
                // Uncached: a name can come to mean another file, and nothing should linger on disk.
                <Image
                    source={{ uri }}
                    contentFit={contentFit}
                    cachePolicy="none"
                    autoplay={false}
                    alt=""
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <Icon name={icon} color="muted" />
            )}
        </View>
    );
}
