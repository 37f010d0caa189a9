import { sumBy } from './Sums';

const MAX_CANDIDATE_COUNT = 32;
// A decimal mark matches the other mark only together with its preceding digit.
const LEADING_MARK = /^[.,]/;

/**
 * SQLite's GLOB spends its time on each occurrence of the pattern's first
 * character. Returns the suffix of the folded `query` that rejects
 * rows most cheaply, judging by the folded `sampleTexts`. A row that contains
 * the suffix must still be tested for `query`.
 */
export const chooseSearchProbe = (query, sampleTexts) => {
  const characters = Array.from(query);
  const sample = sampleTexts.join('\n');
  const countOccurrences = (text, character) =>
    text.split(character).length - 1;
  const queryCosts = sampleTexts.map(text => ({
    text,
    cost: countOccurrences(text, characters[0]),
  }));

  const candidates = characters
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((character, index) => {
      const suffix = characters.slice(index).join('');
      const retestCost = sumBy(queryCosts, ({ text, cost }) =>
        index > 0 && text.includes(suffix) ? cost : 0,
      );
      return { suffix, cost: countOccurrences(sample, character) + retestCost };
    })
    .filter(({ suffix }) => !LEADING_MARK.test(suffix));
  return candidates.reduce(
    (cheapest, candidate) =>
      candidate.cost < cheapest.cost ? candidate : cheapest,
    { suffix: query, cost: Infinity },
  ).suffix;
};
