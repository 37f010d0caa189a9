const ITEMS_PER_BLOCK = 2000;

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
