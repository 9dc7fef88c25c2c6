// Saving the outputs of a run, and retrying those that wait.
import { isUnsaved } from '../../utilities/locations';
import { history } from '../history';
import { locations } from '../locations';
import { hurryingWhen } from '../timeLimit';
import { openDelivery } from './delivery';
import { locked } from './files';
import { dropCopies } from './handOver';
import { stage } from './staging';
import { settle } from './writes';

// For one run. `save` resolves to the new entry's id, and throws only if the output was not even kept.
export async function openSaver(isCancelled = () => false) {
    const deliver = await openDelivery(locations.get().current, { mayFallBack: true, isCancelled });
    // Read again, since the user may have answered a prompt with another folder.
    const meantFor = locations.get().current;
    return {
        save: (content, details) =>
            locked(() =>
                hurryingWhen(isCancelled, async () => {
                    const { id, staged } = await stage(content, details, meantFor);
                    await deliver(id, staged);
                    return id;
                }),
            ),
    };
}

// Each goes to the folder it was meant for, or all to `elsewhere`.
export async function retry(ids, elsewhere) {
    if (elsewhere) locations.remember(elsewhere);
    const outcome = { saved: [], already: [], failures: [] };
    const deliveries = new Map();
    const waiting = [];
    for (const entry of ids.map(history.find).filter((found) => found && isUnsaved(found))) {
        const where = elsewhere ?? entry.meantFor ?? locations.get().current;
        // A copy that fell back would only land beside its original.
        const mayFallBack = !entry.copyOf;
        const key = [where.location, where.folderUri, mayFallBack].join();
        if (!deliveries.has(key)) deliveries.set(key, await openDelivery(where, { mayFallBack }));
        waiting.push([entry, deliveries.get(key)]);
    }
    for (const [{ id, fileName }, deliver] of waiting) {
        // An interrupted save may turn out to be whole, now that its folder can be reached.
        const error = await locked(() => settle(id).then(() => deliver(id)));
        if (error) outcome.failures.push({ name: fileName, error });
        else if (history.find(id)) outcome.saved.push(history.find(id));
    }
    await dropCopies(ids).catch(() => {});
    return outcome;
}
