// A phone, its user's folders and the app's subjects, for suites that play thousands of steps.
// Every step of the app goes through `act`, which has the ledger judge what it did to the disk.
import { treeUriOf } from '../../simulator/access';
import { launchApi } from '../../simulator/api';
import { CARD, ICLOUD, PRIMARY, toUri } from '../../simulator/disk';
import { Phone } from '../../simulator/phone';
import { Ledger, PHOTOS } from './Ledger';

const POCKET = '/pocket';

export class World {
    // The folder that the user means to pick next.
    wanted = null;

    constructor({ photosAccess = 'granted', ...options }) {
        const phone = (this.phone = new Phone({ os: PLATFORM, ...options }));
        Object.assign(phone.permissions, {
            storage: 'granted',
            photosAdd: 'granted',
            photosRead: photosAccess,
        });
        // `twin` is a custom folder that is also the folder of another location.
        const album = `${PRIMARY}/Pictures/Image Resizer`;
        this.paths = phone.isAndroid
            ? {
                  pictures: album,
                  documents: `${PRIMARY}/Documents`,
                  work: `${PRIMARY}/Work`,
                  card: `${CARD}/Posts`,
                  twin: album,
              }
            : {
                  pictures: PHOTOS,
                  documents: phone.disk.documents,
                  work: `${ICLOUD}/Work`,
                  card: `${ICLOUD}/Posts`,
                  twin: phone.disk.documents,
              };
        this.folders = [...new Set(Object.values(this.paths))].filter((path) => path !== PHOTOS);
        this.folders.forEach((path) => phone.disk.makeFolder(path));
        this.ledger = new Ledger(this);
        Object.defineProperty(phone.answers, 'folder', { get: () => this.#pickerAnswer() });
    }

    // Left to itself the user confirms the folder that the picker opens at, if it is there.
    #pickerAnswer() {
        const path = this.wanted ?? this.pathOf(this.phone.pickerStartedAt?.replace('/document/', '/tree/'));
        return path && this.phone.disk.isFolder(path) ? path : null;
    }

    pathOf(folderUri) {
        if (folderUri === 'app:photos') return PHOTOS;
        if (folderUri === 'documents:') return this.paths.documents;
        return this.folders.find(
            (path) =>
                folderUri === `${toUri(path)}/` || (this.phone.isAndroid && folderUri === treeUriOf(path)),
        );
    }

    // Where a folder's files are now, which is the user's pocket while its card is out.
    placeOf = (path) => (path === this.paths.card && this.isCardOut() ? POCKET : path);
    isCardOut = () => this.phone.disk.isFolder(POCKET);

    // The app loses a folder: the card is pulled, or the grant lapses.
    lose(path) {
        if (path === this.paths.card && !this.isCardOut()) this.phone.disk.move(path, POCKET);
        else if (this.phone.isAndroid) this.phone.grants.delete(treeUriOf(path));
        else this.phone.app.pickedFolders.delete(path);
    }

    regain() {
        if (this.isCardOut()) this.phone.disk.move(POCKET, this.paths.card);
        for (const path of this.folders) {
            if (this.phone.isAndroid) this.phone.grants.add(treeUriOf(path));
            else this.phone.app?.pickedFolders.add(path);
        }
    }

    async launch() {
        this.api = await launchApi(this.phone);
    }

    // Resolves to the destination for one of `paths`, after any prompt, or to null.
    async destinationOf(name) {
        const { locations } = this.api;
        this.wanted = this.paths[name];
        const asking = ['pictures', 'documents'].includes(name)
            ? locations.connect(locations.destinationOf(name))
            : locations.pick({ location: 'custom' });
        const destination = await asking.finally(() => (this.wanted = null));
        if (destination) locations.remember(destination);
        return destination;
    }

    // `mishap` is `{ kind, after }`: what goes wrong, and after how many native calls. Besides the
    // phone's faults, 'lose' takes `path` away, 'regain' brings it back, and 'no database' fails every
    // write to AsyncStorage.
    // Resolves to `{ result }` or `{ error }`, with the step's calls and whether it was killed.
    async act(work, mishap) {
        const { phone } = this;
        const first = phone.calls.length;
        const at = first + mishap?.after;
        phone.fault = mishap && { at, kind: mishap.kind };
        phone.beforeCall = (name) => {
            if (mishap?.kind === 'lose' && phone.calls.length === at) this.lose(mishap.path);
            if (mishap?.kind === 'regain' && phone.calls.length === at) this.regain();
            if (mishap?.kind === 'no database' && name === 'AsyncStorage.set')
                throw new Error('disk I/O error');
        };
        const step = this.ledger.open(mishap);
        const outcome = await work(step).then(
            (result) => ({ result }),
            (error) => ({ error }),
        );
        // A fault of the test itself must not pass for one of the app's errors.
        if (outcome.error && !outcome.error.kind && !outcome.error.code) throw outcome.error;
        Object.assign(phone, { fault: null, beforeCall: null });
        Object.assign(outcome, { calls: phone.calls.slice(first), wasKilled: !phone.app.isAlive });
        if (outcome.wasKilled) await this.launch();
        this.ledger.close(step, outcome);
        return outcome;
    }

    // Every folder comes back, the app starts again, and the user looks through History.
    async settle() {
        await this.act(async () => {
            this.regain();
            await this.launch();
            if (!this.phone.isAndroid) for (const name of ['work', 'card']) await this.destinationOf(name);
            await this.api.outputs.check();
            await this.api.outputs.readRows(this.api.entries().map(({ id }) => id));
        });
        this.ledger.assertSettled();
    }

    dispose() {
        this.phone.app.isAlive = false;
        this.phone.disk.dispose();
    }
}
