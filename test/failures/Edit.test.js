import { testEveryWriteFailure } from '../support/FailEveryWrite';
import { seedReport } from '../support/TestApp';

const arrange = app =>
  seedReport(app, { columns: [{ name: 'Note' }], rows: [['saved']] });

testEveryWriteFailure('an edit', {
  arrange,
  act: ({ controllers }, { table, rows }) =>
    controllers.edits.saveCell({
      tableId: table.id,
      rowId: rows[0].id,
      columnId: table.columns[0].id,
      value: 'edited',
    }),
});

testEveryWriteFailure('adding a row', {
  arrange,
  act: ({ controllers }, { table }) =>
    controllers.edits.addRow({ tableId: table.id }),
});

testEveryWriteFailure('deleting a row', {
  arrange,
  act: ({ controllers }, { table, rows }) =>
    controllers.edits.deleteRow({ tableId: table.id, rowId: rows[0].id }),
});
