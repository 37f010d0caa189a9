import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { toStoredValue } from '../../Core/Cells';
import { createId } from '../../Core/Ids';
import useAutosave from '../../Hooks/useAutosave';
import { selectCellValue } from '../../Redux/AutosaveSlice';

/**
 * One cell's displayed value and its edits. The edits until `endVisit` are one
 * visit: one change record and one undo step.
 */
const useFieldValue = ({ table, row, column }) => {
  const { queueEdit, flushEdits } = useAutosave();
  const cellValue = useSelector(state =>
    selectCellValue(state, { table, row, column }),
  );
  const [typedText, setTypedText] = useState(null);
  const visitIdRef = useRef(null);
  // `12,` is stored as `12.`, but the focused input must not be rewritten.
  const showsTypedText =
    typedText !== null && toStoredValue(column, typedText) === cellValue;

  const typeValue = value => {
    visitIdRef.current ??= createId();
    setTypedText(value);
    queueEdit({
      tableId: table.id,
      rowId: row.id,
      columnId: column.id,
      value,
      visitId: visitIdRef.current,
    });
  };

  const endVisit = () => {
    visitIdRef.current = null;
    setTypedText(null);
    flushEdits();
  };

  /** A value that is chosen in one tap is a visit of its own. */
  const chooseValue = value => {
    visitIdRef.current = null;
    typeValue(value);
    endVisit();
  };

  // The input keeps its focus from one row to the next.
  useEffect(() => {
    visitIdRef.current = null;
  }, [row.id]);

  return {
    value: showsTypedText ? typedText : cellValue,
    typeValue,
    chooseValue,
    endVisit,
  };
};

export default useFieldValue;
