import { previewCsv } from '../support/CsvImport';
import {
  exportHandOver,
  inspectZip,
  mergeFrom,
  mergeZip,
  rewriteEntry,
  rewriteZip,
  startJob,
  updateFromCsv,
  updateFromSource,
  withExtractedZip,
} from '../support/HandOvers';
import {
  addColumn,
  addPhoto,
  changeColumn,
  deleteRow,
  loadColumns,
  loadRow,
  loadRows,
  readColumn,
  readPhotoContents,
  typeValue,
  undoLastAction,
} from '../support/JobActions';
import { expectTotalsToMatchCells } from '../support/Snapshot';

const REVISED_DESIGN = [
  'Fiber;Area;Note;Length',
  '1;North;;12,5',
  '9;North;spare;8,5',
  '2;North;rerouted;',
].join('\n');

const readGoneFibers = async phone =>
  (await loadRows(phone))
    .filter(row => row.isGoneFromDesign)
    .map(row => row.cells.Fiber);

test('the file is described, with a suggested key', async () => {
  const [phone] = await startJob([]);
  const source = await previewCsv(phone, REVISED_DESIGN);
  const [area, fiber] = await loadColumns(phone);
  expect(
    await phone.controllers.updates.describeUpdate({
      tableId: phone.tableId,
      source,
    }),
  ).toMatchObject({
    newColumnNames: ['Length'],
    absentColumnNames: ['Loss', 'Photo'],
    suggestedKeyColumnIds: [area.id, fiber.id],
  });
});

test('rows and columns are added in the file’s order, and imported values change', async () => {
  const [phone] = await startJob([]);
  const { counts } = await updateFromCsv(phone, REVISED_DESIGN);
  expect(counts).toMatchObject({ addedRows: 1, changedCells: 2, goneRows: 1 });
  expect(await readColumn(phone, 'Fiber')).toEqual(['1', '9', '2', '3']);
  expect(await readColumn(phone, 'Length')).toEqual(['12.5', '8.5', '', '']);
  expect((await loadRow(phone, 2)).changes).toMatchObject([
    { kind: 'design', newValue: 'rerouted' },
  ]);
  await expectTotalsToMatchCells(phone);
});

test('a run of new rows that spans pages keeps its order', async () => {
  const [phone] = await startJob([]);
  const fibers = [
    '0',
    '1',
    ...Array.from({ length: 300 }, (_, index) => `n${index}`),
    '2',
  ];
  await updateFromCsv(
    phone,
    ['Area,Fiber', ...fibers.map(fiber => `North,${fiber}`)].join('\n'),
  );
  expect(await readColumn(phone, 'Fiber')).toEqual([...fibers, '3']);
});

test('new rows among unchanged ones keep the file’s order across pages', async () => {
  const fibers = Array.from({ length: 500 }, (_, index) => `f${index}`);
  const rows = fibers
    .filter((_, index) => index % 5 !== 0)
    .map(fiber => ['North', fiber]);
  const [phone] = await startJob([], { rows });
  await updateFromCsv(
    phone,
    ['Area,Fiber', ...fibers.map(fiber => `North,${fiber}`)].join('\n'),
  );
  expect(await readColumn(phone, 'Fiber')).toEqual(fibers);
});

test('a row is flagged while it is gone from the file', async () => {
  const [phone] = await startJob([]);
  await updateFromCsv(phone, REVISED_DESIGN);
  expect(await readGoneFibers(phone)).toEqual(['3']);
  await updateFromCsv(phone, `${REVISED_DESIGN}\n3;South`);
  expect(await readGoneFibers(phone)).toEqual([]);
});

test('an empty cell never clears field work, and a name never replaces a photo', async () => {
  const [phone] = await startJob([]);
  await typeValue(phone, 1, 'Loss', '0.05');
  await addPhoto(phone, 1, 'tray');
  await updateFromCsv(
    phone,
    'Area,Fiber,Loss,Photo\nNorth,1,,other.jpg\nNorth,2,,',
  );
  expect((await loadRow(phone, 1)).cells.Loss).toBe('0.05');
  expect(await readPhotoContents(phone, 1)).toEqual(['tray']);
});

