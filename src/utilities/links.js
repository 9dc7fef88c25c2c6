import { AppError } from './errors';

export function parseLink(typed) {
    const text = typed.trim();
    if (!/^https?:\/\/[^\s/]/i.test(text)) throw new AppError('invalidUrl');
    try {
        return new URL(text).href;
    } catch (cause) {
        throw new AppError('invalidUrl', { cause });
    }
}

export function nameFromLink(link) {
    const lastSegment = new URL(link).pathname.split('/').pop();
    // Unlike decodeURIComponent, this leaves a stray % alone.
    const name = new URLSearchParams(`name=${lastSegment.replace(/[+&]/g, encodeURIComponent)}`).get('name');
    return name || 'image';
}
