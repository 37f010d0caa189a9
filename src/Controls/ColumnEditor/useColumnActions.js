import { useMemo, useState } from 'react';
import {
  moveColumn,
  removeColumn,
  setColumnType,
  setHierarchyLevel,
  updateColumn,
} from '../../Core/ColumnDrafts';
import { createColumn, hasSameDefinition } from '../../Core/Columns';
import useLatestCallback from '../../Hooks/useLatestCallback';
import useColumnDialogs from './useColumnDialogs';

/**
 * Returns the column whose sheet is open, and the editor's `actions`. `actions`
 * has a stable identity, so an edit renders only the cards that it changes.
 */
const useColumnActions = props => {
  const dialogs = useColumnDialogs();
  const [sheet, setSheet] = useState(null);
  const getLatest = useLatestCallback(() => ({ ...props, dialogs, sheet }));

  const actions = useMemo(() => {
    const applyEdit = (edit, column, argument) => {
      const { columns, onChange } = getLatest();
      onChange(edit(columns, column.id, argument));
    };

    const openSheet = column =>
      setSheet(current => current ?? { columnId: column.id, isNew: false });

    const loadValues = async column =>
      (await getLatest().loadDistinctValues?.(column)) ?? [];

    const offerDateConversion = async column => {
      const changes = await getLatest().dialogs.chooseDateConversion(() =>
        loadValues(column),
      );
      if (changes !== null) {
        applyEdit(updateColumn, column, changes);
      }
    };

    const changeType = async (column, type) => {
      applyEdit(setColumnType, column, type);
      if (type === 'choice' && column.choices.length === 0) {
        openSheet(column);
      } else if (type === 'date' && column.type !== 'date') {
        await offerDateConversion(column);
      }
    };

    return {
      openSheet,
      loadValues,
      offerDateConversion,
      changeType,
      updateColumn: (column, changes) =>
        applyEdit(updateColumn, column, changes),
      moveColumn: (column, index) => applyEdit(moveColumn, column, index),
      setHierarchyLevel: (column, level) =>
        applyEdit(setHierarchyLevel, column, level),

      chooseType: async column => {
        const type = await getLatest().dialogs.chooseType(column);
        if (type !== null) {
          await changeType(column, type);
        }
      },

      addColumn: () => {
        const latest = getLatest();
        if (latest.sheet === null) {
          const column = createColumn();
          latest.onChange([...latest.columns, column]);
          setSheet({ columnId: column.id, isNew: true });
        }
      },

      /** A new column that was left untouched is dropped. */
      closeSheet: column => {
        const isNew = getLatest().sheet?.isNew;
        setSheet(null);
        if (isNew && hasSameDefinition(column, createColumn())) {
          applyEdit(removeColumn, column);
        } else if (isNew) {
          getLatest().onAdded();
        }
      },

      deleteColumn: async column => {
        const latest = getLatest();
        const fillRatio = latest.getFillRatio?.(column);
        if (
          !fillRatio ||
          (await latest.dialogs.confirmDeletion(column, fillRatio))
        ) {
          setSheet(null);
          applyEdit(removeColumn, column);
        }
      },
    };
  }, [getLatest]);

  return {
    actions,
    openColumn: props.columns.find(column => column.id === sheet?.columnId),
  };
};

export default useColumnActions;
