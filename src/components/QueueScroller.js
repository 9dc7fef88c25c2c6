import { useDeferredValue, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import EmptyState from './EmptyState';
import MintCorner from './MintCorner';
import QueueGrid from './QueueGrid';

// The grid hears of scrolling in steps, so that it is not redrawn for each frame.
const SCROLL_STEP = 150;
// After an add that overflows the screen, this much of the grid's end is in view, and the options follow it.
const REVEALED_HEIGHT = 290;

// The scrolling part of the Resize tab: `header`, the queue, then `children`. `isDrawn` is false while
// `items` is still filling in. The rest are QueueGrid's props.
export default function QueueScroller({ ref, header, items, isDrawn, width, children, ...gridProps }) {
    const scroller = useRef(null);
    const queue = useRef(null);
    const viewHeight = useRef(0);
    const [scrollTop, setScrollTop] = useState(0);
    const drawnScrollTop = useDeferredValue(scrollTop);
    useImperativeHandle(ref, () => ({ showOptions: () => scroller.current.scrollToEnd() }));

    const drawnCount = useRef(0);
    useEffect(() => {
        if (!isDrawn) return;
        if (items.length > drawnCount.current) {
            queue.current.measure((x, y, queueWidth, height) =>
                scroller.current?.scrollTo({
                    y:
                        y + height > viewHeight.current
                            ? y + height - Math.min(REVEALED_HEIGHT, viewHeight.current)
                            : 0,
                    animated: false,
                }),
            );
        }
        drawnCount.current = items.length;
    }, [items.length, isDrawn]);

    return (
        <ScrollView
            ref={scroller}
            testID="resize-scroll"
            onLayout={({ nativeEvent }) => (viewHeight.current = nativeEvent.layout.height)}
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) =>
                setScrollTop(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP)
            }
        >
            {header}
            <View ref={queue} collapsable={false}>
                <MintCorner width={width} />
                {items.length > 0 ? (
                    <QueueGrid items={items} width={width} scrollTop={drawnScrollTop} {...gridProps} />
                ) : (
                    <EmptyState title="Add images to start" hint="Up to 100. They never leave this device." />
                )}
            </View>
            {children}
        </ScrollView>
    );
}
