import {
    memo,
    useCallback,
    useDeferredValue,
    useEffect,
    useImperativeHandle,
    useMemo,
    useRef,
    useState,
} from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { MAX_PAGE_WIDTH } from '../styles/tokens';
import EmptyState from './EmptyState';
import QueueTile, { TileGauge } from './QueueTile';

const GAP = 8;
const CORNER_HEIGHT = 150;
// Every tile stays mounted, so the options beneath never shift. Only rows near the view hold pictures.
const SCREENS_MOUNTED = 201;
const NEARBY_ROWS = 2;
const ROWS_AT_A_TIME = 2;
const BATCH_MS = 16;

const inRows = (items, columns) =>
    Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
        items.slice(row * columns, (row + 1) * columns),
    );

const Row = memo(function Row({ row, firstNumber, ...tileProps }) {
    return (
        <View style={{ flexDirection: 'row', gap: GAP, paddingTop: GAP, paddingHorizontal: GAP }}>
            {row.map((item, column) => (
                <QueueTile key={item.id} item={item} number={firstNumber + column} {...tileProps} />
            ))}
        </View>
    );
});

// The scrolling part of the Resize tab: `header`, the queue, `footer` and `options`. The other props go to each tile.
function QueueList({ ref, header, items, footer, options, isCovered, ...tileProps }) {
    const list = useRef(null);
    const width = Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH);
    const [narrowestTile, setNarrowestTile] = useState(0);
    const widthIn = (columnCount) => Math.floor((width - GAP) / columnCount) - GAP;
    const columns = Math.min(items.length || 1, widthIn(3) >= narrowestTile ? 3 : 2);
    const rows = useMemo(() => inRows(items, columns), [items, columns]);

    const [latestInView, setInView] = useState({ first: 0, last: 1 });
    const inView = useDeferredValue(latestInView);
    const noteRowsInView = useCallback(({ viewableItems: seen }) => {
        if (seen.length > 0) setInView({ first: seen[0].index, last: seen.at(-1).index });
    }, []);

    // New tiles come into view, with the add buttons beneath them.
    const showLastRow = () =>
        list.current?.scrollToItem({ item: rows.at(-1), viewPosition: 0.6, animated: false });
    const lastCount = useRef(0);
    useEffect(() => {
        if (items.length > lastCount.current) showLastRow();
        lastCount.current = items.length;
    });

    const heights = useRef({ content: 0, options: 0 });
    useImperativeHandle(ref, () => ({
        showOptions: () =>
            list.current.scrollToOffset({ offset: heights.current.content - heights.current.options }),
    }));

    const renderRow = ({ item: row, index }) => (
        <Row
            row={row}
            firstNumber={index * columns + 1}
            width={widthIn(columns)}
            isNearView={index >= inView.first - NEARBY_ROWS && index <= inView.last + NEARBY_ROWS}
            {...tileProps}
        />
    );

    return (
        <FlatList
            ref={list}
            testID="resize-scroll"
            data={rows}
            renderItem={renderRow}
            initialNumToRender={ROWS_AT_A_TIME}
            maxToRenderPerBatch={ROWS_AT_A_TIME}
            updateCellsBatchingPeriod={BATCH_MS}
            windowSize={SCREENS_MOUNTED}
            // Android would clip the header, whose triangle reaches below it.
            removeClippedSubviews={false}
            onViewableItemsChanged={noteRowsInView}
            onScrollToIndexFailed={() => setTimeout(showLastRow, BATCH_MS)}
            onContentSizeChange={(_, height) => (heights.current.content = height)}
            ListHeaderComponent={
                <>
                    {header}
                    <View>
                        {/* The mint triangle behind the queue */}
                        <View
                            className="absolute right-0 top-0 border-l-transparent border-t-mint"
                            style={{ borderLeftWidth: width, borderTopWidth: CORNER_HEIGHT }}
                        />
                        <TileGauge onMeasure={setNarrowestTile} />
                    </View>
                </>
            }
            ListEmptyComponent={
                <EmptyState title="Add images to start" hint="Up to 100. They never leave this device." />
            }
            ListFooterComponent={
                <>
                    {footer}
                    <View
                        onLayout={({ nativeEvent }) => (heights.current.options = nativeEvent.layout.height)}
                    >
                        {options}
                    </View>
                </>
            }
        />
    );
}

// A run covers the list, and redrawing it unseen would hold up Progress and Results.
export default memo(QueueList, (before, now) => now.isCovered);
