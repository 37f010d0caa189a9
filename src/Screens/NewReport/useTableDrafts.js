import { useState } from 'react';
import { findColumnErrors } from '../../Core/ColumnValidation';
import { MAX_TABLES_PER_REPORT } from '../../Core/Limits';
import { createTableDraft } from '../../Core/Templates';
import { validateTableName } from '../../Utils/NameValidation';

/** The unsaved tables that will follow `storedTables`, one of them selected. */
const useTableDrafts = storedTables => {
  const [tables, setTables] = useState([]);
  const [selectedId, selectTable] = useState(null);
  const selectedTable = tables.find(({ id }) => id === selectedId) ?? tables[0];
  const allTables = [...storedTables, ...tables];
  const getNameError = table => validateTableName(table, allTables);

  return {
    tables,
    selectedTable,
    selectTable,
    getNameError,
    canAddTable: allTables.length < MAX_TABLES_PER_REPORT,

    addTable: template => {
      const table = createTableDraft(
        template,
        allTables.map(({ name }) => name),
      );
      setTables([...tables, table]);
      selectTable(table.id);
    },

    updateSelectedTable: changes =>
      setTables(
        tables.map(table =>
          table === selectedTable ? { ...table, ...changes } : table,
        ),
      ),

    removeSelectedTable: () =>
      setTables(tables.filter(table => table !== selectedTable)),

    findInvalidTable: () =>
      tables.find(
        table =>
          getNameError(table) !== null ||
          table.columns.length === 0 ||
          findColumnErrors(table.columns).size > 0,
      ),
  };
};

export default useTableDrafts;
