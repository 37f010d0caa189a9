/**
 * An expected failure. `kind` selects the user-facing text in
 * Utils/ErrorMessages, and `details` holds the values that the text names.
 */
export class AppError extends Error {
  constructor(kind, details = {}, cause = undefined) {
    super(`${kind} ${JSON.stringify(details)}`);
    this.name = 'AppError';
    this.kind = kind;
    this.details = details;
    this.cause = cause;
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export const throwIfCancelled = signal => {
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
};

/** A rejection handler for optional work: resolves null on a full disk. */
export const ignoreStorageFull = error => {
  if (error.kind !== 'storageFull') {
    throw error;
  }
  return null;
};
