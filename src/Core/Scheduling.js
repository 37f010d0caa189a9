import { sumBy } from './Sums';
import { splitIntoSlices } from './Text';

const ITEMS_PER_BLOCK = 2000;
const CHARACTERS_PER_BLOCK = 80 * 1024;

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

/** Resolves `items.map(mapItem)`. A long list is split into several JS blocks. */
export const mapInBlocks = async (items, mapItem) => {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % ITEMS_PER_BLOCK === 0) {
      await yieldToEventLoop();
    }
  }
  return results;
};

/**
 * Returns `addWork(fraction)`, where 1 is the work that fills a JS block. Await
 * each call: it ends the block when that is full.
 */
export const createBlockLimiter = endBlock => {
  let usedFraction = 0;
  return async fraction => {
    usedFraction += fraction;
    if (usedFraction >= 1) {
      usedFraction = 0;
      await endBlock();
    }
  };
};

/**
 * Resolves `texts.map(mapText)`, over several JS blocks when the texts are long.
 * `mapText` must map each character independently of the others.
 */
export const mapTextsInBlocks = async (texts, mapText, endBlock) => {
  if (sumBy(texts, text => text.length) < CHARACTERS_PER_BLOCK) {
    return texts.map(mapText);
  }
  const addWork = createBlockLimiter(endBlock);
  const results = [];
  await endBlock();
  for (const text of texts) {
    const mappedSlices = [];
    for (const slice of splitIntoSlices(text)) {
      mappedSlices.push(mapText(slice));
      await addWork(slice.length / CHARACTERS_PER_BLOCK);
    }
    results.push(mappedSlices.join(''));
  }
  await endBlock();
  return results;
};
