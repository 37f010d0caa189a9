import { createColumn } from '../../src/Core/Columns';
import { readStoredFile, seedPhotoReport } from '../support/Exports';
import { takeSnapshot } from '../support/Snapshot';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

let app;
let fixture;

beforeEach(async () => {
  app = await launchTestApp();
});

const seedColumn = async (definition, values) => {
  fixture = await seedReport(app, {
    columns: [{ name: 'Value', ...definition }, { name: 'Note' }],
    rows: values.map(value => [value, 'kept']),
  });
};

const loadTable = () => app.storage.loadTable(fixture.table.id);

const changeColumns = async (editColumns, task) => {
  const { id, columns } = await loadTable();
  return app.controllers.tables.changeColumns(
    { tableId: id, columns: editColumns(columns) },
    task,
  );
};

const updateFirstColumn =
  changes =>
  ([first, ...others]) => [{ ...first, ...changes }, ...others];

const changeFirstColumn = (changes, task) =>
  changeColumns(updateFirstColumn(changes), task);

const readFirstColumn = async () =>
  (await readTableValues(app, fixture.table.id)).map(([value]) => value);

const exportText = async () => {
  const { files } = await app.controllers.exports.exportCsv(
    { reportId: fixture.report.id },
    { conflictResolution: 'replace' },
  );
  return readStoredFile(app, files[0].path).toString();
};

const undoLastAction = async () => {
  const { undo } = app.controllers;
  const reportId = fixture.report.id;
  const action = await undo.loadLastAction(reportId);
  await undo.undoAction({ reportId, actionId: action.id });
};

describe('type', () => {
  const COMMA_VALUES = ['0,10', '-19,4', '007', 'see note, v1.2', ''];

  test.each(['number', 'date', 'choice', 'photo'])(
    'a change to %s keeps values that do not fit it',
    async type => {
      await seedColumn({}, ['007', 'abc', '3/4/2026']);
      await changeFirstColumn({ type, choices: ['Done'] });
      expect(await readFirstColumn()).toEqual(['007', 'abc', '3/4/2026']);
    },
  );

  test('a change to number stores comma decimals with a dot', async () => {
    await seedColumn({}, COMMA_VALUES);
    await changeFirstColumn({ type: 'number' });
    expect(await readFirstColumn()).toEqual([
      '0.10',
      '-19.4',
      '007',
      'see note, v1.2',
      '',
    ]);
  });

  test.each([
    ['comma', COMMA_VALUES],
    ['dot', ['0.10', '1,2,3']],
  ])(
    'a change to number and back keeps the export of %s decimals',
    async (mark, values) => {
      await seedColumn({}, values);
      const expected = await exportText();
      await changeFirstColumn({ type: 'number' });
      expect(await exportText()).toBe(expected);
      await changeFirstColumn({ type: 'text' });
      expect(await exportText()).toBe(expected);
    },
  );

  test('the decimal mark is the more frequent one in the whole column', async () => {
    await seedColumn({}, ['1.5', ...Array(600).fill('1'), '2,5', '3,5']);
    const { columns } = await changeFirstColumn({ type: 'number' });
    expect(columns[0].decimalMark).toBe(',');
  });

  test('undo cannot restore the decimal mark of an earlier type', async () => {
    await seedColumn({}, COMMA_VALUES);
    await changeFirstColumn({ type: 'number' });
    expect(await app.controllers.undo.canUndo(fixture.report.id)).toBe(false);
  });

  test.each(['1', '0,30'])(
    'undo of the earlier edit to %s restores the number with a dot',
    async value => {
      await seedColumn({}, ['0,25']);
      await app.controllers.edits.saveCell({
        tableId: fixture.table.id,
        rowId: fixture.rows[0].id,
        columnId: fixture.table.columns[0].id,
        value,
      });
      await changeFirstColumn({ type: 'number' });
      await undoLastAction();
      expect(await readFirstColumn()).toEqual(['0.25']);
    },
  );

  test('a photo column that becomes text and changes back keeps its photos', async () => {
    fixture = await seedPhotoReport(app);
    const { reports, files } = await takeSnapshot(app);
    for (const type of ['text', 'photo']) {
      await changeColumns(([area, photo]) => [area, { ...photo, type }]);
    }
    expect(await takeSnapshot(app)).toMatchObject({ reports, files });
  });

  test('choices are offered in file order, as they will be stored', async () => {
    await seedColumn({ type: 'number', decimalMark: ',' }, [
      '2.5',
      '',
      '1',
      '2.5',
    ]);
    const values = await app.controllers.tables.loadDistinctValues({
      tableId: fixture.table.id,
      columnId: fixture.table.columns[0].id,
    });
    expect(values).toEqual(['2,5', '1']);
  });
});

