import { ScrollView, View } from 'react-native';

import { countOf } from '../utilities/display';
import { messageFor } from '../utilities/messages';
import AppText from './AppText';
import FileName from './FileName';
import IconButton from './IconButton';
import useAnnouncement from './useAnnouncement';

const MAX_NAMED = 20;

const Line = (props) => <AppText size="small" tone="charcoal" maxFontSizeMultiplier={1.4} {...props} />;

// What the last add did not take, and why. It sits outside the page's scrolling, so it is always seen.
export default function LeftOutNotice({ error, refusals = [], overLimitCount = 0, onDismiss }) {
    const title = error ? messageFor(error) : `${countOf(refusals.length + overLimitCount, 'file')} left out`;
    useAnnouncement(title);
    return (
        <View
            role="alert"
            aria-live="polite"
            testID="left-out"
            className="flex-row border-t border-divider bg-blush pl-4"
        >
            <ScrollView
                className="max-h-32 flex-1"
                contentContainerClassName="min-h-12 justify-center gap-1 py-2"
            >
                <Line strong>{title}</Line>
                {overLimitCount > 0 && <Line>{messageFor({ kind: 'queueFull' })}</Line>}
                {refusals.slice(0, MAX_NAMED).map((refusal, index) => (
                    <View key={index} className="flex-row flex-wrap gap-x-2">
                        <FileName
                            name={refusal.name}
                            size="small"
                            tone="charcoal"
                            maxFontSizeMultiplier={1.4}
                        />
                        <Line tone="berry" className="max-w-full">
                            {messageFor(refusal.error)}
                        </Line>
                    </View>
                ))}
                {refusals.length > MAX_NAMED && <Line>and {refusals.length - MAX_NAMED} more</Line>}
            </ScrollView>
            <IconButton icon="close" label="Dismiss" color="charcoal" onPress={onDismiss} />
        </View>
    );
}
