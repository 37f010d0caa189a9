import { throwIfCancelled } from '../../Core/AppError';
import { createId } from '../../Core/Ids';
import { resolveOutputNames } from '../../Core/OutputNames';
import { createTimestamp } from '../../Core/Timestamps';
import { listEntries } from '../Shared/Directories';

/**
 * Names, writes and records the files of one export or archive, whole or not
 * at all. It is one transaction: edits wait, so the files show a single state.
 *
 * `describeOutput(transaction)` resolves:
 * - `directory`, `name` and `suffixes`: see Core/OutputNames.
 * - `record`: `{ reportId, kind, defaultName }` for each file's export record.
 *   Without it, none is saved.
 * - `writeFiles({ tempPaths, tempDirectory, transaction })`, which writes one
 *   of `tempPaths` for each suffix, and may resolve a summary object.
 *
 * Resolves `{ directory, files: [{ name, path, size }], ...summary }`.
 */
export const saveOutputFiles = (
  storage,
  { signal, conflictResolution },
  describeOutput,
) =>
  storage.withTempDirectory(tempDirectory =>
    storage.runTransaction(async transaction => {
      const output = await describeOutput(transaction);
      const { directory, record } = output;
      const { fileNames, replacedEntries } = resolveOutputNames(
        output,
        await listEntries(storage, directory),
        conflictResolution,
      );
      const tempPaths = fileNames.map(() => `${tempDirectory}/${createId()}`);
      const summary = await output.writeFiles({
        tempPaths,
        tempDirectory,
        transaction,
      });

      // `moveFile` replaces only the same spelling. iOS may list a name in NFD.
      replacedEntries
        .filter(entry => !fileNames.includes(entry.name.normalize('NFC')))
        .forEach(entry => transaction.deletePath(entry.path));

      const files = [];
      for (const [index, name] of fileNames.entries()) {
        const path = `${directory}/${name}`;
        const size = await storage.getFileSize(tempPaths[index]);
        transaction.moveFile(tempPaths[index], path);
        if (record) {
          transaction.saveExportRecord({
            ...record,
            id: createId(),
            path,
            sizeBytes: size,
            createdAt: createTimestamp(),
          });
        }
        files.push({ name, path, size });
      }
      throwIfCancelled(signal);
      return { ...summary, directory, files };
    }),
  );