describe('date conversion', () => {
  const convertDates = () =>
    changeFirstColumn({ type: 'date', dateOrder: 'monthFirst' });

  beforeEach(() => seedColumn({}, ['3/4/2026', '2026-01-02', 'soon']));

  test('records each converted value in the history', async () => {
    await app.controllers.settings.updateSettings({ crewName: 'Crew 4' });
    await convertDates();
    expect(
      await app.device.sql.query(
        'SELECT old_value, new_value, kind, crew FROM changes',
      ),
    ).toEqual([
      {
        old_value: '3/4/2026',
        new_value: '2026-03-04',
        kind: 'converted',
        crew: 'Crew 4',
      },
    ]);
  });

  test('can be undone', async () => {
    await convertDates();
    await undoLastAction();
    expect(await readFirstColumn()).toEqual(['3/4/2026', '2026-01-02', 'soon']);
  });

  describe('of an approved row', () => {
    const review = { status: 'approved', note: '' };
    const loadReview = async () =>
      (await app.storage.loadRow(fixture.table, fixture.rows[0].id)).review;

    beforeEach(async () => {
      await app.controllers.reviews.reviewRow({
        tableId: fixture.table.id,
        rowId: fixture.rows[0].id,
        review,
      });
      await convertDates();
    });

    test('keeps the approval', async () => {
      expect(await loadReview()).toEqual(review);
    });

    test('keeps the approval when it is undone', async () => {
      await undoLastAction();
      expect(await loadReview()).toEqual(review);
    });
  });
});

describe('deletion', () => {
  test('the preview counts non-blank values only', async () => {
    await seedColumn({}, ['a', ' ', '', 'b']);
    const { id: tableId, columns } = fixture.table;
    expect(
      await app.controllers.tables.previewColumnChange({
        tableId,
        columns: columns.slice(1),
      }),
    ).toEqual({ removedColumns: [columns[0]], valueCount: 2, photoCount: 0 });
  });

  test('search no longer finds the values', async () => {
    await seedColumn({}, ['secret']);
    const table = await changeColumns(columns => columns.slice(1));
    expect(
      await app.storage.searchRows(table, { query: 'secret', limit: 1 }),
    ).toEqual([]);
  });

  test('a new column with the same name starts empty', async () => {
    await seedColumn({}, ['old']);
    await changeColumns(([, note]) => [createColumn({ name: 'Value' }), note]);
    expect(await readTableValues(app, fixture.table.id)).toEqual([
      ['', 'kept'],
    ]);
  });

  test('the column’s photo files are deleted', async () => {
    fixture = await seedPhotoReport(app);
    await changeColumns(([area]) => [area]);
    expect(app.device.files.listFiles()).toEqual([]);
  });
});

describe('index', () => {
  test.each([
    ['a rename', updateFirstColumn({ name: 'Loss' })],
    ['a unit and a lock', updateFirstColumn({ unit: 'dB', isLocked: true })],
    ['a new order', ([first, second]) => [second, first]],
    [
      'an added column',
      columns => [...columns, createColumn({ name: 'Photo', type: 'photo' })],
    ],
  ])('%s reads no rows', async (description, editColumns) => {
    await seedColumn({ type: 'number' }, ['1']);
    const forEachRowPage = jest.spyOn(app.storage, 'forEachRowPage');
    await changeColumns(editColumns);
    expect(forEachRowPage).not.toHaveBeenCalled();
  });

  test('a hierarchy change regroups the rows', async () => {
    await seedColumn({}, ['North', 'South', 'north']);
    const table = await changeFirstColumn({ hierarchyLevel: 0 });
    expect(await app.storage.loadNodes(table)).toMatchObject([
      { value: 'North', childCount: 2 },
      { value: 'South', childCount: 1 },
    ]);
  });
});

describe('a change of several pages', () => {
  beforeEach(() => seedColumn({}, Array(600).fill('1,5')));

  test('reports ascending progress up to 1', async () => {
    const fractions = [];
    await changeFirstColumn(
      { type: 'number' },
      { onProgress: fraction => fractions.push(fraction) },
    );
    expect(fractions).toEqual(
      [...fractions].sort((first, second) => first - second),
    );
    expect(fractions.at(-1)).toBe(1);
  });

  test('changes nothing when it is cancelled halfway', async () => {
    const expected = await takeSnapshot(app);
    const controller = new AbortController();
    const task = {
      signal: controller.signal,
      onProgress: fraction => fraction > 0.5 && controller.abort(),
    };
    await expect(changeFirstColumn({ type: 'number' }, task)).rejects.toThrow(
      'cancelled',
    );
    expect(await takeSnapshot(app)).toEqual(expected);
  });
});
