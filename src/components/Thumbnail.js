import { PixelRatio } from 'react-native';

import ScaledImage from './ScaledImage';
import usePreview from './usePreview';

// All of `subject`, a queue item or a History entry, drawn `width` by `height`.
export default function Thumbnail({ subject, loadPreview, ...size }) {
    const longSide = PixelRatio.getPixelSizeForLayoutSize(Math.max(size.width, size.height));
    const key = `${subject.id} ${subject.fileUri} ${subject.digest}`;
    const uri = usePreview(key, (isWanted) => loadPreview(subject, longSide, isWanted));
    return <ScaledImage key={key} uri={uri} picture={subject} longSide={longSide} {...size} />;
}
