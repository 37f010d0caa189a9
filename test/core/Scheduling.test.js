import {
  createBlockLimiter,
  mapInBlocks,
  mapTextsInBlocks,
} from '../../src/Core/Scheduling';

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

test('a block ends each time that the added work fills it', async () => {
  const endBlock = jest.fn();
  const addWork = createBlockLimiter(endBlock);
  for (const fraction of [0.5, 0.5, 0.25, 3, 0.75]) {
    await addWork(fraction);
  }
  expect(endBlock).toHaveBeenCalledTimes(2);
});

test('short texts are mapped in one block', async () => {
  const endBlock = jest.fn();
  await mapTextsInBlocks(['a', 'b'], String, endBlock);
  expect(endBlock).not.toHaveBeenCalled();
});

test('a long text is mapped without cutting a surrogate pair', async () => {
  const texts = ['a𝄞'.repeat(50000), '', 'é'];
  expect(await mapTextsInBlocks(texts, encodeURIComponent, jest.fn())).toEqual(
    texts.map(encodeURIComponent),
  );
});
