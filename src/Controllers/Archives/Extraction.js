import { AppError, throwIfCancelled } from '../../Core/AppError';
import { createId } from '../../Core/Ids';
import { getParentPath, TEMP_DIRECTORY } from '../../Core/Paths';
import { sumBy } from '../../Core/Sums';
import {
  classifyArchive,
  isContentEntry,
  toEntryName,
  toHandOverName,
} from '../../Core/Zip/ArchiveEntries';
import { ignoreCleanupError } from '../../Storage/FileJournal';
import { expandEntries, listEntries } from '../Shared/Directories';

/** Never rejects: the next launch deletes whatever is left. */
export const releaseArchive = (storage, { tempDirectory }) =>
  storage.removePath(tempDirectory).catch(ignoreCleanupError);

const requireSpaceForEntries = async (storage, entries) => {
  try {
    await storage.requireFreeSpace(sumBy(entries, entry => entry.size));
  } catch (error) {
    throw error.kind === 'storageFull'
      ? new AppError('archiveExceedsFreeSpace', error.details, error)
      : error;
  }
};

/**
 * The extracted files, in the order of `entries`. Their paths are read from the
 * disk, because the platforms store backslashes and accents differently.
 */
const listExtractedFiles = async (storage, directory, entries) => {
  const indexesByName = new Map(
    entries.map((entry, index) => [toEntryName(entry.path), index]),
  );
  const getIndex = file => indexesByName.get(file.name) ?? entries.length;
  const children = await listEntries(storage, directory);
  return (await expandEntries(storage, children))
    .filter(isContentEntry)
    .map(({ path, size }) => ({
      name: toEntryName(path.slice(directory.length)),
      path,
      size,
    }))
    .sort((first, second) => getIndex(first) - getIndex(second));
};

/** Resolves a directory that holds `files` under the format's own names. */
const arrangeHandOver = async (
  storage,
  { directory, files, contentPrefix },
) => {
  const moves = files
    .filter(file => file.name.startsWith(contentPrefix))
    .map(({ path, name }) => ({
      path,
      name: toHandOverName(name, contentPrefix),
    }));
  if (moves.every(({ path, name }) => path === `${directory}/${name}`)) {
    return directory;
  }

  const contentDirectory = `${getParentPath(directory)}/content`;
  const getDestination = ({ name }) => `${contentDirectory}/${name}`;
  for (const parent of new Set(moves.map(getDestination).map(getParentPath))) {
    await storage.makeDirectory(parent);
  }
  for (const move of moves) {
    await storage.renameFile(move.path, getDestination(move));
  }
  return contentDirectory;
};

/**
 * Validates the ZIP at `path`, then extracts it. Resolves an archive, which the
 * caller must release: `{ kind: 'handOver', contentDirectory }`, or
 * `{ kind: 'plain', files: [{ name, path, size }] }`.
 */
export const extractArchive = async (
  { device, storage },
  path,
  { signal, onProgress },
) => {
  const absolutePath = storage.getAbsolutePath(path);
  const entries = await device.archives.listEntries(absolutePath);
  const { kind, contentPrefix } = classifyArchive(entries);
  await requireSpaceForEntries(storage, entries);
  throwIfCancelled(signal);

  const archive = { kind, tempDirectory: `${TEMP_DIRECTORY}/${createId()}` };
  const directory = `${archive.tempDirectory}/extracted`;
  try {
    await storage.makeDirectory(directory);
    await device.archives.extractAll(
      absolutePath,
      storage.getAbsolutePath(directory),
      { onProgress },
    );
    throwIfCancelled(signal);
    const files = await listExtractedFiles(storage, directory, entries);
    if (kind === 'plain') {
      return { ...archive, files };
    }
    const contentDirectory = await arrangeHandOver(storage, {
      directory,
      files,
      contentPrefix,
    });
    return { ...archive, contentDirectory };
  } catch (error) {
    await releaseArchive(storage, archive);
    throw error;
  }
};
