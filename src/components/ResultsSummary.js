import { View } from 'react-native';

import { isUnsaved } from '../utilities/locations';
import { describeSaved } from '../utilities/messages/outcomes';
import AppText from './AppText';
import useAnnouncement from './useAnnouncement';

export default function ResultsSummary({ entries, failedCount, processedCount, totalCount }) {
    const saved = entries.filter((entry) => !isUnsaved(entry));
    const headline = describeSaved(saved).join('\n') || 'Nothing saved';
    useAnnouncement(headline);
    const notes = [
        [entries.length - saved.length, 'kept in the app until saved'],
        [failedCount, 'failed'],
        [processedCount - failedCount - entries.length, 'deleted'],
        [totalCount - processedCount, 'left in the queue'],
    ].flatMap(([count, what]) => (count > 0 ? `${count} ${what}` : []));

    return (
        <View aria-live="polite" testID="results-summary" className="px-4 py-2.5">
            <AppText strong>{headline}</AppText>
            <AppText size="small" tone="muted">
                {[`${processedCount} of ${totalCount} processed`, ...notes].join(' · ')}
            </AppText>
        </View>
    );
}
