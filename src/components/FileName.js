import { PixelRatio, Platform, Text, View } from 'react-native';

import { inReadingOrder, nameParts } from '../utilities/display';
import AppText from './AppText';

// With larger text the ending alone can fill a row, so it may take a line of its own.
const MAX_ONE_LINE_SCALE = 1.15;

// One line, which loses the middle of the name's source part if it must. With `isWhole` it wraps instead.
export default function FileName({ name, isWhole, className = '', ...props }) {
    const { start, end, ending } = nameParts(name);
    const box = `max-w-full ${className}`;
    if (isWhole) {
        return (
            <AppText className={box} {...props}>
                {inReadingOrder(name)}
            </AppText>
        );
    }
    // Browsers ignore `ellipsizeMode`, so rules in public/index.html draw the parts in `dataSet`.
    if (Platform.OS === 'web') {
        return (
            <AppText dataSet={{ nameStart: start, nameEnd: end + ending }} className={box} {...props}>
                <Text>{name}</Text>
            </AppText>
        );
    }
    return (
        <View
            accessible
            aria-label={name}
            testID="file-name"
            className={`flex-row ${PixelRatio.getFontScale() > MAX_ONE_LINE_SCALE ? 'flex-wrap' : ''} ${box}`}
            style={{ direction: 'ltr' }}
        >
            <AppText numberOfLines={1} ellipsizeMode="middle" className="shrink" {...props}>
                {start + end}
            </AppText>
            <AppText className="max-w-full" {...props}>
                {ending}
            </AppText>
        </View>
    );
}
