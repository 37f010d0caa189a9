import vm from 'vm';
import { version } from 'hermes-compiler/package.json';
import { createHermesContext } from '../../scripts/emptyContext/createHermesContext';
import { HERMES_VERSION } from '../../scripts/emptyContext/hermesBuiltIns';

const evaluateCode = code => vm.runInContext(code, createHermesContext());

test('the built-ins were listed for the installed version of Hermes', () => {
  expect(HERMES_VERSION).toBe(version);
});

test.each([
  'new TextDecoder()',
  'Buffer.from("a")',
  'structuredClone({})',
  'crypto.randomUUID()',
  'process.nextTick(() => {})',
  'new FinalizationRegistry(() => {})',
  'new Intl.Segmenter()',
  '[2, 1].toSorted()',
  'new Uint8Array(1).toReversed()',
  '[1].values().map(String)',
  'Object.groupBy([], String)',
])('%s throws in the empty context', code => {
  expect(() => evaluateCode(code)).toThrow(
    /is not (defined|a function|a constructor)/,
  );
});

test('subarray of a subclass returns a plain Uint8Array', () => {
  const code =
    'new (class extends Uint8Array {})(2).subarray(1).constructor.name';
  expect(evaluateCode(code)).toBe('Uint8Array');
});

test('the functions that decode UTF-8 on the phone remain', () => {
  expect(evaluateCode('decodeURIComponent(escape(atob("w6k=")))')).toBe('é');
});
