import { getPercentage } from '../../Core/Completion';
import { getNodeLabel } from '../../Core/Labels';
import { formatInteger } from '../../Utils/Format';
import { layOutHeading } from '../Layout/Blocks';
import { layOutTable } from '../Layout/Table';
import { TEXT_STYLES } from '../Styles';

const createColumns = nameTitle => [
  { title: nameTitle },
  { title: 'Rows', width: 54, align: 'right' },
  { title: 'Fields filled', width: 126, align: 'right' },
  { title: '', width: 96 },
  { title: 'Complete', width: 54, align: 'right' },
];

const createRow = (nameCell, totals) => [
  nameCell,
  { text: formatInteger(totals.rowCount) },
  {
    text: `${formatInteger(totals.filledCount)} of ${formatInteger(totals.countedCount)}`,
  },
  { totals },
  {
    text: totals.rowCount === 0 ? '–' : `${getPercentage(totals)}%`,
    style: TEXT_STYLES.strong,
  },
];

const createNodeRows = ({ nodes, remainder }) => {
  const rows = nodes.map(node =>
    createRow({ text: getNodeLabel(node.value) }, node.totals),
  );
  if (remainder !== null) {
    const text = `${formatInteger(remainder.nodeCount)} more, together`;
    rows.push(createRow({ text, style: TEXT_STYLES.note }, remainder.totals));
  }
  return rows;
};

export function* layOutTableCompletion(typesetter, { tables }) {
  if (tables.length === 0) {
    return;
  }
  const title = 'Completion by table';
  yield layOutHeading(
    typesetter,
    title,
    'Completion counts a table’s required fields, or all its fields when none is required.',
  );
  yield* layOutTable(typesetter, {
    title,
    isTitleHidden: true,
    columns: createColumns('Table'),
    rows: tables.map(table => createRow({ text: table.name }, table.totals)),
  });
}

export function* layOutNodeCompletion(typesetter, figures) {
  const tables = figures.tables.filter(table => table.nodes.length > 0);
  if (tables.length === 0) {
    return;
  }
  yield layOutHeading(
    typesetter,
    'Completion by location',
    'Each table, divided into its main parts.',
  );
  for (const table of tables) {
    yield* layOutTable(typesetter, {
      title: table.name,
      columns: createColumns(table.levelName),
      rows: createNodeRows(table),
    });
  }
}
