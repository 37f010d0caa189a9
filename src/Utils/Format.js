import moment from 'moment';
import { truncateText } from '../Core/Text';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];
const BYTES_PER_UNIT = 1024;
const MAX_LISTED_NAMES = 5;

/** 50000 → "50,000". */
export const formatInteger = integer =>
  String(integer).replace(/\B(?=(\d{3})+$)/g, ',');

/** (1, 'row') → "1 row"; (2, 'entry', 'entries') → "2 entries". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatInteger(count)} ${count === 1 ? singular : plural}`;

/** Joins `items`, the first of `totalCount`, and ends with "and 2 more". */
export const formatPartialList = (items, totalCount, separator) => {
  const otherCount = totalCount - items.length;
  const lastSeparator = separator === '\n' ? separator : ' ';
  return otherCount > 0
    ? `${items.join(separator)}${lastSeparator}and ${formatInteger(otherCount)} more`
    : items.join(separator);
};

/** "A, B, C, D, E and 2 more". `names` may be only the first of `totalCount`. */
export const formatNames = (names, totalCount = names.length) =>
  formatPartialList(names.slice(0, MAX_LISTED_NAMES), totalCount, ', ');

/** 1536 → "1.5 KB". */
export const formatBytes = byteCount => {
  let size = byteCount;
  let unitIndex = 0;
  while (
    Math.round(size) >= BYTES_PER_UNIT &&
    unitIndex < BYTE_UNITS.length - 1
  ) {
    size /= BYTES_PER_UNIT;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(1))} ${BYTE_UNITS[unitIndex]}`;
};

// `timestamp` is an ISO string, a Date or epoch milliseconds. Output is local.

export const formatDate = timestamp => moment(timestamp).format('D MMM YYYY');

const formatTime = timestamp => moment(timestamp).format('HH:mm');

export const formatDateTime = timestamp =>
  `${formatDate(timestamp)}, ${formatTime(timestamp)}`;

/** "just now", "5 min ago", "today, 09:12", "yesterday, 17:40", or the date. */
export const formatRelativeTime = (timestamp, now = Date.now()) => {
  const elapsedMinutes = moment(now).diff(timestamp, 'minutes');
  if (elapsedMinutes === 0) {
    return 'just now';
  }
  if (elapsedMinutes > 0 && elapsedMinutes < 60) {
    return `${elapsedMinutes} min ago`;
  }
  if (moment(now).isSame(timestamp, 'day')) {
    return `today, ${formatTime(timestamp)}`;
  }
  if (moment(now).subtract(1, 'day').isSame(timestamp, 'day')) {
    return `yesterday, ${formatTime(timestamp)}`;
  }
  return formatDate(timestamp);
};

/** "-27 to -8 dBm" or "at most 0.3 dB". The column must have a range. */
export const formatRange = ({ rangeMin, rangeMax, unit }) => {
  const suffix = unit ? ` ${unit}` : '';
  if (rangeMin === null) {
    return `at most ${rangeMax}${suffix}`;
  }
  return rangeMax === null
    ? `at least ${rangeMin}${suffix}`
    : `${rangeMin} to ${rangeMax}${suffix}`;
};

/** "12 rows, 40 values and 3 photos". Omits absent counts and zero photos. */
export const formatContents = ({ rowCount, valueCount, photoCount }) => {
  const parts = [
    rowCount !== undefined && formatCount(rowCount, 'row'),
    valueCount !== undefined && formatCount(valueCount, 'value'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  const lastPart = parts.pop();
  return parts.length === 0 ? lastPart : `${parts.join(', ')} and ${lastPart}`;
};

/** Keeps the first `maxLength` code points of `text`. */
export const ellipsizeEnd = (text, maxLength) => {
  const prefix = truncateText(text, maxLength);
  return prefix === text ? text : `${prefix}…`;
};

/** Keeps the end of `text`. Android has no head ellipsis for several lines. */
export const ellipsizeStart = (text, maxLength) => {
  const characters = Array.from(text.slice(-2 * (maxLength + 1)));
  return characters.length > maxLength
    ? `…${characters.slice(1 - maxLength).join('')}`
    : text;
};
