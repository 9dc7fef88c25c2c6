// Two tabs would overwrite each other's History, so the newer takes over and the older leaves.
// To the newer tab that is an ordinary interruption, which start-up repairs.
export function becomeOnlyInstance() {
    return new Promise((resolve) => {
        const holdForever = () => new Promise(() => resolve());
        navigator.locks.request('resizer', { steal: true }, holdForever).catch(() => {
            window.location.replace('/other-tab.html');
        });
    });
}
