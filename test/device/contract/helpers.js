/** Resolves the `kind` that `promise` rejects with, or what happened instead. */
export const getErrorKind = promise =>
  promise.then(
    () => 'resolved',
    error => error.kind ?? `unclassified: ${error.message}`,
  );

export const getErrorMessage = promise =>
  promise.then(
    () => 'resolved',
    error => error.message,
  );

export const readText = async (files, path) => {
  const { size } = await files.stat(path);
  return atob(await files.read(path, 0, size));
};