describe('the suggested key', () => {
  const columns = [
    { name: 'Area', hierarchyLevel: 0 },
    { name: 'Status' },
    { name: 'Loss', type: 'number' },
    { name: 'Fiber' },
  ];
  const rows = [
    ['North', 'Done', '0.1', '1'],
    ['North', 'Planned', '0.2', '2'],
    ['North', 'Planned', '0.3', '3'],
  ];
  const design =
    'Area,Status,Loss,Fiber\nNorth,Done,0.4,1\nNorth,Done,0.5,2\nNorth,Done,0.6,3';

  test('leaves out statuses and readings', async () => {
    const [phone] = await startJob([], { columns, rows });
    expect((await updateFromCsv(phone, design)).counts).toMatchObject({
      addedRows: 0,
      goneRows: 0,
      changedCells: 5,
    });
  });

  test('does not hide a duplicate in the file', async () => {
    const [phone] = await startJob([], { columns, rows });
    await expect(
      updateFromCsv(phone, `${design}\nNorth,Planned,0.7,3`),
    ).rejects.toMatchObject({
      kind: 'duplicateKeys',
      details: { keys: ['North · 3'] },
    });
  });
});

test('a row that a crew moved conflicts with its old node instead of being added again', async () => {
  const [phone] = await startJob([]);
  await typeValue(phone, 1, 'Area', 'South');
  const { items } = await updateFromCsv(
    phone,
    'Area,Fiber\nNorth,1\nNorth,2\nSouth,3',
    { choice: 'local' },
  );
  expect(items).toMatchObject({
    added: [],
    changed: [],
    conflict: [{ local: { value: 'South' }, incoming: { value: 'North' } }],
  });
});

describe('undo', () => {
  test('removes the columns that the update added', async () => {
    const [phone] = await startJob([]);
    const expectedColumns = await loadColumns(phone);
    await updateFromCsv(phone, REVISED_DESIGN);
    await undoLastAction(phone);
    expect(await loadColumns(phone)).toEqual(expectedColumns);
    await expectTotalsToMatchCells(phone);
  });

  test('leaves no value for the next new column to inherit', async () => {
    const [phone] = await startJob([]);
    await updateFromCsv(phone, REVISED_DESIGN);
    await undoLastAction(phone);
    await addColumn(phone, { name: 'Tray' });
    expect((await loadRows(phone)).map(row => row.cells.Tray)).toEqual([
      '',
      '',
      '',
      '',
    ]);
  });

  test('keeps an added column whose settings have changed', async () => {
    const [phone] = await startJob([]);
    await updateFromCsv(phone, REVISED_DESIGN);
    await changeColumn(phone, 'Length', { unit: 'm' });
    await undoLastAction(phone);
    expect(await readColumn(phone, 'Length')).toEqual(['', '', '']);
  });

  test('does not delete the column on a phone with the same design', async () => {
    const [office, crew] = await startJob(['A']);
    await updateFromCsv(crew, REVISED_DESIGN);
    await updateFromCsv(office, REVISED_DESIGN);
    await undoLastAction(office);
    await mergeFrom(crew, office);
    expect(await readColumn(crew, 'Length')).toEqual(['12.5', '8.5', '', '']);
  });

  test('can be followed by the same update', async () => {
    const [phone] = await startJob([]);
    await updateFromCsv(phone, REVISED_DESIGN);
    await undoLastAction(phone);
    await updateFromCsv(phone, REVISED_DESIGN);
    expect(await readColumn(phone, 'Length')).toEqual(['12.5', '8.5', '', '']);
  });
});

