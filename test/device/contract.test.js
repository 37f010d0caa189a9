import { createTestDevice } from '../support/TestDevice';
import { CONTRACT_CASES, runCase } from './contract';
import { createPhone } from './fakes/phone';

// test/browser/device-contract.spec.js runs the same cases on the preview.
describe.each([
  ['test stand-ins', createTestDevice],
  ['Android adapters', () => createPhone('android').device],
  ['iOS adapters', () => createPhone('ios').device],
])('%s', (_, createDevice) => {
  CONTRACT_CASES.forEach(({ name, expected }) => {
    test(name, async () => {
      expect(await runCase(name, await createDevice())).toEqual(expected);
    });
  });
});
