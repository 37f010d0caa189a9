import Banner from '../../../Controls/Banner';
import PreviewGrid from '../../../Controls/Csv/PreviewGrid';
import ReadingOptions from '../../../Controls/Csv/ReadingOptions';
import SectionTitle from '../../../Controls/SectionTitle';
import { formatCount } from '../../../Utils/Format';

const describeRows = ({ firstRows, sampleRowCount, hasAllRows }) => {
  const rowCount = formatCount(sampleRowCount, 'row');
  if (!hasAllRows) {
    return `First ${firstRows.length} rows. Suggestions and how full a column is come from the first ${rowCount}.`;
  }
  if (sampleRowCount === 0) {
    return 'A header with no rows';
  }
  return sampleRowCount > firstRows.length
    ? `First ${firstRows.length} of ${rowCount}`
    : rowCount;
};

const describeSkippedLines = headerLine =>
  `Skipping ${formatCount(headerLine - 1, 'line')} above the header.`;

/** While `source` has an error, only its reading options are shown. */
const PreviewSection = ({ source, onChangeOptions }) => (
  <>
    {source.error === null ? (
      <>
        <SectionTitle title="Preview" hint={describeRows(source)} />
        {source.options.headerLine > 1 ? (
          <Banner message={describeSkippedLines(source.options.headerLine)} />
        ) : null}
        <PreviewGrid columnNames={source.columnNames} rows={source.firstRows} />
      </>
    ) : null}
    <ReadingOptions
      options={source.options}
      firstLines={source.firstLines}
      onChange={onChangeOptions}
    />
  </>
);

export default PreviewSection;
