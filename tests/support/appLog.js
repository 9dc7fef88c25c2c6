// A fault that the app logs fails the test in which it happens. Refusals are expected, and kept quiet.
import { format } from 'node:util';

const faults = [];

for (const level of ['error', 'info']) {
    const print = console[level];
    console[level] = (...parts) => {
        if (!String(parts[0]).startsWith('[resizer]')) print(...parts);
        else if (level === 'error') faults.push(format(...parts));
    };
}

// For a test that causes one on purpose.
export const takeLoggedFaults = () => faults.splice(0);

afterEach(() => expect(takeLoggedFaults()).toEqual([]));
