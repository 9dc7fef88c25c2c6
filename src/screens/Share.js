import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { history } from '../api/history';
import { outputs } from '../api/outputs';
import AppText from '../components/AppText';
import FailureList from '../components/FailureList';
import FileName from '../components/FileName';
import StripedDialog from '../components/StripedDialog';
import { showToast } from '../state/toast';
import useClose from '../state/useClose';
import useEntryActions from '../state/useEntryActions';
import useHistory from '../state/useHistory';
import { countOf } from '../utilities/display';
import { toAppError } from '../utilities/errors';
import { isOutOfReach } from '../utilities/locations';

// iOS cannot open a sheet over a dialog that is still appearing.
const APPEAR_MS = 500;

// The system shares one file at a time, so this steps through them and can stop between sheets.
// Files that are out of reach are skipped, also those that go while it is open.
export default function Share({ route }) {
    const { ids } = route.params;
    useHistory();
    const { canShare } = useEntryActions();
    const close = useClose();
    // By id: null once shared, or the failure.
    const [results, setResults] = useState(new Map());
    const hasBegun = useRef(false);

    const waiting = ids.filter((id) => !results.has(id) && canShare(id));
    const next = history.find(waiting[0]);
    const total = results.size + waiting.length;
    const failures = [...results.values()].filter(Boolean);
    const skipped = total < ids.length && `${countOf(ids.length - total, 'missing file')} skipped`;

    // Share stays live meanwhile, since a sheet that failed to appear never answers.
    function shareNext() {
        hasBegun.current = true;
        const record = (result) => setResults((before) => new Map(before).set(next.id, result));
        outputs.share(next.id).then(
            (wasShared) => wasShared && record(null),
            (error) => !isOutOfReach(error.kind) && record({ name: next.fileName, error: toAppError(error) }),
        );
    }

    const shareFirst = useEffectEvent(() => next && !hasBegun.current && shareNext());
    useEffect(() => {
        outputs.check();
        const timer = setTimeout(() => shareFirst(), APPEAR_MS);
        return () => clearTimeout(timer);
    }, []);

    const isDone = !next && failures.length === 0;
    const finish = useEffectEvent(() => {
        if (skipped) showToast(skipped);
        close();
    });
    useEffect(() => void (isDone && finish()), [isDone]);

    if (isDone) return null;
    return (
        <StripedDialog
            title={
                next
                    ? `Share ${results.size + 1} of ${total}`
                    : `${countOf(failures.length, 'file')} not shared`
            }
            onClose={close}
            cancel={{ label: next ? 'Stop' : 'Close' }}
            confirm={next && { label: 'Share', onPress: shareNext }}
        >
            {next && <FileName isWhole name={next.fileName} className="text-center" />}
            {skipped && (
                <AppText size="small" tone="muted" className="text-center">
                    {skipped}
                </AppText>
            )}
            <FailureList failures={failures} />
        </StripedDialog>
    );
}
