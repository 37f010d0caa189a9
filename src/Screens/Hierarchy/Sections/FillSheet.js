import { useCallback, useState } from 'react';
import Banner from '../../../Controls/Banner';
import Button from '../../../Controls/Button';
import Chip from '../../../Controls/Chip';
import ChipGroup from '../../../Controls/ChipGroup';
import ErrorBanner from '../../../Controls/ErrorBanner';
import Sheet from '../../../Controls/Sheet';
import ValueInput from '../../../Controls/ValueInput/ValueInput';
import { getCellStatus, NOT_APPLICABLE } from '../../../Core/Cells';
import { findColumn } from '../../../Core/Columns';
import { findFillError } from '../../../Core/Fill';
import { buildPath } from '../../../Core/Hierarchy';
import { isBlank } from '../../../Core/Text';
import useAutosave from '../../../Hooks/useAutosave';
import useControllers from '../../../Hooks/useControllers';
import useDialogs from '../../../Hooks/useDialogs';
import useStoredData from '../../../Hooks/useStoredData';
import useTask from '../../../Hooks/useTask';
import { formatScope } from '../../../Utils/ActionDescriptions';
import { formatCount } from '../../../Utils/Format';
import { showToast } from '../../../Utils/Toasts';
import FillColumnField from './FillColumnField';
import FillScope from './FillScope';

const EMPTY_DRAFT = { columnId: null, value: '', overwrites: false };

/** Opens when it mounts. `onUndo(actionId)` is the action of its toast. */
const FillSheet = ({ table, hierarchyValues, onUndo, onClosed }) => {
  const { fills } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const { confirmDiscard } = useDialogs();
  const runTask = useTask();
  const [isVisible, setIsVisible] = useState(true);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const path = buildPath(hierarchyValues);
  const column = findColumn(table, draft.columnId);
  const {
    data: counts,
    error,
    reload,
  } = useStoredData(
    useCallback(
      async () => column && fills.countBlankCells(table, { path, column }),
      [fills, table, path, column],
    ),
  );

  const targetCount = draft.overwrites ? counts?.rowCount : counts?.blankCount;
  const canFill =
    targetCount > 0 && findFillError(column, draft.value) === null;

  const updateDraft = changes =>
    setDraft(previous => ({ ...previous, ...changes }));

  const handleClose = async () => {
    if (isBlank(draft.value) || (await confirmDiscard())) {
      setIsVisible(false);
    }
  };

  const handleFill = async () => {
    const { isDone, result } = await runTask(
      { title: `Filling ${column.name}` },
      async task => {
        await requireSavedEdits();
        return fills.fillColumn({ tableId: table.id, path, ...draft }, task);
      },
    );
    if (isDone) {
      setIsVisible(false);
      showToast({
        title: `Filled ${column.name} in ${formatCount(result.filledCount, 'row')}`,
        action: result.filledCount > 0 && {
          label: 'Undo',
          onPress: () => onUndo(result.actionId),
        },
      });
    }
  };

  return (
    <Sheet
      visible={isVisible}
      title="Fill a column"
      subtitle={`All rows in ${formatScope(table, hierarchyValues)}`}
      footer={
        <Button
          label={counts ? `Fill ${formatCount(targetCount, 'row')}` : 'Fill'}
          isDisabled={!canFill}
          onPress={handleFill}
        />
      }
      onClose={handleClose}
      onClosed={onClosed}
    >
      <FillColumnField
        table={table}
        columnId={draft.columnId}
        onChange={columnId => setDraft({ ...EMPTY_DRAFT, columnId })}
      />
      {column ? (
        <ValueInput
          key={column.id}
          column={column}
          label="Value"
          value={draft.value}
          onChange={value => updateDraft({ value })}
        />
      ) : null}
      {column?.allowsNotApplicable ? (
        <ChipGroup label="Other values" isLabelHidden>
          <Chip
            label={NOT_APPLICABLE}
            onPress={() => updateDraft({ value: NOT_APPLICABLE })}
          />
        </ChipGroup>
      ) : null}
      {column && getCellStatus(column, draft.value, []) === 'outOfRange' ? (
        <Banner
          tone="warning"
          message="This value is outside the pass range, so every filled row will be flagged."
        />
      ) : null}
      {counts ? (
        <FillScope
          counts={counts}
          overwrites={draft.overwrites}
          onOverwritesChange={overwrites => updateDraft({ overwrites })}
        />
      ) : null}
      {error ? <ErrorBanner error={error} onRetry={reload} /> : null}
    </Sheet>
  );
};

export default FillSheet;
