import { Paths } from 'expo-file-system';

// Read at each launch and never stored: on iOS these paths change when the app updates.
export const DOCUMENTS_URI = Paths.document.uri;
export const CACHE_URI = Paths.cache.uri;

// Durable, unlike the cache. The dot hides it from the Files app on iOS.
export const PRIVATE_URI = `${DOCUMENTS_URI}.resizer/`;
export const SCRATCH_URI = `${CACHE_URI}scratch/`;
