/** Memoizes async loads. `evictUnused` drops those not read since its last call. */
export const createLoadCache = () => {
  let previousResults = new Map();
  let results = new Map();
  return {
    getOrLoad: async (key, load) => {
      const result =
        results.get(key) ?? previousResults.get(key) ?? (await load());
      results.set(key, result);
      return result;
    },
    evictUnused: () => {
      previousResults = results;
      results = new Map();
    },
  };
};