describe('a cell that was changed on any phone', () => {
  const editOnOtherPhone = async () => {
    const [office, crew] = await startJob(['A']);
    await typeValue(crew, 2, 'Note', 'spliced');
    await mergeFrom(office, crew);
    return [office, crew];
  };

  test.each([
    ['local', 'spliced'],
    ['incoming', 'rerouted'],
  ])(
    'conflicts, and once settled as %s does not return',
    async (choice, value) => {
      const [office] = await editOnOtherPhone();
      const { items } = await updateFromCsv(office, REVISED_DESIGN, { choice });
      expect(items.conflict).toMatchObject([
        {
          local: { value: 'spliced', crew: 'A' },
          incoming: { value: 'rerouted' },
        },
      ]);
      expect((await loadRow(office, 2)).cells.Note).toBe(value);
      expect((await updateFromCsv(office, REVISED_DESIGN)).isEmpty).toBe(true);
    },
  );

  test('still takes the crew’s next edit after the file’s value was declined', async () => {
    const [office, crew] = await editOnOtherPhone();
    await updateFromCsv(office, REVISED_DESIGN, { choice: 'local' });
    await typeValue(crew, 2, 'Note', 'tested');
    await mergeFrom(office, crew);
    expect((await loadRow(office, 2)).cells.Note).toBe('tested');
  });

  test('conflicts again after the update is undone', async () => {
    const [office] = await editOnOtherPhone();
    await updateFromCsv(office, REVISED_DESIGN, { choice: 'local' });
    await undoLastAction(office);
    expect(await readColumn(office, 'Note')).toEqual(['', 'spliced', '']);
    const { counts } = await updateFromCsv(office, REVISED_DESIGN, {
      choice: 'incoming',
    });
    expect(counts).toMatchObject({ addedRows: 1, conflicts: 1 });
  });
});

describe('a deleted row', () => {
  test('stays deleted when the file does not change it', async () => {
    const [phone] = await startJob([]);
    await deleteRow(phone, 2);
    const { isEmpty } = await updateFromCsv(
      phone,
      'Area,Fiber\nNorth,1\nNorth,2\nSouth,3',
    );
    expect(isEmpty).toBe(true);
  });

  test('conflicts with a change in the file', async () => {
    const [phone] = await startJob([]);
    await deleteRow(phone, 2);
    const { items } = await updateFromCsv(phone, REVISED_DESIGN, {
      choice: 'incoming',
    });
    expect(items.conflict).toMatchObject([
      { type: 'deletion', local: { value: 'deleted' } },
    ]);
    expect(await readColumn(phone, 'Note')).toContain('rerouted');
  });
});

test('the same design applied on two phones merges without duplicates or conflicts', async () => {
  const [office, crew] = await startJob(['A']);
  await updateFromCsv(office, REVISED_DESIGN);
  await updateFromCsv(crew, REVISED_DESIGN);
  await typeValue(crew, 2, 'Note', 'spliced');
  await deleteRow(crew, 9);
  expect((await mergeFrom(office, crew)).addedColumns).toEqual([]);
  expect(await readColumn(office, 'Note')).toEqual(['', 'spliced', '']);
});

test.each([
  ['file', 'Area,Fiber\nNorth,1\nnorth ,1', ['Area', 'Fiber'], 'North · 1'],
  ['table', 'Area,Fiber\nNorth,1', ['Area'], 'North'],
])('duplicate keys in the %s are named', async (side, text, keyNames, key) => {
  const [phone] = await startJob([]);
  await expect(updateFromCsv(phone, text, { keyNames })).rejects.toMatchObject({
    kind: 'duplicateKeys',
    details: { side, keys: [key], keyCount: 1 },
  });
});

test('the suggested key does not hide a duplicate by including a reading', async () => {
  const [phone] = await startJob([]);
  const text =
    'Area,Fiber,Loss\nNorth,1,0.1\nNorth,2,0.2\nSouth,3,0.3\nSouth,3,0.4';
  await expect(updateFromCsv(phone, text)).rejects.toMatchObject({
    kind: 'duplicateKeys',
    details: { side: 'file', keys: ['South · 3'] },
  });
});

