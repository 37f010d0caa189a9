import { createColumn } from '../../src/Core/Columns';
import { applyKeypadKey, BACKSPACE_KEY } from '../../src/Core/Keypad';

const COLUMN = createColumn({ type: 'number', allowsNotApplicable: true });

test.each([
  ['the decimal mark supplies a leading zero', '', [...'.02'], '0.02'],
  ['the leading zero follows a minus', '', [...'-.01'], '-0.01'],
  ['a typed leading zero is not doubled', '', [...'0.10'], '0.10'],
  ['a second decimal mark is ignored', '', [...'1.2.3'], '1.23'],
  ['minus negates a typed number', '', [...'19.4-'], '-19.4'],
  ['a second minus removes the sign', '', [...'-5-'], '5'],
  ['typing replaces a stored value', '0.02', [...'11'], '11'],
  ['backspace shortens a stored number', '0.02', [BACKSPACE_KEY, '3'], '0.03'],
  ['backspace clears N/A', 'N/A', [BACKSPACE_KEY], ''],
])('%s', (title, storedValue, keys, expected) => {
  const result = keys.reduce(
    (value, key, index) =>
      applyKeypadKey(COLUMN, { value, isTyping: index > 0 }, key),
    storedValue,
  );
  expect(result).toBe(expected);
});
