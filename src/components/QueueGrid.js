import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import QueueTile from './QueueTile';

const GAP = 10;
const COLUMNS_KEPT_READY = 5;

// Two columns of tiles. Past four images it scrolls sideways, so the options stay within reach below.
export default function QueueGrid({ items, width, loadPreview, onRemove }) {
    const [firstColumn, setFirstColumn] = useState(0);
    const overflows = items.length > 4;
    // Part of a third column shows that there is more.
    const side = Math.floor((width - 3 * GAP) / (overflows ? 2.4 : 2));
    const rowCount = items.length > 2 ? 2 : 1;

    return (
        <ScrollView
            horizontal
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) =>
                setFirstColumn(Math.floor(nativeEvent.contentOffset.x / (side + GAP)))
            }
            contentContainerStyle={{ padding: GAP }}
        >
            <View
                className="flex-wrap"
                style={{
                    flexDirection: overflows ? 'column' : 'row',
                    gap: GAP,
                    height: rowCount * (side + GAP) - GAP,
                    width: Math.max(2, Math.ceil(items.length / 2)) * (side + GAP) - GAP,
                }}
            >
                {items.map((item, index) => {
                    const column = Math.floor(index / 2) - (overflows ? firstColumn : 0);
                    return (
                        <QueueTile
                            key={item.id}
                            item={item}
                            number={index + 1}
                            side={side}
                            isNearView={column >= -1 && column < COLUMNS_KEPT_READY - 1}
                            loadPreview={loadPreview}
                            onRemove={onRemove}
                        />
                    );
                })}
            </View>
        </ScrollView>
    );
}
