import { describeSaving, describeSize } from '../utilities/display';
import { isUnsaved } from '../utilities/locations';
import { messageFor } from '../utilities/messages';
import Button from './Button';
import OutputCard from './OutputCard';

const Action = ({ label, name, ...props }) => (
    <Button look="link" label={label} aria-label={`${label} ${name}`} className="flex-1" {...props} />
);

// A queue item after the run. `entry` is its output, if it got that far.
export default function ResultRow({ item, entry, loadPreview, onRetry, onSave, onShare }) {
    if (!entry) {
        return (
            <OutputCard
                testID="result-failed"
                name={item.name}
                thumbnail={{ icon: 'broken-image' }}
                details={[]}
                problem={item.error && messageFor(item.error)}
                actions={
                    <Action
                        label="Retry"
                        name={item.name}
                        icon="refresh"
                        isBusy={item.status === 'processing'}
                        onPress={onRetry}
                    />
                }
            />
        );
    }
    const name = entry.fileName;
    const isSaved = !isUnsaved(entry);
    return (
        <OutputCard
            testID={isSaved ? 'result-ok' : 'result-failed'}
            name={name}
            thumbnail={{ subject: entry, loadPreview }}
            details={[describeSize(entry), describeSaving(entry.sourceBytes, entry.bytes)]}
            problem={!isSaved && messageFor({ kind: entry.saveError })}
            actions={
                <>
                    <Action
                        label={isSaved ? 'Save' : 'Retry'}
                        name={name}
                        icon={isSaved ? 'save-alt' : 'refresh'}
                        onPress={onSave}
                    />
                    <Action label="Share" name={name} icon="share" onPress={onShare} />
                </>
            }
        />
    );
}
