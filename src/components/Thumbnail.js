import { PixelRatio } from 'react-native';

import ScaledImage from './ScaledImage';
import usePreview from './usePreview';

// All of `subject`, a queue item or a History entry, drawn `width` by `height`. With none it loads nothing.
export default function Thumbnail({ subject, loadPreview, width, height }) {
    const longSide = PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height));
    const key = subject && `${subject.id} ${subject.fileUri} ${subject.digest}`;
    const uri = usePreview(key, (isWanted) => loadPreview(subject, longSide, isWanted));
    return (
        <ScaledImage
            key={key}
            uri={uri}
            picture={subject}
            longSide={longSide}
            width={width}
            height={height}
        />
    );
}
