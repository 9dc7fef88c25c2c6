import { AppError } from '../utilities/errors';

// Two tabs would overwrite each other's History, so the newer takes over and the older leaves.
// To the newer tab that is an ordinary interruption, which start-up settles.
export async function becomeOnlyInstance() {
    // Browsers offer locks, folders and hashing only to secure pages.
    if (!window.isSecureContext) throw new AppError('insecurePage');
    return new Promise((resolve, reject) => {
        const holdForever = () => new Promise(() => resolve());
        navigator.locks.request('resizer', { steal: true }, holdForever).catch((error) => {
            if (error.name === 'AbortError') window.location.replace('/other-tab.html');
            else reject(error);
        });
    });
}
