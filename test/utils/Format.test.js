import {
  formatBytes,
  formatCount,
  formatDateTime,
  formatRelativeTime,
} from '../../src/Utils/Format';

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1024, '1 KB'],
  [1536, '1.5 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [20 * 1024 ** 2, '20 MB'],
  [4 * 1024 ** 3, '4 GB'],
])('formatBytes(%d) is "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [0, '0 rows'],
  [1, '1 row'],
  [999, '999 rows'],
  [1250000, '1,250,000 rows'],
])('formatCount(%d) is "%s"', (count, expected) => {
  expect(formatCount(count, 'row')).toBe(expected);
});

test('formatCount accepts an irregular plural', () => {
  expect(formatCount(2, 'entry', 'entries')).toBe('2 entries');
});

test('formatDateTime uses local time and a 24-hour clock', () => {
  expect(formatDateTime(new Date(2026, 2, 9, 17, 5))).toBe('9 Mar 2026, 17:05');
});

test.each([
  ['2026-03-10T11:59:30', 'just now'],
  ['2026-03-10T11:01:00', '59 min ago'],
  ['2026-03-10T11:00:00', 'today, 11:00'],
  ['2026-03-10T12:30:00', 'today, 12:30'],
  ['2026-03-09T23:59:00', 'yesterday, 23:59'],
  ['2026-03-08T23:59:00', '8 Mar 2026'],
])(
  'formatRelativeTime(%s) at noon on 10 March is "%s"',
  (timestamp, expected) => {
    expect(formatRelativeTime(timestamp, '2026-03-10T12:00:00')).toBe(expected);
  },
);
