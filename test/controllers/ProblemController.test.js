import { updateColumn } from '../../src/Core/ColumnDrafts';
import { createColumn } from '../../src/Core/Columns';
import { PROBLEM_KINDS } from '../../src/Core/Problems';
import {
  PLANTED_PROBLEMS,
  seedPlantedProblems,
} from '../support/PlantedProblems';
import { launchTestApp } from '../support/TestApp';

const PLANTED_COUNTS = {
  redo: 1,
  missing: 3,
  invalid: 2,
  outOfRange: 1,
  missingPhoto: 3,
};

let controllers;
let fixture;
let reportId;

beforeEach(async () => {
  const app = await launchTestApp();
  controllers = app.controllers;
  fixture = await seedPlantedProblems(app);
  reportId = fixture.report.id;
});

const listProblems = async (target, kind, limit = 60) => {
  const problems = [];
  let page;
  do {
    const after = problems.at(-1);
    page = await controllers.problems.loadProblems(target, {
      kind,
      after,
      limit,
    });
    problems.push(...page);
  } while (page.length === limit);
  return problems.map(({ rowLabel, column, value }) => [
    rowLabel.split(' ')[0],
    column?.name,
    value,
  ]);
};

const expectCounts = async (target, expectedCounts) => {
  const { countsByKind } = await controllers.problems.countProblems(target);
  expect(countsByKind).toEqual(expectedCounts);
  for (const kind of PROBLEM_KINDS) {
    expect(await listProblems(target, kind)).toHaveLength(expectedCounts[kind]);
  }
};

test.each(PROBLEM_KINDS)(
  'lists every planted problem of kind %s, and nothing else',
  async kind => {
    expect(await listProblems({ reportId }, kind)).toEqual(
      PLANTED_PROBLEMS[kind],
    );
  },
);

test('counts each planted problem once', async () => {
  expect(await controllers.problems.countProblems({ reportId })).toEqual({
    countsByKind: PLANTED_COUNTS,
    totalCount: 10,
  });
});

test.each(['missing', 'missingPhoto'])(
  'pages of kind %s continue within a row, and across rows and tables',
  async kind => {
    expect(await listProblems({ reportId }, kind, 1)).toEqual(
      PLANTED_PROBLEMS[kind],
    );
  },
);

test('a table has only its own problems', () =>
  expectCounts(
    { reportId, tableId: fixture.cableTable.id },
    { redo: 0, missing: 1, invalid: 0, outOfRange: 0, missingPhoto: 0 },
  ));

test('a node has only its own problems', () =>
  expectCounts(
    { reportId, tableId: fixture.table.id, hierarchyValues: ['North'] },
    { redo: 0, missing: 2, invalid: 2, outOfRange: 0, missingPhoto: 0 },
  ));

test('a correction removes its problem', async () => {
  const { table, rows } = fixture;
  await controllers.edits.saveCell({
    tableId: table.id,
    rowId: rows[2].id,
    columnId: table.columns[2].id,
    value: '0.2',
  });
  await expectCounts({ reportId }, { ...PLANTED_COUNTS, invalid: 1 });
});

test('making a column required adds its blank cells, not its invalid one', async () => {
  const { id: tableId, columns } = fixture.table;
  await controllers.tables.changeColumns({
    tableId,
    columns: updateColumn(columns, columns[3].id, { required: true }),
  });
  await expectCounts({ reportId }, { ...PLANTED_COUNTS, missing: 7 });
});

test('a new column is missing in each row of a table without required columns', async () => {
  const { id: tableId, columns } = fixture.cableTable;
  await controllers.tables.changeColumns({
    tableId,
    columns: [...columns, createColumn({ name: 'Drum' })],
  });
  await expectCounts({ reportId }, { ...PLANTED_COUNTS, missing: 5 });
});
