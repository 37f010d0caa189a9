import { useCallback, useState } from 'react';
import { isCsvError } from '../../Core/Csv/CsvErrors';
import useAutosave from '../../Hooks/useAutosave';
import useControllers from '../../Hooks/useControllers';
import useStoredData from '../../Hooks/useStoredData';
import useTask from '../../Hooks/useTask';

const KEY_ERROR_KINDS = ['duplicateKeys', 'keyColumnsRequired'];

const isDraftError = error =>
  isCsvError(error) || KEY_ERROR_KINDS.includes(error.kind);

/** Other reading options can remove a chosen column from `sharedColumns`. */
const getKeyColumnIds = ({ sharedColumns, suggestedKeyColumnIds }, chosenIds) =>
  chosenIds?.filter(id => sharedColumns.some(column => column.id === id)) ??
  suggestedKeyColumnIds;

/**
 * The key columns for updating a table from `source`. `error` is one that only
 * other keys, other reading options or another file resolve. `previewUpdate()`
 * resolves the preview, or null.
 */
const useUpdateDraft = ({ tableId, source, handOver }) => {
  const { updates } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const runTask = useTask();
  const [chosenIds, setChosenIds] = useState(null);
  const [failure, setFailure] = useState(null);
  const { data: description, error: descriptionError } = useStoredData(
    useCallback(
      async () =>
        source.isLoading || source.error
          ? null
          : updates.describeUpdate({ tableId, source, handOver }),
      [updates, tableId, source, handOver],
    ),
  );
  const keyColumnIds = description
    ? getKeyColumnIds(description, chosenIds)
    : [];
  const isFailureCurrent =
    failure?.source === source && failure.chosenIds === chosenIds;

  const previewUpdate = async () => {
    const { result = null } = await runTask(
      { title: 'Comparing' },
      async task => {
        await requireSavedEdits();
        try {
          return await updates.previewUpdate(
            { tableId, source, keyColumnIds, handOver },
            task,
          );
        } catch (error) {
          if (!isDraftError(error)) {
            throw error;
          }
          setFailure({ error, source, chosenIds });
          return null;
        }
      },
    );
    return result;
  };

  return {
    description,
    error:
      source.error ??
      descriptionError ??
      (isFailureCurrent ? failure.error : null),
    keyColumnIds,
    setKeyColumnIds: setChosenIds,
    previewUpdate,
  };
};

export default useUpdateDraft;
