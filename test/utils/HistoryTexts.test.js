import { describeHistoryEntry } from '../../src/Utils/HistoryTexts';

test('an unknown change kind that names an Object member has the default label', () => {
  const entry = { field: 'a', kind: 'constructor', oldValue: '', newValue: '' };
  expect(describeHistoryEntry(entry).method).toBe('Changed');
});
