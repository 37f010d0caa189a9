import { useCallback, useState } from 'react';
import RangeHint from '../../../Controls/ValueInput/RangeHint';
import ValueInput from '../../../Controls/ValueInput/ValueInput';
import { getCellStatus, hasRange, isFilledStatus } from '../../../Core/Cells';
import { isNumberPrefix } from '../../../Core/ValueEntry';
import useLatestCallback from '../../../Hooks/useLatestCallback';
import useFieldValue from '../useFieldValue';
import FieldCard from './FieldCard';
import FieldShortcuts from './FieldShortcuts';

const TYPED_COLUMN_TYPES = ['text', 'number'];

/** The field of a text, number, date or choice column. */
const ValueField = ({
  table,
  row,
  previousRow,
  column,
  isHighlighted,
  onInputRef,
  onVisit,
}) => {
  const { value, typeValue, chooseValue, endVisit } = useFieldValue({
    table,
    row,
    column,
  });
  const [isFocused, setIsFocused] = useState(false);
  const [visitedRowId, setVisitedRowId] = useState(null);
  const status = getCellStatus(column, value, row.photos);
  const isUnfinishedNumber =
    isFocused && status === 'invalid' && isNumberPrefix(value);
  // They stay after an edit, so that the fields below don't move under a finger.
  const showsShortcuts =
    !column.isLocked && (!isFilledStatus(status) || visitedRowId === row.id);

  const markVisited = () => {
    setVisitedRowId(row.id);
    onVisit({ rowId: row.id, columnId: column.id });
  };

  // Stable handlers let the input skip a change of row that keeps its value.
  const handleInputRef = useCallback(
    input => onInputRef(column.id, input),
    [onInputRef, column.id],
  );

  const handleType = useLatestCallback(text => {
    markVisited();
    typeValue(text);
  });

  const handleChoose = useLatestCallback(chosenValue => {
    markVisited();
    chooseValue(chosenValue);
  });

  const handleFocus = useLatestCallback(() => {
    markVisited();
    setIsFocused(true);
  });

  const handleBlur = useLatestCallback(() => {
    setIsFocused(false);
    endVisit();
  });

  return (
    <FieldCard
      column={column}
      value={value}
      status={isUnfinishedNumber ? 'empty' : status}
      isHighlighted={isHighlighted}
    >
      <ValueInput
        ref={handleInputRef}
        isLabelHidden
        column={column}
        value={value}
        isDisabled={column.isLocked}
        onChange={
          TYPED_COLUMN_TYPES.includes(column.type) ? handleType : handleChoose
        }
        onFocus={handleFocus}
        onBlur={handleBlur}
      />
      {hasRange(column) ? (
        <RangeHint column={column} isOutOfRange={status === 'outOfRange'} />
      ) : null}
      {showsShortcuts ? (
        <FieldShortcuts
          table={table}
          column={column}
          previousRow={previousRow}
          onChoose={handleChoose}
        />
      ) : null}
    </FieldCard>
  );
};

export default ValueField;
