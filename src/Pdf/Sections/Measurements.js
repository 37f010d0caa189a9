import { formatInteger, formatRange } from '../../Utils/Format';
import { layOutHeading } from '../Layout/Blocks';
import { layOutTable } from '../Layout/Table';
import { formatStatistics, replaceHyphensWithMinus } from '../Numbers';
import { TEXT_STYLES } from '../Styles';

const COLUMNS = [
  { title: 'Column' },
  { title: 'Pass range', width: 106 },
  { title: 'Readings', width: 54, align: 'right' },
  { title: 'Lowest', width: 62, align: 'right' },
  { title: 'Mean', width: 62, align: 'right' },
  { title: 'Highest', width: 62, align: 'right' },
  { title: 'Failures', width: 52, align: 'right' },
];

const createRow = statistics => {
  const { column, valueCount, failureCount } = statistics;
  return [
    { text: column.name },
    { text: replaceHyphensWithMinus(formatRange(column)) },
    { text: formatInteger(valueCount) },
    ...formatStatistics(statistics).map(text => ({ text })),
    {
      text: formatInteger(failureCount),
      style: failureCount > 0 ? TEXT_STYLES.failure : TEXT_STYLES.body,
    },
  ];
};

export function* layOutMeasurements(typesetter, figures) {
  const tables = figures.tables.filter(table => table.statistics.length > 0);
  if (tables.length === 0) {
    return;
  }
  yield layOutHeading(
    typesetter,
    'Measurements',
    'A failure is a reading outside the pass range. Empty, N/A and invalid values are left out.',
  );
  for (const table of tables) {
    yield* layOutTable(typesetter, {
      title: table.name,
      columns: COLUMNS,
      rows: table.statistics.map(createRow),
    });
  }
}
