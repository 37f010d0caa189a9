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
      onProgress?.(completedAmount / totalAmount);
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
