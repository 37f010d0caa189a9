const DECIMAL_COUNTS = [2, 3, 4, 5, 6];
const FALLBACK_PRECISION = 6;

export const replaceHyphensWithMinus = text =>
  text.replace(/(^| )-(?=\.?\d)/g, '$1\u2212');

/**
 * Returns the lowest, mean and highest as text. All have the fewest decimals
 * that show both extremes exactly, or else `FALLBACK_PRECISION` digits.
 */
export const formatStatistics = ({ valueCount, lowest, mean, highest }) => {
  if (valueCount === 0) {
    return ['–', '–', '–'];
  }
  const decimalCount = DECIMAL_COUNTS.find(count =>
    [lowest, highest].every(number => Number(number.toFixed(count)) === number),
  );
  // Rounding before formatting turns "-0.00" into "0.00".
  const formatNumber = number =>
    decimalCount === undefined
      ? String(Number(number.toPrecision(FALLBACK_PRECISION)))
      : Number(number.toFixed(decimalCount)).toFixed(decimalCount);
  return [lowest, mean, highest].map(formatNumber).map(replaceHyphensWithMinus);
};
