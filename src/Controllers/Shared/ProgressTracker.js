import { throwIfCancelled } from '../../Core/AppError';

/**
 * Returns `addProgress(amount)`, which reports the completed fraction of
 * `totalAmount`, and throws kind `cancelled` once `signal` is aborted.
 */
export const createProgressTracker = ({ signal, onProgress }, totalAmount) => {
  let completedAmount = 0;
  return amount => {
    completedAmount += amount;
    if (totalAmount > 0) {
      onProgress?.(Math.min(completedAmount / totalAmount, 1));
    }
    throwIfCancelled(signal);
  };
};

/** Returns `options` for a step that spans `start` to `end` of their progress. */
export const scaleProgress = (options, start, end) => ({
  ...options,
  onProgress: fraction =>
    options.onProgress?.(start + (end - start) * fraction),
});

/** Returns `options` for each of `stepCount` steps of equal length. */
export const splitProgress = (options, stepCount) =>
  Array.from({ length: stepCount }, (_, index) =>
    scaleProgress(options, index / stepCount, (index + 1) / stepCount),
  );
