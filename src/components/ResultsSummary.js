import { View } from 'react-native';

import { describeLocation, isUnsaved } from '../utilities/locations';
import AppText from './AppText';

export default function ResultsSummary({ outputs, processedCount, totalCount }) {
    const places = outputs.filter((entry) => !isUnsaved(entry)).map(describeLocation);
    const headlines = [...new Set(places)].map(
        (place) => `${places.filter((other) => other === place).length} saved to ${place}`,
    );
    const notes = [
        [outputs.length - places.length, 'kept in the app until saved'],
        [processedCount - outputs.length, 'failed'],
        [totalCount - processedCount, 'left in the queue'],
    ].flatMap(([count, what]) => (count > 0 ? `${count} ${what}` : []));

    return (
        <View aria-live="polite" testID="results-summary" className="gap-1 p-4">
            <AppText strong size="large">
                {headlines.join('\n') || 'Nothing saved'}
            </AppText>
            <AppText size="small" tone="muted">
                {[`${processedCount} of ${totalCount} processed`, ...notes].join(' · ')}
            </AppText>
        </View>
    );
}
