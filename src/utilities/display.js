export const describeSize = ({ width, height }) => `${width}×${height}`;

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

// `plan` is planQueue's. Its size lacks the side that is "Any".
export function describeOutputSize({ size, isExact }) {
    if (!size.height) return `${size.width} wide`;
    if (!size.width) return `${size.height} high`;
    return `${isExact ? '' : 'up to '}${describeSize(size)}`;
}

export const describeOutputs = (plan, format) =>
    [
        describeOutputSize(plan),
        format.toUpperCase(),
        plan.enlargedCount > 0 && `${plan.enlargedCount}\u00a0enlarged`,
        plan.stretchedCount > 0 && `${plan.stretchedCount}\u00a0stretched`,
    ]
        .filter(Boolean)
        .join(' · ');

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

// What the app puts after a source's name: the size, the number after a clash, and the extension.
const NAME_ENDING = /(_\d{1,5}x\d{1,5})?(_\d{1,5})?(\.[a-z\d]{2,5})?$/i;
// Similar names differ in their last characters. Scripts that join letters or run leftwards are not cut apart.
const SOURCE_END = /[^\u0590-\u1cff]{0,5}$/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

// A file name in three parts. Only `start` may be shortened.
export function nameParts(name) {
    const ending = name.match(NAME_ENDING);
    const end = name.slice(0, ending.index).match(SOURCE_END);
    return { start: name.slice(0, end.index), end: end[0], ending: ending[0] };
}

// Arabic or Hebrew would pull the first number of the size into itself.
export function inReadingOrder(name) {
    const { start, end, ending } = nameParts(name);
    return RIGHT_TO_LEFT.test(name) ? ['', start + end, ending].join(LEFT_TO_RIGHT_MARK) : name;
}

// For a name inside a sentence or a system menu, where FileName cannot draw it.
export function shortenName(name) {
    const { start, end, ending } = nameParts(name);
    return inReadingOrder(start.replace(/^(.{14}).{2,}$/u, '$1…') + end + ending);
}
