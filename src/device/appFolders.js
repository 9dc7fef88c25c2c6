import { Paths } from 'expo-file-system';

// Read at each launch and never stored: on iOS these paths change when the app updates.
export const DOCUMENTS_URI = Paths.document.uri;
export const CACHE_URI = Paths.cache.uri;
// Where iOS puts what the document picker copies. Android has no such folder, and gets the cache again.
export const TEMPORARY_URI = CACHE_URI.replace(/Library\/Caches\/$/, 'tmp/');

// Durable, unlike the cache. The dot hides it from the Files app on iOS.
export const PRIVATE_URI = `${DOCUMENTS_URI}.resizer/`;
export const SCRATCH_URI = `${CACHE_URI}scratch/`;

// iOS's pickers report /private/var for what the app knows as /var.
export const withoutPrivate = (uri) => uri.replace('file:///private/', 'file:///');
