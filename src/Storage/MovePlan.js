import { AppError } from '../Core/AppError';
import { getParentPath, TEMP_DIRECTORY } from '../Core/Paths';

/**
 * Expresses file `operations` as moves that never overwrite, so that each can
 * be reversed. A deleted or replaced file moves into `scratchDirectory`, and a
 * new directory moves out of it.
 */
export const planMoves = async (fileStore, operations, scratchDirectory) => {
  const moves = [];
  const existenceByPath = new Map();

  const checkExists = async path => {
    if (!existenceByPath.has(path)) {
      existenceByPath.set(path, (await fileStore.statFile(path)) !== null);
    }
    return existenceByPath.get(path);
  };

  const getScratchPath = () => `${scratchDirectory}/${moves.length}`;

  const addMove = (source, destination) => {
    moves.push({ source, destination });
    existenceByPath.set(source, false).set(destination, true);
  };

  const planDirectory = async ({ path }) => {
    if (path !== '' && !(await checkExists(path))) {
      await planDirectory({ path: getParentPath(path) });
      await fileStore.makeDirectory(getScratchPath());
      addMove(getScratchPath(), path);
    }
  };

  const planDeletion = async ({ path }) => {
    if (await checkExists(path)) {
      addMove(path, getScratchPath());
    }
  };

  const planMove = async ({ source, destination }) => {
    if (await checkExists(source)) {
      await planDirectory({ path: getParentPath(destination) });
      await planDeletion({ path: destination });
      addMove(source, destination);
    } else if (source.startsWith(`${TEMP_DIRECTORY}/`)) {
      // A stored photo may have lost its file, but a new file must exist.
      throw new AppError('fileMissing', { path: source });
    }
  };

  const plannersByType = {
    directory: planDirectory,
    deletion: planDeletion,
    move: planMove,
  };
  for (const operation of operations) {
    await plannersByType[operation.type](operation);
  }
  return moves;
};
