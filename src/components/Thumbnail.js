import { PixelRatio, View } from 'react-native';

import Icon from './Icon';
import ScaledImage from './ScaledImage';
import usePreview from './usePreview';

// A panorama that covers its box would otherwise be decoded almost whole.
const MAX_BOXES_ACROSS = 4;

function drawnSize(picture, box, contentFit) {
    if (contentFit === 'fill') return box;
    const scale = (contentFit === 'cover' ? Math.max : Math.min)(
        box.width / picture.width,
        box.height / picture.height,
    );
    return { width: picture.width * scale, height: picture.height * scale };
}

// A picture of `subject`, a queue item or a History entry. With none it shows only `icon`.
// The box is `width` by `height`, or a square of `side`. `contentFit` is 'cover', 'contain' or 'fill'.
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
    const boxPixels = PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height));
    const uri = usePreview(subject?.width ? `${subject.id} ${subject.fileUri}` : null, (isWanted) =>
        loadPreview(subject, boxPixels, isWanted),
    );

    function renderPicture() {
        const drawn = drawnSize(subject, { width, height }, contentFit);
        const drawnPixels = PixelRatio.getPixelSizeForLayoutSize(Math.max(drawn.width, drawn.height));
        const longSide = Math.max(1, Math.min(drawnPixels, boxPixels * MAX_BOXES_ACROSS));
        return (
            <ScaledImage uri={uri} alt="" autoplay={false} picture={subject} longSide={longSide} {...drawn} />
        );
    }

    return (
        <View
            aria-hidden
            className="items-center justify-center overflow-hidden bg-field"
            style={{ width, height, borderRadius: radius }}
        >
            {uri ? renderPicture() : <Icon name={icon} color="muted" />}
        </View>
    );
}
