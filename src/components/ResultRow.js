import { memo, useEffect } from 'react';

import { describeSaving, describeSize } from '../utilities/display';
import { describeWhereabouts, isOutOfReach, isUnsaved, whyUnsaved } from '../utilities/locations';
import { messageFor } from '../utilities/messages';
import Button from './Button';
import IconButton from './IconButton';
import OutputCard from './OutputCard';

const Retry = ({ name, ...props }) => (
    <Button look="link" label="Retry" icon="refresh" aria-label={`Retry ${name}`} {...props} />
);

// A queue item that gave no output.
export function FailedRow({ item, onRetry }) {
    const isRetrying = item.status === 'processing';
    const tries = item.retryCount ? [`Tried ${item.retryCount + 1} times`] : [];
    return (
        <OutputCard
            testID="result-failed"
            name={item.name}
            thumbnail={{ icon: 'broken-image' }}
            details={isRetrying ? ['Trying again…'] : tries}
            problem={item.error && messageFor(item.error)}
            action={<Retry name={item.name} isBusy={isRetrying} onPress={onRetry} />}
        />
    );
}

function ResultRow({ entry, waitsFor, problem, isRetrying, loadPreview, onShown, onAction }) {
    useEffect(() => onShown(entry.id), [onShown, entry.id]);
    const on = (action) => () => onAction(action, entry);
    const name = entry.fileName;
    const isSaved = !isUnsaved(entry);
    const shownProblem = problem ?? whyUnsaved(entry);
    const icon = (action, label, glyph) => (
        <IconButton key={action} icon={glyph} label={`${label} ${name}`} color="berry" onPress={on(action)} />
    );

    return (
        <OutputCard
            testID={isSaved ? 'result-ok' : 'result-failed'}
            name={name}
            thumbnail={isOutOfReach(problem) ? { icon: 'broken-image' } : { subject: entry, loadPreview }}
            details={[
                describeSize(entry),
                describeSaving(entry.sourceBytes, entry.bytes),
                ...(isSaved ? [] : [describeWhereabouts(entry, waitsFor)]),
            ]}
            problem={shownProblem && messageFor({ kind: shownProblem })}
            press={{ role: 'button', testID: 'result-open', onPress: on('open') }}
            icons={[
                isSaved && !problem && icon('copy', 'Save', 'save-alt'),
                !isOutOfReach(problem) && icon('share', 'Share', 'share'),
            ].filter(Boolean)}
            action={!isSaved && !problem && <Retry name={name} isBusy={isRetrying} onPress={on('retry')} />}
        />
    );
}

export default memo(ResultRow);
