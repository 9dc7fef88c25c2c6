// Retry and "Save elsewhere", for outputs that wait in the app.
import { isUnsaved } from '../../utilities/locations';
import { diagnose } from '../failures';
import { history } from '../history';
import { locations } from '../locations';
import { settle } from './attempts';
import { isSameFolder, locked } from './files';
import { openRoute } from './routes';
import { save, saveAsMeant } from './saving';

const isWaiting = (id) => Boolean(history.find(id)) && isUnsaved(history.find(id));

// Resolves to each id's route. They all open before any save, since a browser prompts only soon after a tap.
async function openRoutes(ids, elsewhere) {
    const opened = new Map();
    const routes = new Map();
    for (const entry of ids.map(history.find)) {
        const wanted = elsewhere ?? locations.meantFor(entry);
        const mayFallBack = !elsewhere && !entry.copyOf;
        const key = [wanted.location, wanted.folderUri, mayFallBack].join();
        if (!opened.has(key)) opened.set(key, await openRoute(wanted, { mayFallBack }));
        routes.set(entry.id, opened.get(key));
    }
    return routes;
}

// An interrupted save may turn out to be whole. If its folder is there but cannot tell, saving again
// could make a second copy, so the output goes on waiting.
async function settleFirst(id, destination) {
    const { attempt } = history.find(id);
    try {
        await settle(id);
    } catch (error) {
        const failure = await diagnose(error, 'saveFailed');
        if (isSameFolder(attempt, destination) || (await locations.status(attempt)) === 'ready')
            throw failure;
    }
}

// Each goes to the folder it was meant for, or all go `elsewhere`. Resolves to `{ saved, failures, lost }`,
// where `lost` names the folder that Pictures stood in for.
export async function retry(ids, elsewhere) {
    const outcome = { saved: [], failures: [] };
    for (const [id, route] of await openRoutes(ids.filter(isWaiting), elsewhere)) {
        const error = await locked(async () => {
            if (isWaiting(id) && !route.failure) await settleFirst(id, route.destination);
            return isWaiting(id) && (elsewhere ? save(route, id) : saveAsMeant(route, id));
        }).catch((cause) => diagnose(cause, 'saveFailed'));

        if (error) outcome.failures.push({ error });
        else if (history.find(id)) outcome.saved.push(history.find(id));
        const fellBack = !error && !route.failure && route.destination !== route.wanted;
        if (fellBack) outcome.lost = locations.labelOf(route.wanted);
    }
    return outcome;
}
