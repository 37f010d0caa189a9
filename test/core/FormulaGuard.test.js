import fc from 'fast-check';
import { guardValue, unguardValue } from '../../src/Core/Csv/FormulaGuard';

test.each(['=1+1', '+33 6 12', '-1+2', '@SUM(A1)', '\tx', '\rx', "'=1", "'-5"])(
  '%j gets one more apostrophe',
  value => {
    expect(guardValue(value)).toBe(`'${value}`);
  },
);

test.each(['-19.4', '+1,5', '-.5', '-1e-3', '-', '---', "'text", 'a=b', ''])(
  '%j gets no apostrophe',
  value => {
    expect(guardValue(value)).toBe(value);
  },
);

test('unguarding restores any guarded value', () => {
  const unit = fc.constantFrom(..."'=+-@\t\r1.a ");
  fc.assert(
    fc.property(fc.string({ unit }), value => {
      expect(unguardValue(guardValue(value))).toBe(value);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
