import { mapInBlocks } from '../../src/Core/Scheduling';

const items = Array.from({ length: 5000 }, (_, index) => index);

test('a long list is mapped in order', async () => {
  expect(await mapInBlocks(items, String)).toEqual(items.map(String));
});

test('a timer fires while a long list is mapped', async () => {
  let hasTimerFired = false;
  setTimeout(() => {
    hasTimerFired = true;
  }, 0);
  const observations = await mapInBlocks(items, () => hasTimerFired);
  expect(new Set(observations)).toEqual(new Set([false, true]));
});
