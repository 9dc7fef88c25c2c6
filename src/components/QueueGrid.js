import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import QueueTile, { TileGauge } from './QueueTile';

const GAP = 8;
const MAX_PICTURE_HEIGHT = 160;
const USUAL_CAPTION_HEIGHT = 78;

// The queue in reading order. Only tiles near `scrollTop` hold a picture.
function QueueGrid({ items, sizing, width, scrollTop, loadPreview, onRemove }) {
    const { height: screenHeight } = useWindowDimensions();
    const [narrowestTile, setNarrowestTile] = useState(0);
    const widthIn = (columnCount) => Math.floor((width - GAP) / columnCount) - GAP;
    const columns = Math.min(items.length, widthIn(3) >= narrowestTile ? 3 : 2);
    const tileWidth = widthIn(columns);
    const pictureHeight = Math.min(Math.round(tileWidth * 0.85), MAX_PICTURE_HEIGHT);
    const rowCount = Math.ceil(items.length / columns);
    const [captionHeight, setCaptionHeight] = useState(USUAL_CAPTION_HEIGHT);
    const rowHeight = pictureHeight + captionHeight + GAP;

    return (
        <View
            className="flex-row flex-wrap"
            style={{ gap: GAP, padding: GAP }}
            onLayout={({ nativeEvent: { layout } }) =>
                layout.height > 0 && setCaptionHeight((layout.height - GAP) / rowCount - GAP - pictureHeight)
            }
        >
            <TileGauge onMeasure={setNarrowestTile} />
            {items.map((item, index) => {
                const top = Math.floor(index / columns) * rowHeight - scrollTop;
                return (
                    <QueueTile
                        key={item.id}
                        item={item}
                        sizing={sizing}
                        number={index + 1}
                        width={tileWidth}
                        pictureHeight={pictureHeight}
                        isNearView={top > -screenHeight / 2 - rowHeight && top < screenHeight * 1.25}
                        loadPreview={loadPreview}
                        onRemove={onRemove}
                    />
                );
            })}
        </View>
    );
}

export default memo(QueueGrid);