test('a file without any of the table’s columns is refused', async () => {
  const [phone] = await startJob([]);
  await expect(updateFromCsv(phone, 'Pole,Height\n1,9')).rejects.toMatchObject({
    kind: 'noSharedColumns',
  });
});

describe('a hand-over’s CSV', () => {
  const exportEditedNorth = async (crew, editText) =>
    rewriteEntry(
      await exportHandOver(crew, {
        tableId: crew.tableId,
        hierarchyValues: ['North'],
      }),
      'Splices.csv',
      editText,
    );

  const applyEditedCsv = (phone, zipBytes) =>
    withExtractedZip(phone, zipBytes, async directory => {
      const { handOvers, imports } = phone.controllers;
      const [{ file, tableIndex }] = (
        await handOvers.inspectHandOver(directory)
      ).editedTables;
      const source = await imports.previewFile(await imports.stageFile(file));
      return updateFromSource(phone, source, {
        handOver: { directory, tableIndex },
      });
    });

  test('is not reported as edited when it is untouched', async () => {
    const [phone] = await startJob([]);
    expect(
      (await inspectZip(phone, await exportHandOver(phone))).editedTables,
    ).toEqual([]);
  });

  test.each([
    ['renamed', text => text, []],
    ['renamed and edited', text => `${text}West,9`, ['Corrected.csv']],
  ])('is recognized when it is %s', async (_, editText, expectedNames) => {
    const [phone] = await startJob([]);
    const zipBytes = await rewriteZip(
      await exportHandOver(phone),
      async zip => {
        const text = await zip.file('Splices.csv').async('string');
        zip.remove('Splices.csv').file('Corrected.csv', editText(text));
      },
    );
    const { editedTables } = await inspectZip(phone, zipBytes);
    expect(editedTables.map(({ file }) => file.name)).toEqual(expectedNames);
  });

  test('saved beside it as a workbook is named', async () => {
    const [phone] = await startJob([]);
    const zipBytes = await rewriteZip(await exportHandOver(phone), zip =>
      zip.file('Splices.xlsx', 'PK').file('.DS_Store', ''),
    );
    expect((await inspectZip(phone, zipBytes)).addedFileNames).toEqual([
      'Splices.xlsx',
    ]);
  });

  test('changes only the cells that were edited after export', async () => {
    const [office, crew] = await startJob(['A']);
    await typeValue(crew, 1, 'Loss', '0.2');
    await typeValue(office, 1, 'Loss', '0.1');
    const zipBytes = await exportEditedNorth(crew, text =>
      text.replace('planned', 'PLANNED'),
    );
    await mergeZip(office, zipBytes, { choice: 'local' });
    const { itemCounts } = await applyEditedCsv(office, zipBytes);
    expect(itemCounts).toEqual({ added: 0, changed: 1, conflict: 0 });
    expect(await readColumn(office, 'Note')).toEqual(['', 'PLANNED', '']);
  });

  test('saved by a spreadsheet does not take back a later value', async () => {
    const [office, crew] = await startJob(['A'], {
      rows: [
        ['North', '01', '0.10'],
        ['North', '02'],
      ],
    });
    await typeValue(office, '01', 'Loss', '0.2');
    const zipBytes = await exportEditedNorth(crew, text =>
      text.replace('01,0.10', '1,0.1').replace('02', '2'),
    );
    expect((await applyEditedCsv(office, zipBytes)).isEmpty).toBe(true);
  });

  test('flags a row that was removed from it, but none that the part left out', async () => {
    const [office, crew] = await startJob(['A']);
    await applyEditedCsv(
      office,
      await exportEditedNorth(crew, text => text.replace(/North,2.*\r\n/, '')),
    );
    expect(await readGoneFibers(office)).toEqual(['2']);
  });
});
