import { formatNodePath } from '../../Utils/ActionDescriptions';
import { formatInteger } from '../../Utils/Format';
import { describeProblem, PROBLEM_LABELS } from '../../Utils/ProblemTexts';
import { layOutHeading, layOutTiles } from '../Layout/Blocks';
import { layOutTable } from '../Layout/Table';
import { replaceHyphensWithMinus } from '../Numbers';
import { TEXT_STYLES, TONES } from '../Styles';

const TITLE = 'Open problems';
// Enough for the longest Redo note.
const MAX_DETAIL_LINES = 36;

const ROW_COLUMN = {
  title: 'Row',
  width: 230,
  getCell: ({ rowLabel, tableName, nodeLabels }) => ({
    text: rowLabel,
    caption: formatNodePath([tableName, ...nodeLabels]),
  }),
};
const FIELD_COLUMN = {
  title: 'Field',
  width: 92,
  getCell: problem => ({ text: problem.column.name }),
};

const createDetailColumn = (title, getText) => ({
  title,
  getCell: problem => ({ text: getText(problem), maxLines: MAX_DETAIL_LINES }),
});

// In the order of the lists. Missing fields come last, as they outnumber the faults.
const COLUMNS_BY_KIND = {
  redo: [ROW_COLUMN, createDetailColumn('Note', describeProblem)],
  invalid: [
    ROW_COLUMN,
    FIELD_COLUMN,
    createDetailColumn('Problem', describeProblem),
  ],
  outOfRange: [
    ROW_COLUMN,
    FIELD_COLUMN,
    createDetailColumn('Reading', problem =>
      replaceHyphensWithMinus(describeProblem(problem)),
    ),
  ],
  missingPhoto: [
    ROW_COLUMN,
    FIELD_COLUMN,
    createDetailColumn('File', problem => problem.value),
  ],
  missing: [
    ROW_COLUMN,
    createDetailColumn('Still needed', ({ columnNames }) =>
      columnNames.join(', '),
    ),
  ],
};

/** One item for each row of `problems`, with the `columnNames` of them all. */
const groupByRow = problems => {
  const itemsByRowKey = new Map();
  for (const problem of problems) {
    const rowKey = `${problem.tableId}/${problem.rowId}`;
    const item = itemsByRowKey.get(rowKey) ?? { ...problem, columnNames: [] };
    item.columnNames.push(problem.column.name);
    itemsByRowKey.set(rowKey, item);
  }
  return [...itemsByRowKey.values()];
};

const createTile = ({ kind, count }) => ({
  value: formatInteger(count),
  label: PROBLEM_LABELS[kind],
  tone: count > 0 ? TONES.warning : TONES.neutral,
});

const createTable = ({ kind, count, problems }) => {
  const columns = COLUMNS_BY_KIND[kind];
  const items = kind === 'missing' ? groupByRow(problems) : problems;
  const rows = items.map(item => columns.map(column => column.getCell(item)));
  if (count > problems.length) {
    const text = `${formatInteger(count - problems.length)} more not listed`;
    rows.push([{ text, style: TEXT_STYLES.strong }]);
  }
  return {
    title: `${PROBLEM_LABELS[kind]}: ${formatInteger(count)}`,
    columns,
    rows,
  };
};

export function* layOutProblems(typesetter, { problemCount, problemGroups }) {
  if (problemCount === 0) {
    yield layOutHeading(typesetter, TITLE, 'No problems were found.');
    return;
  }
  yield layOutHeading(
    typesetter,
    TITLE,
    'What remains to be filled in, corrected or redone.',
  );
  const groups = Object.keys(COLUMNS_BY_KIND).map(kind =>
    problemGroups.find(group => group.kind === kind),
  );
  yield { ...layOutTiles(typesetter, groups.map(createTile)), marginTop: 10 };
  for (const group of groups.filter(({ count }) => count > 0)) {
    yield* layOutTable(typesetter, createTable(group));
  }
}
