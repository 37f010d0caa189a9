import fc from 'fast-check';
import {
  EMPTY_QUICK_KEYS,
  MIN_IDLE_ENTRY_COUNT,
  QUICK_KEY_COUNT,
  recordQuickKeyEntry,
} from '../../src/Core/QuickKeys';

const TWELVE_VALUES = Array.from({ length: 12 }, (_, index) => String(index));

const getKeyValues = entries =>
  entries
    .reduce(recordQuickKeyEntry, EMPTY_QUICK_KEYS)
    .keys.map(key => key.value);

/** Fills every key, then leaves the first one unused for `idleCount` entries. */
const createIdleEntries = idleCount => [
  ...TWELVE_VALUES,
  ...Array(idleCount - 11).fill('11'),
];

test('values take the free keys in the order they are first entered', () => {
  expect(getKeyValues(['0.03', '0.01', '0.03', '0.02'])).toEqual([
    '0.03',
    '0.01',
    '0.02',
  ]);
});

test('a key keeps its value as typed', () => {
  expect(getKeyValues(['0.1', '0.10'])).toEqual(['0.1', '0.10']);
});

test('a key that has been unused for 47 entries keeps its value', () => {
  expect(getKeyValues([...createIdleEntries(47), '99'])).toEqual(TWELVE_VALUES);
});

test('a key that has been unused for 48 entries goes to a new value', () => {
  expect(getKeyValues([...createIdleEntries(48), '99'])).toEqual([
    '99',
    ...TWELVE_VALUES.slice(1),
  ]);
});

test('the longest unused key is reassigned first', () => {
  const keyValues = getKeyValues([...createIdleEntries(100), '0', '99']);
  expect(keyValues.slice(0, 3)).toEqual(['0', '99', '2']);
});

describe('for any entries', () => {
  const value = fc
    .oneof(
      { arbitrary: fc.nat(5), weight: 4 },
      { arbitrary: fc.nat(40), weight: 1 },
    )
    .map(String);

  const checkEachEntry = checkEntry =>
    fc.assert(
      fc.property(fc.array(value, { minLength: 150 }), entries => {
        let quickKeys = EMPTY_QUICK_KEYS;
        entries.forEach((entry, index) => {
          const oldValues = quickKeys.keys.map(key => key.value);
          quickKeys = recordQuickKeyEntry(quickKeys, entry);
          const newValues = quickKeys.keys.map(key => key.value);
          checkEntry({
            oldValues,
            newValues,
            earlierEntries: entries.slice(0, index),
          });
        });
      }),
      { seed: 288, numRuns: 40 },
    );

  test('a value leaves its key only after going long unused', () => {
    let reassignmentCount = 0;
    checkEachEntry(({ oldValues, newValues, earlierEntries }) => {
      const lostValues = oldValues.filter(
        (oldValue, index) => newValues[index] !== oldValue,
      );
      for (const lostValue of lostValues) {
        reassignmentCount++;
        expect(earlierEntries.slice(-MIN_IDLE_ENTRY_COUNT)).not.toContain(
          lostValue,
        );
      }
    });
    expect(reassignmentCount).toBeGreaterThan(0);
  });

  test('the keys hold at most twelve values, all different', () => {
    checkEachEntry(({ newValues }) => {
      expect([...new Set(newValues)].slice(0, QUICK_KEY_COUNT)).toEqual(
        newValues,
      );
    });
  });
});
