export const describeSize = ({ width, height }) => `${width}×${height}`;

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function describeBytes(bytes) {
    if (bytes < 1024) return `${bytes} B`;
    const kilobytes = Math.round(bytes / 1024);
    return kilobytes < 1024 ? `${kilobytes} KB` : `${(bytes / 1024 / 1024).toFixed(1)} MB`;
}

export function describeSaving(before, after) {
    const percent = Math.round((Math.abs(after - before) / before) * 100);
    // A file that still exists is never 100% smaller.
    const change = after > before ? `${percent}% larger` : `${Math.min(percent, 99)}% smaller`;
    return `${describeBytes(before)} → ${describeBytes(after)}, ${percent === 0 ? 'same size' : change}`;
}

export const describeTime = (moment) =>
    new Date(moment).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

export const isSameDay = (one, other) => new Date(one).toDateString() === new Date(other).toDateString();

export function describeDay(moment, now = new Date()) {
    if (isSameDay(moment, now)) return 'Today';
    // Calendar arithmetic, because a day is not 24 hours when the clocks change.
    if (isSameDay(moment, new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1))) return 'Yesterday';
    return new Date(moment).toLocaleDateString(undefined, { day: 'numeric', month: 'long', year: 'numeric' });
}

export const describeFile = (entry) =>
    [describeSize(entry), entry.format.toUpperCase(), describeBytes(entry.bytes)].join(' · ');

// For a name inside a sentence or a system menu, where FileName cannot draw it.
export function shortenName(name, limit = 32) {
    const characters = [...name];
    if (characters.length <= limit) return name;
    return [...characters.slice(0, limit / 2 - 1), '…', ...characters.slice(-limit / 2)].join('');
}
